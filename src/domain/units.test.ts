import { convertFromMetres, convertToMetres, getDefaultHeightUnit } from './units';

test.each([
  ['US', 'ft'],
  ['GB', 'm'],
  [null, 'm'],
])('the default unit for region %s is %s', (regionCode, expectedUnit) => {
  expect(getDefaultHeightUnit(regionCode)).toBe(expectedUnit);
});

test('converts metres to feet', () => {
  expect(convertFromMetres(914.4, 'ft')).toBeCloseTo(3000);
});

test('converts feet to metres', () => {
  expect(convertToMetres(14_000, 'ft')).toBeCloseTo(4267.2);
});

test('leaves metres unchanged', () => {
  expect([convertFromMetres(1345, 'm'), convertToMetres(1345, 'm')]).toEqual([1345, 1345]);
});
