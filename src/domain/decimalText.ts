// Number formatters for right-to-left languages put one of these before the sign.
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;
const MINUS_SIGN_PATTERN = /^[−–]/;
const DECIMAL_SEPARATOR_PATTERN = /[,٫]/;
// Arabic-Indic, Persian, Devanagari, Bengali and Thai digits, as those keyboards type them.
const LOCAL_DIGIT_PATTERN = /[٠-٩۰-۹०-९০-৯๐-๙]/g;
const LOCAL_ZERO_CODE_POINTS = [0x0e50, 0x09e6, 0x0966, 0x06f0, 0x0660];
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

function replaceLocalDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = LOCAL_ZERO_CODE_POINTS.find((candidate) => candidate <= codePoint) ?? 0;
  return String(codePoint - zeroCodePoint);
}

/** Parses a typed number with a decimal point or comma. Returns NaN for any other text. */
export function parseDecimalText(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .replace(DIRECTION_MARK_PATTERN, '')
    .trim()
    .replace(MINUS_SIGN_PATTERN, '-')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .replace(LOCAL_DIGIT_PATTERN, replaceLocalDigit);
  // Adding 0 turns "-0" into 0.
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) + 0 : NaN;
}
