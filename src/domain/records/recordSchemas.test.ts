import fc from 'fast-check';

import { BEN_NEVIS_ID, buildDayOut, buildRoundStart } from '@/testing/builders';

import { indexPeaks } from '../catalog/catalog';
import { MAX_CUSTOM_LIST_MEMBER_COUNT } from '../lists/customPeak';
import type { RecordValues } from './logRecord';
import { parseLogRecord } from './recordSchemas';

const VALUES: RecordValues = {
  dayOut: buildDayOut(),
  customPeak: { id: 'knoll', name: 'Knoll', lat: 56.1, lon: -4.2, heightM: 300.5 },
  customList: { id: 'list', title: 'Local hills', peakIds: [BEN_NEVIS_ID] },
  listActivation: { id: 'munros', activatedAt: null },
  roundStart: buildRoundStart(),
  certificate: {
    id: 'munros:1',
    listId: 'munros',
    roundNumber: 1,
    holderName: '',
    issuedOn: '2024-06-15',
  },
  profile: { id: 'profile', holderName: 'Holder Name' },
};

const EXCESS_PEAK_IDS = Array.from(
  { length: MAX_CUSTOM_LIST_MEMBER_COUNT + 1 },
  (_, index) => `peak-${index}`,
);

function buildRecord(type: keyof RecordValues, overrides: object = {}) {
  return { type, id: VALUES[type].id, updatedAt: 0, value: { ...VALUES[type], ...overrides } };
}

test.each(Object.keys(VALUES) as (keyof RecordValues)[])('accepts a valid %s', (type) => {
  expect(parseLogRecord(buildRecord(type))).toEqual(buildRecord(type));
});

test.each([
  ['a tombstone', { ...buildRecord('dayOut'), value: null }],
  ['a date in the future', buildRecord('dayOut', { date: '2999-01-01' })],
  ['a peak of a newer catalogue', buildRecord('dayOut', { peakIds: ['new-peak'] })],
  ['every catalogue id', buildRecord('dayOut', { peakIds: [...indexPeaks([]).keys()] })],
])('accepts %s', (_description, record) => {
  expect(parseLogRecord(record)).toEqual(record);
});

test.each([
  ['an unknown type', { ...buildRecord('dayOut'), type: 'hut' }],
  ['an unknown field', buildRecord('dayOut', { durationMinutes: 300 })],
  ['a missing value', { type: 'dayOut', id: 'day', updatedAt: 1 }],
  ['a value with another id', buildRecord('dayOut', { id: 'other' })],
  ['a fractional updatedAt', { ...buildRecord('dayOut'), updatedAt: 1.5 }],
  ['a date that does not exist', buildRecord('dayOut', { date: '2023-02-29' })],
  ['a day without peaks', buildRecord('dayOut', { peakIds: [] })],
  ['a repeated peak', buildRecord('dayOut', { peakIds: [BEN_NEVIS_ID, BEN_NEVIS_ID] })],
  ['a peak id with a NUL', buildRecord('dayOut', { peakIds: ['a\u0000'] })],
  ['a photoPath outside photos/', buildRecord('dayOut', { photoPath: 'photos/../log.jpg' })],
  ['a tombstone of a custom peak', { ...buildRecord('customPeak'), value: null }],
  ['a latitude above 90', buildRecord('customPeak', { lat: 91 })],
  ['a custom list without members', buildRecord('customList', { peakIds: [] })],
  ['a custom list with too many members', buildRecord('customList', { peakIds: EXCESS_PEAK_IDS })],
  ['a repeated member', buildRecord('customList', { peakIds: [BEN_NEVIS_ID, BEN_NEVIS_ID] })],
  ['a start of round 1', buildRecord('roundStart', { number: 1 })],
  ['a certificate with the id of another round', buildRecord('certificate', { roundNumber: 2 })],
])('rejects %s', (_description, record) => {
  expect(parseLogRecord(record)).toBeNull();
});

test('rejects an arbitrary JSON object as a value without throwing', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.string(), fc.jsonValue()), (value) => {
      expect(parseLogRecord({ ...buildRecord('dayOut'), value })).toBeNull();
    }),
  );
});
