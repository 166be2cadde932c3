import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { useGuardedWrite } from '@/components/shared/useGuardedWrite';
import { navigateBack } from '@/components/ui/NavigationBar';
import type { GatedAction } from '@/domain/access';
import type { DayOut, DayOutDetails } from '@/domain/days/dayOut';
import type { RoundEffect } from '@/domain/rounds/dayChangeEffects';
import { useAccess } from '@/hooks/access';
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

/** Stacks one screen for each round in `completed`, so that closing one reveals the next. */
function openCelebrations(
  completed: readonly RoundEffect[],
  { replacesForm }: { replacesForm: boolean },
): void {
  for (const [index, { list, after }] of [...completed].reverse().entries()) {
    const href = {
      pathname: '/round-complete',
      params: { listId: list.id, roundNumber: after.number },
    };
    if (replacesForm && index === 0) router.replace(href);
    else router.push(href);
  }
}

/** The steps from a valid form to the next screen: access check, certificate warning and write. */
export function useDaySubmission({ storedDay, allowLeaving, onAddAnother }: DaySubmissionOptions) {
  const navigation = useNavigation();
  const { clock, generateId } = useServices();
  const { runWithAccess } = useAccess();
  const { findLostCertificates, saveDay, deleteDay } = useDayActions();
  const { runWrite, errorMessage } = useGuardedWrite();
  const [warning, setWarning] = useState<CertificateWarning | null>(null);

  function runAfterWarning(dayId: string, replacement: DayOut | null, write: () => Promise<void>) {
    function confirmWrite() {
      setWarning(null);
      void runWrite(write);
    }
    const listTitles = findLostCertificates(dayId, replacement);
    if (listTitles === null) void runWrite(write);
    else setWarning({ listTitles, confirmWrite });
  }

  async function saveAndContinue(
    day: DayOut,
    gatedAction: GatedAction | null,
    addsAnother: boolean,
  ) {
    const { completed } = await saveDay(day, gatedAction);
    allowLeaving();
    // The user can close the form while the write waits behind a sync.
    const closesForm = !addsAnother && navigation.isFocused();
    if (addsAnother) onAddAnother?.(day);
    if (closesForm && completed.length === 0) navigateBack();
    openCelebrations(completed, { replacesForm: closesForm });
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
      if (navigation.isFocused()) navigateBack();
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
