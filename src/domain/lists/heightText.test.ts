import fc from 'fast-check';

import { parseHeightText } from './heightText';

test.each([
  ['0', 0],
  ['4478', 4478],
  ['4,478', 4478],
  ['4.478', 4478],
  ['4’478', 4478],
  ['14 440', 14440],
  ['914,4', 914.4],
  ['1,344.53', 1344.53],
  ['1.344,5', 1344.5],
  ['٤٬٤٧٨', 4478],
])('reads the height %s', (text, expectedHeight) => {
  expect(parseHeightText(text)).toBe(expectedHeight);
});

test.each(['', '-5', '0.500', '4.4780', '4,478,5', '44 78', '914.400.1', '1e3', '4478 ft'])(
  'rejects the height "%s"',
  (text) => expect(parseHeightText(text)).toBeNaN(),
);

test('reads every whole height as any locale groups it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 29_199 }),
      fc.constantFrom('en', 'de', 'de-CH', 'fr', 'sv', 'ar-EG', 'fa', 'bn'),
      (height, locale) => {
        expect(parseHeightText(height.toLocaleString(locale))).toBe(height);
      },
    ),
    { numRuns: 300 },
  );
});
