import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export interface RecordVersion {
  updatedAt: number;
  /** The output of `serializeRecordValue`, or null for a tombstone. */
  payload: string | null;
}

/** Serializes a flat record value with sorted keys, so that equal values have equal hashes. */
export function serializeRecordValue(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value, Object.keys(value).sort());
}

export function calculateContentHash(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/** The newer `updatedAt` wins. A tie goes to the greater content hash on every device. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (candidate.payload === current.payload) return false;
  return (
    calculateContentHash(candidate.payload ?? '') > calculateContentHash(current.payload ?? '')
  );
}

/** Returns an `updatedAt` that exceeds the current version's even when the clock is behind. */
export function calculateNextUpdatedAt(now: number, current: RecordVersion | undefined): number {
  return current === undefined ? now : Math.max(now, current.updatedAt + 1);
}
