export type HeightUnit = 'm' | 'ft';

const METRES_PER_FOOT = 0.3048;
const FEET_REGION_CODES = ['US', 'LR', 'MM'];

export function getDefaultHeightUnit(regionCode: string | null): HeightUnit {
  return regionCode !== null && FEET_REGION_CODES.includes(regionCode) ? 'ft' : 'm';
}

export function convertFromMetres(lengthM: number, unit: HeightUnit): number {
  return unit === 'ft' ? lengthM / METRES_PER_FOOT : lengthM;
}

export function convertToMetres(length: number, unit: HeightUnit): number {
  return unit === 'ft' ? length * METRES_PER_FOOT : length;
}
