import { fitFontSize } from './fitFontSize';

const BOX = { maxFontSize: 52, width: 475, height: 72 };

test.each(['', 'Holder Name', '名前見本'])('keeps the full size for "%s"', (text) => {
  expect(fitFontSize(text, BOX)).toBe(BOX.maxFontSize);
});

test('shrinks wide glyphs more than narrow ones', () => {
  expect(fitFontSize('山'.repeat(40), BOX)).toBeLessThan(fitFontSize('a'.repeat(40), BOX));
});

test('gives combining marks no width', () => {
  expect(fitFontSize('e\u0301'.repeat(40), BOX)).toBe(fitFontSize('e'.repeat(40), BOX));
});

test('wraps a long name instead of shrinking it onto one line', () => {
  expect(fitFontSize('a'.repeat(80), BOX)).toBeGreaterThan(20);
});
