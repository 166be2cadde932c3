import fc from 'fast-check';

import { calculateDistanceM } from '../geography';
import { panCamera } from './camera';
import { projectCoordinates, unprojectPoint } from './projection';
import { calculateScaleBar, MAX_SCALE_BAR_WIDTH } from './scaleBar';
import { viewportArbitrary } from './testing/mapFixtures';

const createCamera = (zoom: number) => ({ ...projectCoordinates({ lat: 56.8, lon: -5 }), zoom });

describe('calculateScaleBar', () => {
  it.each([
    [7, 'm', 50, 'km'],
    [7, 'ft', 20, 'mi'],
    [15, 'm', 200, 'm'],
    [15, 'ft', 500, 'ft'],
  ] as const)('at zoom %d with heights in %s shows %d %s', (zoom, heightUnit, distance, unit) => {
    expect(calculateScaleBar(createCamera(zoom), heightUnit)).toMatchObject({ distance, unit });
  });

  it('spans the distance that it states', () => {
    const camera = createCamera(9);
    const { distance, width } = calculateScaleBar(camera, 'm');
    const distanceM = calculateDistanceM(
      unprojectPoint(camera),
      unprojectPoint(panCamera(camera, width, 0)),
    );
    expect(distanceM / 1000).toBeCloseTo(distance);
  });

  it('is between 40% and 100% of the maximum width', () => {
    fc.assert(
      fc.property(viewportArbitrary, fc.constantFrom('m', 'ft'), ({ camera }, heightUnit) => {
        const widthRatio = calculateScaleBar(camera, heightUnit).width / MAX_SCALE_BAR_WIDTH;
        return widthRatio >= 0.4 && widthRatio <= 1;
      }),
    );
  });
});
