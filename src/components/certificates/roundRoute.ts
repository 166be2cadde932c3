import { useMemo } from 'react';

import { type CompletedRound, toCompletedRound } from '@/domain/certificates/completedRounds';
import { calculateListProgress } from '@/domain/rounds/rounds';
import { useAscentIndex } from '@/hooks/ascents';
import { useLists } from '@/hooks/lists';
import { useRouteParameter } from '@/hooks/useRouteParameter';

export function createCertificateHref({ list, round }: CompletedRound) {
  return { pathname: '/certificate', params: { listId: list.id, roundNumber: round.number } };
}

export function createCompletionHref({ list, round }: CompletedRound) {
  return { pathname: '/round-complete', params: { listId: list.id, roundNumber: round.number } };
}

/** The round that the route's parameters name, or null when there is no such list or round. */
export function useRouteRound() {
  const listId = useRouteParameter('listId');
  const roundNumber = useRouteParameter('roundNumber');
  const list = useLists().find(({ id }) => id === listId);
  const ascents = useAscentIndex();
  return useMemo(() => {
    if (!list) return null;
    const { rounds } = calculateListProgress(list, ascents);
    const round = rounds.find(({ number }) => number === Number(roundNumber));
    return round ? { list, round, completedRound: toCompletedRound(list, round) } : null;
  }, [list, ascents, roundNumber]);
}
