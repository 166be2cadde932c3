import fc from 'fast-check';

import { createSkyline, SKYLINE_HEIGHT, SKYLINE_WIDTH } from './skyline';

const peaksArbitrary = fc.array(
  fc.record({ lon: fc.integer({ min: -180, max: 180 }), heightM: fc.nat(8900) }),
  { maxLength: 500, size: 'max' },
);

function listSummits(peaks: Parameters<typeof createSkyline>[0]) {
  return createSkyline(peaks).map(({ summitX, height }) => ({
    x: summitX,
    heightFraction: height / SKYLINE_HEIGHT,
  }));
}

test('draws one mountain per peak, up to 17', () => {
  fc.assert(
    fc.property(
      peaksArbitrary,
      (peaks) => createSkyline(peaks).length === Math.min(17, peaks.length),
    ),
  );
});

test('draws the tallest first', () => {
  fc.assert(
    fc.property(peaksArbitrary, (peaks) => {
      const fractions = listSummits(peaks).map((summit) => summit.heightFraction);
      expect(fractions).toEqual([...fractions].sort((a, b) => b - a));
    }),
  );
});

test('places peaks from west to east, scaled from 30% to 100%', () => {
  expect(
    listSummits([
      { lon: 8, heightM: 4000 },
      { lon: -4, heightM: 900 },
    ]),
  ).toEqual([
    { x: SKYLINE_WIDTH * 0.75, heightFraction: 1 },
    { x: SKYLINE_WIDTH * 0.25, heightFraction: expect.closeTo(0.3) },
  ]);
});
