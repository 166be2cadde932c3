import { parseDecimalText } from '../decimalText';
import { convertFromMetres, type HeightUnit } from '../units';

// A separator before exactly three digits groups thousands, so a fraction has two digits at most.
const GROUPED_PATTERN = /^((?!0)\p{Nd}{1,3})([,.'’٬ ])(\p{Nd}{3}(?:(?!\2)[.,٫]\p{Nd}{1,2})?)$/u;
const UNGROUPED_PATTERN = /^\p{Nd}+(?:[.,٫]\p{Nd}{0,2})?$/u;

/** Parses a typed height: "4478", "4,478", "4.478", "14 440" or "914,4". Returns NaN otherwise. */
export function parseHeightText(text: string): number {
  const ungroupedText = text.normalize('NFKC').trim().replace(GROUPED_PATTERN, '$1$3');
  return UNGROUPED_PATTERN.test(ungroupedText) ? parseDecimalText(ungroupedText) : NaN;
}

/** Formats `heightM` in `unit` for an input, with one decimal place at most. */
export function formatHeightText(heightM: number, unit: HeightUnit): string {
  return String(Number(convertFromMetres(heightM, unit).toFixed(1)));
}
