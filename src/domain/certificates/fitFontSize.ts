/** Approximate glyph widths in em. The first matching pattern applies. */
const GLYPH_WIDTHS: readonly [pattern: RegExp, widthEm: number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ .,'’ijlI-]/, 0.34],
  [/[MWmw@]/, 1.05],
  [/\p{Lu}/u, 0.78],
  // Latin, Greek, Cyrillic, Armenian, Hebrew, Arabic and punctuation.
  [/[\0-\u06ff\u1e00-\u22ff]/, 0.62],
];
const FULL_WIDTH_EM = 1.1;
const MAX_LINE_COUNT = 3;
/** The fraction of each line that wrapped text fills, since lines break between words. */
const WRAPPED_LINE_FILL = 0.85;

function estimateWidthEm(text: string): number {
  return [...text]
    .map((glyph) => GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? FULL_WIDTH_EM)
    .reduce((sum, widthEm) => sum + widthEm, 0);
}

export interface TextBox {
  maxFontSize: number;
  width: number;
  /** The limit on the font size multiplied by the line count. */
  height: number;
}

/**
 * Returns the largest font size at which `text` fits the box on up to three lines. It is an
 * estimate because a PDF is printed from static HTML, where nothing can be measured.
 */
export function fitFontSize(text: string, { maxFontSize, width, height }: TextBox): number {
  const widthEm = estimateWidthEm(text);
  const fontSizes = Array.from({ length: MAX_LINE_COUNT }, (_, index) => {
    const lineCount = index + 1;
    const availableWidth = lineCount === 1 ? width : width * lineCount * WRAPPED_LINE_FILL;
    return Math.min(maxFontSize, availableWidth / widthEm, height / lineCount);
  });
  return Math.floor(Math.max(...fontSizes));
}
