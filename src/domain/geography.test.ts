import { calculateDistanceM, EARTH_RADIUS_M } from './geography';

test.each([
  ['identical points', { lat: 56, lon: -5 }, { lat: 56, lon: -5 }, 0],
  ['a degree of latitude', { lat: 56, lon: -5 }, { lat: 57, lon: -5 }, 111_195],
  ['a degree of longitude at 60° N', { lat: 60, lon: 0 }, { lat: 60, lon: 1 }, 55_597],
  ['the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_195],
  ['antipodes', { lat: 30, lon: 0 }, { lat: -30, lon: 180 }, Math.PI * EARTH_RADIUS_M],
])('measures the distance across %s', (_, from, to, expectedDistanceM) => {
  expect(calculateDistanceM(from, to)).toBeCloseTo(expectedDistanceM, 0);
});
