import fc from 'fast-check';

import { formatCoordinateText, parseCoordinatePair, parseCoordinateText } from './coordinateText';

const createDegreesArbitrary = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);

describe('parseCoordinateText', () => {
  test.each([
    ['45.5', 45.5],
    ['45,5', 45.5],
    [' −45,5° ', -45.5],
    ['45.5° S', -45.5],
    ['n 45.5', 45.5],
    ['45°30′', 45.5],
    ['45°15′36″N', 45.26],
    ['S 45 30.0', -45.5],
    ['-0°30′', -0.5],
    ['٤٥٫٥', 45.5],
    ['４５．５', 45.5],
  ])('reads the latitude %s', (text, expectedDegrees) => {
    expect(parseCoordinateText(text, 'lat')).toBeCloseTo(expectedDegrees, 9);
  });

  test.each(['', '-', 'north', '45.5 E', '-45 S', 'N 45 S', '45 30', '45°60′', '4.5.5', '1e1'])(
    'rejects the latitude "%s"',
    (text) => expect(parseCoordinateText(text, 'lat')).toBeNaN(),
  );

  test('rejects "O", which is east or west depending on the language', () => {
    expect(parseCoordinateText('7,5 O', 'lon')).toBeNaN();
  });

  test('reads back every formatted coordinate', () => {
    fc.assert(
      fc.property(createDegreesArbitrary(180), (degrees) => {
        expect(parseCoordinateText(formatCoordinateText(degrees), 'lon')).toBe(degrees);
      }),
    );
  });
});

describe('parseCoordinatePair', () => {
  test.each([
    '45.5, -7.25',
    '45.5,-7.25',
    '45.5 -7.25',
    '45,5; -7,25',
    '45,5, -7,25',
    '45,5 −7,25',
    '(45.5, -7.25)',
    '45.5\t-7.25\n',
    '45.5° N, 7.25° W',
    '45.5°N 7.25°W',
    'N45.5 W7.25',
    '7.25 W / 45.5 N',
    '45°30′00″N 7°15′00″W',
    '45° 30\' 0" N, 7° 15\' 0" W',
    'N 45° 30.000 W 007° 15.000',
  ])('reads %j', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 45.5, lon: -7.25 });
  });

  test.each(['46,5', '46,5,7', '45 58', '45 58.5', '45° 58', '45 N, 7 S', '45 N, 7', '1, 2, 3'])(
    'does not guess a pair from "%s"',
    (text) => expect(parseCoordinatePair(text)).toBeNull(),
  );

  test('reads every pair, with either decimal separator', () => {
    fc.assert(
      fc.property(
        createDegreesArbitrary(90),
        createDegreesArbitrary(180),
        fc.constantFrom('.', ','),
        fc.constantFrom(',', ', ', ' ', '; '),
        (lat, lon, decimalSeparator, pairSeparator) => {
          const text = [lat, lon]
            .map((degrees) => degrees.toFixed(6).replace('.', decimalSeparator))
            .join(pairSeparator);
          expect(parseCoordinatePair(text)).toEqual({ lat, lon });
        },
      ),
    );
  });

  test('never reads a text as both one coordinate and a pair', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'1459,. -°N'), maxLength: 8 });
    fc.assert(
      fc.property(
        textArbitrary,
        (text) => parseCoordinatePair(text) === null || isNaN(parseCoordinateText(text, 'lat')),
      ),
      { numRuns: 2000 },
    );
  });
});
