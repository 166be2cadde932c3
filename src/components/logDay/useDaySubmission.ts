import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useDescribeWriteError } from '@/components/shared/useWriteErrorHandler';
import { navigateBack } from '@/components/ui/NavigationBar';
import { type GatedAction, ProRequiredError } from '@/domain/access';
import type { DayOut, DayOutDetails } from '@/domain/days/dayOut';
import { openPaywall, useAccess } from '@/hooks/access';
import { useServices } from '@/hooks/runtime';

import { useDayActions } from './useDayActions';

/** A write that waits for the user to accept the loss of a certificate. */
export interface CertificateWarning {
  listTitles: string;
  confirmWrite(): void;
}

interface DaySubmissionOptions {
  storedDay: DayOut | null;
  allowLeaving(): void;
  onAddAnother?(savedDay: DayOut): void;
}

/** The steps from a valid form to the next screen: access check, certificate warning and write. */
export function useDaySubmission({ storedDay, allowLeaving, onAddAnother }: DaySubmissionOptions) {
  const { clock, generateId } = useServices();
  const { runWithAccess } = useAccess();
  const { findLostCertificates, saveDay, deleteDay } = useDayActions();
  const describeWriteError = useDescribeWriteError();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [warning, setWarning] = useState<CertificateWarning | null>(null);
  // Stays set after a successful write, until this form unmounts, so that a second tap does nothing.
  const hasStartedWrite = useRef(false);

  async function runWrite(write: () => Promise<void>) {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setWarning(null);
    setErrorMessage(null);
    try {
      await write();
    } catch (error) {
      hasStartedWrite.current = false;
      if (error instanceof ProRequiredError) openPaywall(error.feature, () => void runWrite(write));
      else setErrorMessage(describeWriteError(error));
    }
  }

  function runAfterWarning(dayId: string, replacement: DayOut | null, write: () => Promise<void>) {
    const listTitles = findLostCertificates(dayId, replacement);
    if (listTitles === null) void runWrite(write);
    else setWarning({ listTitles, confirmWrite: () => void runWrite(write) });
  }

  async function saveAndContinue(
    day: DayOut,
    gatedAction: GatedAction | null,
    addsAnother: boolean,
  ) {
    const [completion] = (await saveDay(day, gatedAction)).completed;
    const completionHref = completion && {
      pathname: '/round-complete',
      params: { listId: completion.list.id, roundNumber: completion.after.number },
    };
    allowLeaving();
    if (addsAnother) {
      onAddAnother?.(day);
      if (completionHref) router.push(completionHref);
    } else if (completionHref) router.replace(completionHref);
    else navigateBack();
  }

  function submitDetails(details: DayOutDetails, { addsAnother }: { addsAnother: boolean }) {
    if (storedDay) {
      const day = { ...storedDay, ...details };
      runAfterWarning(day.id, day, () => saveAndContinue(day, null, addsAnother));
      return;
    }
    const day: DayOut = {
      ...details,
      id: generateId(),
      source: 'manual',
      createdAt: clock.getNow(),
    };
    const gatedAction: GatedAction = { type: 'logDay', peakIds: day.peakIds };
    runWithAccess(
      gatedAction,
      () => void runWrite(() => saveAndContinue(day, gatedAction, addsAnother)),
    );
  }

  function deleteStoredDay(day: DayOut) {
    runAfterWarning(day.id, null, async () => {
      await deleteDay(day);
      allowLeaving();
      navigateBack();
    });
  }

  return {
    submitDetails,
    deleteStoredDay,
    errorMessage,
    warning,
    dismissWarning: () => setWarning(null),
  };
}
