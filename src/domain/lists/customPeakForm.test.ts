import fc from 'fast-check';

import type { HeightUnit } from '../units';
import {
  createCustomPeakFormSchema,
  createCustomPeakFormValues,
  type CustomPeakFormValues,
} from './customPeakForm';

const VALID_VALUES = { name: 'Box Hill', lat: '51,25', lon: '-0.3', heightM: '224' };

function parseForm(overrides: Partial<CustomPeakFormValues>, unit: HeightUnit = 'm') {
  return createCustomPeakFormSchema(null, unit).safeParse({ ...VALID_VALUES, ...overrides });
}

test('trims the name and parses the numbers', () => {
  expect(parseForm({ name: ' Box Hill ' }).data).toEqual({
    name: 'Box Hill',
    lat: 51.25,
    lon: -0.3,
    heightM: 224,
  });
});

test('converts a height in feet to metres', () => {
  expect(parseForm({ heightM: '14 440' }, 'ft').data?.heightM).toBeCloseTo(4401.312);
});

test('applies the height limit after converting feet', () => {
  expect(parseForm({ heightM: '29199' }, 'ft').success).toBe(true);
  expect(parseForm({ heightM: '29200' }, 'ft').success).toBe(false);
});

test.each([
  { name: 'x'.repeat(80), lat: '90', lon: '180', heightM: '8900' },
  { name: 'x', lat: '-90', lon: '-180', heightM: '0' },
])('accepts the limits $lat, $lon and $heightM', (values) => {
  expect(parseForm(values).success).toBe(true);
});

test.each([
  [{ name: '  ' }, 'nameRequired'],
  [{ name: 'x'.repeat(81) }, 'peakNameTooLong'],
  [{ lat: '' }, 'latitudeInvalid'],
  [{ lat: '90.1' }, 'latitudeInvalid'],
  [{ lon: '-180.1' }, 'longitudeInvalid'],
  [{ heightM: '' }, 'heightInvalid'],
  [{ heightM: '8901' }, 'heightInvalid'],
])('rejects %j with %s', (overrides, expectedCode) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([{ message: expectedCode }]);
});

test('keeps the exact numbers of a peak whose inputs are unchanged', () => {
  const peakArbitrary = fc.record({
    name: fc.constant('Box Hill'),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    heightM: fc.double({ min: 0, max: 8900, noNaN: true }),
  });
  fc.assert(
    fc.property(peakArbitrary, fc.constantFrom<HeightUnit>('m', 'ft'), (peak, unit) => {
      const values = createCustomPeakFormValues(peak, unit);
      expect(createCustomPeakFormSchema(peak, unit).parse(values)).toEqual(peak);
    }),
  );
});
