import { queryOptions } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { listRecordValues } from '@/db/recordRepository';
import { type Certificate, createCertificateId } from '@/domain/records/logRecord';
import type { Round } from '@/domain/rounds/rounds';

import { usePreloadedQuery } from './preloadedQuery';
import { useRuntime } from './runtime';

export const createCertificatesQuery = (database: Database) =>
  queryOptions({
    queryKey: ['certificates'],
    queryFn: () => listRecordValues(database, 'certificate'),
    meta: { recordTypes: ['certificate'] },
    gcTime: Infinity,
  });

/** Every stored certificate, including those whose round is not complete at present. */
export function useCertificateRecords(): readonly Certificate[] {
  return usePreloadedQuery(createCertificatesQuery(useRuntime().logStore.database));
}

/** Returns a function that tells whether `round` of the list `listId` shows a certificate. */
export function useHasCertificate() {
  const certificates = useCertificateRecords();
  return (listId: string, round: Round) =>
    round.state === 'complete' &&
    certificates.some(({ id }) => id === createCertificateId(listId, round.number));
}
