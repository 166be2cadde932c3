import { z } from 'zod';

import type { CustomPeak } from '../records/logRecord';
import { convertToMetres, type HeightUnit } from '../units';
import { formatCoordinateText, parseCoordinateText } from './coordinateText';
import { customPeakDetailsSchema } from './customListSchema';
import { formatHeightText, parseHeightText } from './heightText';

type CustomPeakDetails = Omit<CustomPeak, 'id'>;

/** The text of each input. The text of `heightM` is in the user's unit. */
export type CustomPeakFormValues = Record<keyof CustomPeakDetails, string>;

export function createCustomPeakFormValues(
  peak: CustomPeakDetails | null,
  unit: HeightUnit,
): CustomPeakFormValues {
  if (!peak) return { name: '', lat: '', lon: '', heightM: '' };
  return {
    name: peak.name,
    lat: formatCoordinateText(peak.lat),
    lon: formatCoordinateText(peak.lon),
    heightM: formatHeightText(peak.heightM, unit),
  };
}

/** Converts form values to `CustomPeakDetails`. `originalPeak` is the peak being corrected. */
export function createCustomPeakFormSchema(
  originalPeak: CustomPeakDetails | null,
  unit: HeightUnit,
) {
  const { shape } = customPeakDetailsSchema;
  const originalValues = createCustomPeakFormValues(originalPeak, unit);

  // The inputs show rounded numbers, so unchanged text keeps the exact original value.
  const createNumberSchema = (key: 'lat' | 'lon' | 'heightM', parse: (text: string) => number) =>
    z
      .string()
      .transform((text) =>
        originalPeak && text === originalValues[key] ? originalPeak[key] : parse(text),
      )
      .pipe(shape[key]);

  return z.object({
    name: z.string().trim().pipe(shape.name),
    lat: createNumberSchema('lat', (text) => parseCoordinateText(text, 'lat')),
    lon: createNumberSchema('lon', (text) => parseCoordinateText(text, 'lon')),
    heightM: createNumberSchema('heightM', (text) => convertToMetres(parseHeightText(text), unit)),
  });
}
