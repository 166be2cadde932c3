import { TEST_NOW } from '@/testing/builders';

import type { Coordinates } from '../../catalog/types';
import { parsePointTime, toSummitTime } from './pointTime';

const JAPAN = { lat: 36.34, lon: 137.65 };
const COLORADO = { lat: 39.12, lon: -106.45 };

function readSummitTime(text: string, summit: Coordinates = JAPAN) {
  const time = parsePointTime(text, TEST_NOW);
  return time && toSummitTime(time, summit);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  '2023-12-31T20:30:00Z',
  '2023-12-31T20:30:00.123456Z',
  '2023-12-31t20:30z',
  '2023-12-31 20:30:00Z',
  '2023-12-31T21:30:00+01:00',
  '2023-12-31T15:30:00-0500',
])('converts %s to the time at the summit', (text) => {
  expect(readSummitTime(text)).toEqual({ date: '2024-01-01', localTime: '05:30' });
});

it('applies daylight saving time at the summit', () => {
  expect(readSummitTime('2024-07-01T06:30:00Z', COLORADO)?.localTime).toBe('00:30');
});

it('keeps the date and time of a time with no zone', () => {
  expect(readSummitTime('2024-06-15T23:30:00')).toEqual({ date: '2024-06-15', localTime: '23:30' });
});

it('keeps a date that has no time of day', () => {
  expect(readSummitTime('2024-06-15', COLORADO)).toEqual({ date: '2024-06-15', localTime: null });
});

it.each(['1979-12-31T23:59:59Z', '2027-01-01T00:00:00Z', '2024-02-30T10:00:00Z', '3/4/24', ''])(
  'treats "%s" as missing',
  (text) => {
    expect(readSummitTime(text)).toBeNull();
  },
);

it('uses the longitude when the device lacks the time zone', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid timezone name');
  });
  const carpathians = { lat: 48.6, lon: 24.5 };
  expect(readSummitTime('2024-01-15T23:00:00Z', carpathians)?.date).toBe('2024-01-16');
});

it('reads the time when the device imposes a 12-hour clock', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag, { ...options, hour12: true }));
  const kenya = { lat: -0.15, lon: 37.3 };
  expect(readSummitTime('2024-01-15T12:10:00Z', kenya)?.localTime).toBe('15:10');
});
