import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import { type CompletedRound, listCompletedRounds } from '@/domain/certificates/completedRounds';
import { createCertificate, createMissingCertificates } from '@/domain/certificates/issuing';
import { createUpsert, PROFILE_ID } from '@/domain/records/logRecord';

import { useAccess, useAssertAccess } from './access';
import { useAscentIndex } from './ascents';
import { useCertificateRecords } from './certificateRecords';
import { useLists } from './lists';
import { useHolderName } from './profile';
import { useRuntime, useServices } from './runtime';

const ISSUE_CERTIFICATE = { type: 'useFeature', feature: 'certificates' } as const;

export function useCompletedRounds(): readonly CompletedRound[] {
  const lists = useLists();
  const ascents = useAscentIndex();
  return useMemo(() => listCompletedRounds(lists, ascents), [lists, ascents]);
}

/** On Pro, stores a certificate for every complete round. A failure waits for the next change. */
export function useCertificateIssuing(): void {
  const { logStore } = useRuntime();
  const { clock } = useServices();
  const canIssue = useAccess().isAllowed(ISSUE_CERTIFICATE);
  const lists = useLists();
  const ascents = useAscentIndex();
  const certificates = useCertificateRecords();
  const holderName = useHolderName();

  useEffect(() => {
    if (!canIssue) return;
    const completedRounds = listCompletedRounds(lists, ascents);
    const today = toCalendarDate(clock.getNow());
    const records = createMissingCertificates(completedRounds, { certificates, holderName, today });
    if (records.length > 0) logStore.commitLocalChanges(records).catch(() => undefined);
  }, [ascents, canIssue, certificates, clock, holderName, lists, logStore]);
}

/** The certificate of a complete round. On Pro it is available even before its record is stored. */
export function useCertificate({ certificateId }: CompletedRound) {
  const { isAllowed, runWithAccess } = useAccess();
  const defaultHolderName = useHolderName();
  const record = useCertificateRecords().find(({ id }) => id === certificateId);
  return {
    isLocked: !record && !isAllowed(ISSUE_CERTIFICATE),
    holderName: record?.holderName || defaultHolderName,
    /** Runs `operation` now or, for a locked certificate, after a purchase on the Paywall. */
    runUnlocked(operation: () => void): void {
      if (record) operation();
      else runWithAccess(ISSUE_CERTIFICATE, operation);
    },
  };
}

/** Sets the name on one certificate. A user with no holder name gets it as that too. */
export function useRenameCertificate(completedRound: CompletedRound) {
  const { logStore } = useRuntime();
  const { clock } = useServices();
  const assertAccess = useAssertAccess();
  const hasHolderName = useHolderName() !== '';
  const record = useCertificateRecords().find(({ id }) => id === completedRound.certificateId);
  return useMutation({
    mutationFn: async (holderName: string) => {
      if (!record) await assertAccess(ISSUE_CERTIFICATE);
      const issuedOn = record?.issuedOn ?? toCalendarDate(clock.getNow());
      await logStore.commitLocalChanges([
        createUpsert('certificate', createCertificate(completedRound, holderName, issuedOn)),
        ...(hasHolderName ? [] : [createUpsert('profile', { id: PROFILE_ID, holderName })]),
      ]);
    },
  });
}
