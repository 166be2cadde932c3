import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geography';
import { convertToMetres, type HeightUnit } from '../units';
import { type Camera, getWorldSize } from './camera';
import { unprojectPoint } from './projection';

export type DistanceUnit = HeightUnit | 'km' | 'mi';

export interface ScaleBar {
  /** One, two or five times a power of ten. */
  distance: number;
  unit: DistanceUnit;
  width: number;
}

export const MAX_SCALE_BAR_WIDTH = 90;

const METRES_PER_UNIT: Record<DistanceUnit, number> = {
  m: 1,
  km: 1000,
  ft: convertToMetres(1, 'ft'),
  mi: convertToMetres(5280, 'ft'),
};

function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((step) => step * magnitude <= value) ?? 1) * magnitude;
}

/** Returns the longest round distance that fits, which is true at the latitude of the centre. */
export function calculateScaleBar(camera: Camera, heightUnit: HeightUnit): ScaleBar {
  const parallelLengthM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(unprojectPoint(camera).lat * RADIANS_PER_DEGREE);
  const metresPerPixel = parallelLengthM / getWorldSize(camera.zoom);
  const maxDistanceM = MAX_SCALE_BAR_WIDTH * metresPerPixel;
  const longUnit = heightUnit === 'm' ? 'km' : 'mi';
  const unit = maxDistanceM >= METRES_PER_UNIT[longUnit] ? longUnit : heightUnit;
  const distance = roundDownToStep(maxDistanceM / METRES_PER_UNIT[unit]);
  return { distance, unit, width: (distance * METRES_PER_UNIT[unit]) / metresPerPixel };
}
