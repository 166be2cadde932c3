import fc from 'fast-check';

import { createFileName } from './exportFile';

test.each([
  ['Munros, round 2', 'Munros, round 2.pdf'],
  ['日本百名山', '日本百名山.pdf'],
  ['قله‌های من', 'قله‌های من.pdf'],
  ['../../SQLite/log', 'SQLite log.pdf'],
  ['<b>& 100% "done"?', 'b & 100 done.pdf'],
  ['first\nsecond\u202Efdp', 'first second fdp.pdf'],
  ['\u200F\u2068Munros\u2069', 'Munros.pdf'],
  [' .. ', 'Cairnbook.pdf'],
])('names the title %j as %j', (title, expectedFileName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedFileName);
});

test('cuts a long title between code points', () => {
  expect(createFileName('🗻'.repeat(100), 'png')).toBe(`${'🗻'.repeat(60)}.png`);
});

test('gives any title a visible name of at most 255 bytes with no separator', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (title) => {
      const fileName = createFileName(title, 'pdf');
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
