import fc from 'fast-check';

import { projectCoordinates, unprojectPoint } from './projection';
import { createRangeArbitrary } from './testing/mapFixtures';

const coordinatesArbitrary = fc.record({
  lat: createRangeArbitrary(-85, 85),
  lon: createRangeArbitrary(-179.9, 179.9),
});

describe('projectCoordinates', () => {
  it('puts the corner of the zoom 2 map tiles at 66.5° N, 90° E', () => {
    expect(projectCoordinates({ lat: 66.513_26, lon: 90 })).toEqual({
      x: 0.75,
      y: expect.closeTo(0.25, 6),
    });
  });

  it('is reversed by unprojectPoint', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, ({ lat, lon }) => {
        expect(unprojectPoint(projectCoordinates({ lat, lon }))).toEqual({
          lat: expect.closeTo(lat, 7),
          lon: expect.closeTo(lon, 7),
        });
      }),
    );
  });

  it('maps a pole to the edge of the world', () => {
    expect(projectCoordinates({ lat: -90, lon: 0 }).y).toBeCloseTo(1, 6);
  });
});
