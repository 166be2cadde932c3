import { PHONE_SIZE } from '@/domain/map/testing/mapFixtures';

import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';

describe('convertRegionToCamera', () => {
  it('reverses convertCameraToRegion', () => {
    const region = convertCameraToRegion({ x: 0.48, y: 0.3, zoom: 7 }, PHONE_SIZE);
    expect(convertRegionToCamera(region, PHONE_SIZE)).toEqual({
      x: expect.closeTo(0.48, 8),
      y: expect.closeTo(0.3, 8),
      zoom: expect.closeTo(7, 8),
    });
  });

  it('reads a negative longitudeDelta as a region across the antimeridian', () => {
    const region = { latitude: 0, longitude: 180, latitudeDelta: 10, longitudeDelta: 10 };
    expect(convertRegionToCamera({ ...region, longitudeDelta: -350 }, PHONE_SIZE)).toEqual(
      convertRegionToCamera(region, PHONE_SIZE),
    );
  });
});
