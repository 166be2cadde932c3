import { type TextVariant, TYPOGRAPHY } from '@/theme/fonts';

/** A run of Latin, Greek, Cyrillic, Armenian or Georgian letters, which has no line break opportunity. */
const WORD_PATTERN = /[A-Za-z\u00C0-\u058F\u10A0-\u10FF]+/g;
/** The mean advance of a bold letter in the widest of these scripts, rounded up. */
const LETTER_WIDTH_EM = 0.62;

/** Estimates the width in points that `text` needs to wrap only between words. */
export function estimateLongestWordWidth(text: string, variant: TextVariant): number {
  const wordLengths = (text.match(WORD_PATTERN) ?? []).map((word) => word.length);
  return Math.max(0, ...wordLengths) * TYPOGRAPHY[variant].size * LETTER_WIDTH_EM;
}
