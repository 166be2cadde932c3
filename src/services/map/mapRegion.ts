import type { Region } from 'react-native-maps';

import { type Camera, getWorldSize, getZoomForWorldSize, type Size } from '@/domain/map/camera';
import { projectCoordinates, unprojectPoint } from '@/domain/map/projection';

const MAX_LONGITUDE_DELTA = 340;
// Both SDKs fit the whole region, so a negligible height lets the width alone decide the zoom.
const NEGLIGIBLE_LATITUDE_DELTA = 0.0001;

export function convertCameraToRegion(camera: Camera, { width }: Size): Region {
  const { lat, lon } = unprojectPoint(camera);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: NEGLIGIBLE_LATITUDE_DELTA,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, (360 * width) / getWorldSize(camera.zoom)),
  };
}

export function convertRegionToCamera(region: Region, { width }: Size): Camera {
  // A region that crosses the antimeridian can report its width less 360 degrees.
  const longitudeDelta =
    region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    ...projectCoordinates({ lat: region.latitude, lon: region.longitude }),
    zoom: getZoomForWorldSize((360 * width) / longitudeDelta),
  };
}
