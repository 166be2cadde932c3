import { parseDecimalText } from './decimalText';

test.each([
  ['12', 12],
  [' +1.5 ', 1.5],
  ['-3,5', -3.5],
  ['−7', -7],
  ['–7', -7],
  ['.5', 0.5],
  ['5,', 5],
  ['-0', 0],
  ['－１２．５', -12.5],
  ['٣٫٥', 3.5],
  ['۱۹', 19],
  ['१९', 19],
  ['১৯', 19],
  ['๑๙', 19],
  ['\u200e-5', -5],
  ['\u061c-٥', -5],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimalText(text)).toBe(expectedValue);
});

test.each(['', ' ', '-', '.', '1.2.3', '1,2,3', '1e3', '0x10', 'Infinity', '5 °C', '--5'])(
  'returns NaN for %j',
  (text) => {
    expect(parseDecimalText(text)).toBeNaN();
  },
);
