import { calculateGraticule } from './graticule';
import { projectCoordinates } from './projection';
import { createViewport, PHONE_SIZE } from './testing/mapFixtures';

describe('calculateGraticule', () => {
  it('crosses at a whole degree of latitude and longitude', () => {
    const camera = { ...projectCoordinates({ lat: 57, lon: -5 }), zoom: 7 };
    const { xValues, yValues } = calculateGraticule(createViewport(camera));
    expect(xValues).toContainEqual(expect.closeTo(PHONE_SIZE.width / 2));
    expect(yValues).toContainEqual(expect.closeTo(PHONE_SIZE.height / 2));
  });
});
