import { z } from 'zod';

import {
  MAX_CUSTOM_LIST_MEMBER_COUNT,
  MAX_CUSTOM_LIST_TITLE_LENGTH,
  MAX_CUSTOM_PEAK_HEIGHT_M,
  MAX_CUSTOM_PEAK_NAME_LENGTH,
} from './customPeak';

/** The zod issue messages of this module. The interface translates them. */
export type CustomListErrorCode =
  | 'nameRequired'
  | 'titleTooLong'
  | 'peakNameTooLong'
  | 'peaksRequired'
  | 'tooManyPeaks'
  | 'latitudeInvalid'
  | 'longitudeInvalid'
  | 'heightInvalid';

const withCode = (code: CustomListErrorCode) => ({ error: code });

function createRangeSchema(min: number, max: number, code: CustomListErrorCode) {
  return z.number(withCode(code)).min(min, withCode(code)).max(max, withCode(code));
}

function createNameSchema(maxLength: number, tooLongCode: CustomListErrorCode) {
  return z.string().min(1, withCode('nameRequired')).max(maxLength, withCode(tooLongCode));
}

/** The rules that hold for every stored custom peak. */
export const customPeakDetailsSchema = z.object({
  name: createNameSchema(MAX_CUSTOM_PEAK_NAME_LENGTH, 'peakNameTooLong'),
  lat: createRangeSchema(-90, 90, 'latitudeInvalid'),
  lon: createRangeSchema(-180, 180, 'longitudeInvalid'),
  heightM: createRangeSchema(0, MAX_CUSTOM_PEAK_HEIGHT_M, 'heightInvalid'),
});

/** The rules that hold for every stored custom list. */
export const customListDetailsSchema = z.object({
  title: createNameSchema(MAX_CUSTOM_LIST_TITLE_LENGTH, 'titleTooLong'),
  peakIds: z
    .array(z.string())
    .min(1, withCode('peaksRequired'))
    .max(MAX_CUSTOM_LIST_MEMBER_COUNT, withCode('tooManyPeaks')),
});
