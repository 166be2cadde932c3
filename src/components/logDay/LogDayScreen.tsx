import { useState } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { LoadingView } from '@/components/ui/LoadingView';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { convertDayToForm, createEmptyDayForm } from '@/domain/days/dayForm';
import type { DayOut } from '@/domain/days/dayOut';
import { useDayOutSnapshot } from '@/hooks/dayOuts';
import { useToday } from '@/hooks/device';
import { usePeaksById } from '@/hooks/peaks';
import { useRouteParameter } from '@/hooks/useRouteParameter';

import { DayForm } from './DayForm';

function NewDay({ peakIds }: { peakIds: readonly string[] }) {
  const today = useToday();
  const peaksById = usePeaksById();
  const [previousDay, setPreviousDay] = useState<DayOut | null>(null);
  // "Save and add another" keeps the date, since old days are entered in sequence.
  const initialValues = previousDay
    ? createEmptyDayForm(previousDay.date, [])
    : createEmptyDayForm(
        today,
        [...new Set(peakIds)].filter((peakId) => peaksById.has(peakId)),
      );
  return (
    <DayForm
      key={previousDay?.id}
      initialValues={initialValues}
      storedDay={null}
      onAddAnother={setPreviousDay}
    />
  );
}

function StoredDay({ dayId }: { dayId: string }) {
  const { data: day } = useDayOutSnapshot(dayId);
  if (day === null) return <NotFoundScreen />;
  if (day === undefined) {
    return (
      <Screen header={<NavigationBar isModal />}>
        <LoadingView />
      </Screen>
    );
  }
  return <DayForm initialValues={convertDayToForm(day)} storedDay={day} />;
}

/** `dayId` edits that day. Otherwise the form is new, with the comma-separated `peakIds` selected. */
export function LogDayScreen() {
  const dayId = useRouteParameter('dayId');
  const peakIds = useRouteParameter('peakIds') ?? '';
  return dayId ? <StoredDay key={dayId} dayId={dayId} /> : <NewDay peakIds={peakIds.split(',')} />;
}
