import type { CalendarDate } from '../calendarDate';
import type { Coordinates } from '../catalog/types';
import type { DayOut } from '../days/dayOut';

/**
 * Custom peaks are never tombstoned, so a day that refers to one keeps it whatever another device
 * deletes. One that is on no list and has no ascent is only hidden.
 */
export interface CustomPeak extends Coordinates {
  id: string;
  name: string;
  heightM: number;
}

export interface CustomList {
  id: string;
  title: string;
  peakIds: readonly string[];
}

export interface ListActivation {
  /** The id of the list. */
  id: string;
  /** Epoch milliseconds, or null while the list is inactive. */
  activatedAt: number | null;
}

/** Starts round 2 or later. Round 1 has no record. */
export interface RoundStart {
  id: string;
  listId: string;
  number: number;
  startedOn: CalendarDate;
  /**
   * Days dated `startedOn` and created before these epoch milliseconds stay in the previous round.
   * Null for a backdated start, which takes every day on that date.
   */
  startedAt: number | null;
}

export interface Certificate {
  /** Derived by `createCertificateId`, so that every device issues the same record. */
  id: string;
  listId: string;
  roundNumber: number;
  holderName: string;
  issuedOn: CalendarDate;
}

export const PROFILE_ID = 'profile';
export const MAX_HOLDER_NAME_LENGTH = 80;

interface Profile {
  id: typeof PROFILE_ID;
  holderName: string;
}

export interface RecordValues {
  dayOut: DayOut;
  customPeak: CustomPeak;
  customList: CustomList;
  listActivation: ListActivation;
  roundStart: RoundStart;
  certificate: Certificate;
  profile: Profile;
}

export type RecordType = keyof RecordValues;

/** A new value for one record. A null value is a tombstone. */
export type RecordChange = {
  [Type in RecordType]: { type: Type; id: string; value: RecordValues[Type] | null };
}[RecordType];

/** A version of a record: the unit of storage and of sync. `updatedAt` is in epoch milliseconds. */
export type LogRecord = RecordChange & { updatedAt: number };

export function createUpsert<Type extends RecordType>(type: Type, value: RecordValues[Type]) {
  return { type, id: value.id, value } as RecordChange;
}

export function createTombstone(type: Exclude<RecordType, 'customPeak'>, id: string): RecordChange {
  return { type, id, value: null };
}

export function createCertificateId(listId: string, roundNumber: number): string {
  return `${listId}:${roundNumber}`;
}
