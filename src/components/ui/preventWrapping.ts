const NO_BREAK_SPACE = '\u00A0';

/** Keeps a short phrase, such as a number and its noun, on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
