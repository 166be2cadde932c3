import type { CalendarDate } from '../calendarDate';
import { type Certificate, createUpsert, type LogRecord } from '../records/logRecord';
import type { CompletedRound } from './completedRounds';

// An automatic issue is a default value. These `updatedAt` values lose to any edit by the user, so
// a partly restored device cannot overwrite a corrected name, and a name outranks an empty one.
const NAMELESS_ISSUE_UPDATED_AT = 1;
const NAMED_ISSUE_UPDATED_AT = 2;

export function createCertificate(
  { certificateId, list, round }: CompletedRound,
  holderName: string,
  issuedOn: CalendarDate,
): Certificate {
  return { id: certificateId, listId: list.id, roundNumber: round.number, holderName, issuedOn };
}

export interface IssuingContext {
  certificates: readonly Certificate[];
  holderName: string;
  today: CalendarDate;
}

/** Returns the records that give each round a certificate, and each nameless one `holderName`. */
export function createMissingCertificates(
  completedRounds: readonly CompletedRound[],
  { certificates, holderName, today }: IssuingContext,
): LogRecord[] {
  const updatedAt = holderName === '' ? NAMELESS_ISSUE_UPDATED_AT : NAMED_ISSUE_UPDATED_AT;
  return completedRounds.flatMap((completedRound) => {
    const stored = certificates.find(({ id }) => id === completedRound.certificateId);
    const isMissing = !stored || (stored.holderName === '' && holderName !== '');
    if (!isMissing) return [];
    const certificate = createCertificate(completedRound, holderName, stored?.issuedOn ?? today);
    return { ...createUpsert('certificate', certificate), updatedAt };
  });
}
