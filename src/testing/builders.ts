import type { Peak } from '@/domain/catalog/types';
import { type AscentIndex, createAscentIndex } from '@/domain/days/ascentIndex';
import { compareDays, type DayOut, type DaySummary } from '@/domain/days/dayOut';
import type { PeakList } from '@/domain/lists/peakList';
import type { RoundStart } from '@/domain/records/logRecord';

export const BEN_NEVIS_ID = 'dobih-278';
export const BEN_LOMOND_ID = 'dobih-32';
export const SCAFELL_PIKE_ID = 'dobih-2359';
export const MATTERHORN_ID = 'alps-matterhorn';

/** Noon on 2026-08-02 in the test process's time zone. */
export const TEST_NOW = new Date(2026, 7, 2, 12).getTime();
export const TEST_TODAY = '2026-08-02';

let sequenceNumber = 0;

export function buildDayOut(overrides: Partial<DayOut> = {}): DayOut {
  sequenceNumber += 1;
  return {
    id: `day-${sequenceNumber}`,
    date: '2024-06-15',
    peakIds: [BEN_NEVIS_ID],
    weatherCondition: null,
    temperatureC: null,
    companions: [],
    photoPath: null,
    notes: '',
    source: 'manual',
    createdAt: sequenceNumber,
    ...overrides,
  };
}

export function buildPeak(overrides: Partial<Peak> = {}): Peak {
  sequenceNumber += 1;
  return {
    id: `peak-${sequenceNumber}`,
    defaultName: 'Test Peak',
    lat: 56,
    lon: -4,
    heightM: 1000,
    rangeId: null,
    isCustom: false,
    names: {},
    aliases: [],
    ...overrides,
  };
}

export function buildList(overrides: Partial<PeakList & { kind: 'custom' }> = {}): PeakList {
  return {
    id: 'test-list',
    kind: 'custom',
    title: 'Test list',
    peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID],
    activatedAt: 1,
    roundStarts: [],
    ...overrides,
  };
}

export function buildRoundStart(overrides: Partial<RoundStart> = {}): RoundStart {
  sequenceNumber += 1;
  return {
    id: `round-start-${sequenceNumber}`,
    listId: 'test-list',
    number: 2,
    startedOn: '2025-01-01',
    startedAt: null,
    ...overrides,
  };
}

export function buildAscentIndex(days: readonly DaySummary[]): AscentIndex {
  return createAscentIndex([...days].sort(compareDays));
}
