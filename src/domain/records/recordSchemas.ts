import { z } from 'zod';

import { DAY_OUT_SOURCES } from '../days/dayOut';
import { calendarDateSchema, dayOutDetailsSchema } from '../days/dayOutSchema';
import { customListDetailsSchema, customPeakDetailsSchema } from '../lists/customListSchema';
import {
  createCertificateId,
  type LogRecord,
  MAX_HOLDER_NAME_LENGTH,
  PROFILE_ID,
  type RecordType,
  type RecordValues,
} from './logRecord';

/** The latest instant that `Date` can represent. */
const MAX_EPOCH_MS = 8.64e15;

// Printable ASCII only: SQLite can store two ids that differ by a NUL or a lone surrogate as one.
const idSchema = z.string().regex(/^[ -~]{1,200}$/);
const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);
const holderNameSchema = z.string().max(MAX_HOLDER_NAME_LENGTH);
const peakIdsSchema = z
  .array(idSchema)
  .min(1)
  .refine((peakIds) => new Set(peakIds).size === peakIds.length);

// Strict objects: an unknown field comes from a newer app, and stripping it would lose data.
const VALUE_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordValues[Type]> } = {
  dayOut: z.strictObject({
    ...dayOutDetailsSchema.shape,
    id: idSchema,
    peakIds: peakIdsSchema,
    source: z.enum(DAY_OUT_SOURCES),
    createdAt: epochMsSchema,
  }),
  customPeak: z.strictObject({ ...customPeakDetailsSchema.shape, id: idSchema }),
  customList: z.strictObject({
    ...customListDetailsSchema.shape,
    id: idSchema,
    peakIds: customListDetailsSchema.shape.peakIds.pipe(peakIdsSchema),
  }),
  listActivation: z.strictObject({ id: idSchema, activatedAt: epochMsSchema.nullable() }),
  roundStart: z.strictObject({
    id: idSchema,
    listId: idSchema,
    number: z.int().min(2),
    startedOn: calendarDateSchema,
    startedAt: epochMsSchema.nullable(),
  }),
  certificate: z
    .strictObject({
      id: idSchema,
      listId: idSchema,
      roundNumber: z.int().min(1),
      holderName: holderNameSchema,
      issuedOn: calendarDateSchema,
    })
    .refine(({ id, listId, roundNumber }) => id === createCertificateId(listId, roundNumber)),
  profile: z.strictObject({ id: z.literal(PROFILE_ID), holderName: holderNameSchema }),
};

const envelopeSchema = z.strictObject({
  type: z.enum(Object.keys(VALUE_SCHEMAS) as RecordType[]),
  id: idSchema,
  updatedAt: epochMsSchema,
  value: z.unknown(),
});

/** Returns null unless `input` is a valid record. No rule depends on the current date. */
export function parseLogRecord(input: unknown): LogRecord | null {
  const envelope = envelopeSchema.safeParse(input).data;
  if (!envelope) return null;
  if (envelope.value === null) {
    return envelope.type === 'customPeak' ? null : { ...envelope, value: null };
  }
  const value = VALUE_SCHEMAS[envelope.type].safeParse(envelope.value).data;
  return value?.id === envelope.id ? ({ ...envelope, value } as LogRecord) : null;
}
