import { useMutation } from '@tanstack/react-query';

import type { CalendarDate } from '@/domain/calendarDate';
import { createTombstone, createUpsert } from '@/domain/records/logRecord';
import type { ListProgress } from '@/domain/rounds/rounds';
import { createRoundStart } from '@/domain/rounds/roundStarts';

import { useAssertAccess } from './access';
import { useRuntime, useServices } from './runtime';

export function useActivateList() {
  const { logStore } = useRuntime();
  const { clock } = useServices();
  const assertAccess = useAssertAccess();
  return useMutation({
    // One scope runs activations in sequence, so two quick taps cannot both pass the free limit.
    scope: { id: 'listActivation' },
    mutationFn: async (listId: string) => {
      await assertAccess({ type: 'activateList', listId });
      await logStore.commitLocalChanges([
        createUpsert('listActivation', { id: listId, activatedAt: clock.getNow() }),
      ]);
    },
  });
}

export function useDeactivateList() {
  const { logStore } = useRuntime();
  return useMutation({
    mutationFn: (listId: string) =>
      logStore.commitLocalChanges([
        createUpsert('listActivation', { id: listId, activatedAt: null }),
      ]),
  });
}

export function useStartRound() {
  const { logStore } = useRuntime();
  const { clock, generateId } = useServices();
  const assertAccess = useAssertAccess();
  return useMutation({
    mutationFn: async (input: { progress: ListProgress; startedOn: CalendarDate }) => {
      await assertAccess({ type: 'writeToList', listId: input.progress.list.id });
      const roundStart = createRoundStart(input.progress, {
        id: generateId(),
        startedOn: input.startedOn,
        now: clock.getNow(),
      });
      await logStore.commitLocalChanges([createUpsert('roundStart', roundStart)]);
    },
  });
}

export function useRemoveLatestRound() {
  const { logStore } = useRuntime();
  const assertAccess = useAssertAccess();
  return useMutation({
    mutationFn: async ({ list, currentRound }: ListProgress) => {
      await assertAccess({ type: 'writeToList', listId: list.id });
      // Two devices can each have written a start for this round.
      const roundStarts = list.roundStarts.filter(({ number }) => number === currentRound.number);
      await logStore.commitLocalChanges(
        roundStarts.map(({ id }) => createTombstone('roundStart', id)),
      );
    },
  });
}
