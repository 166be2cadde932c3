import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/shared/DateField';
import { useWriteErrorHandler } from '@/components/shared/useWriteErrorHandler';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Section } from '@/components/ui/Section';
import type { CalendarDate } from '@/domain/calendarDate';
import type { ListProgress } from '@/domain/rounds/rounds';
import { getEarliestStartDate, validateStartDate } from '@/domain/rounds/roundStarts';
import { useToday } from '@/hooks/device';
import { useStartRound } from '@/hooks/listMutations';
import { useFormatter } from '@/hooks/runtime';

export function StartRoundDialog({
  progress,
  onClose,
}: {
  progress: ListProgress;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { mutateAsync: startRound } = useStartRound();
  const handleWriteError = useWriteErrorHandler();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);

  const { currentRound } = progress;
  const startedOn = chosenDate ?? today;
  const errorCode = validateStartDate(startedOn, currentRound, today);
  const errorMessages = {
    startInFuture: t('dayErrors.dateInFuture'),
    startTooEarly: t('rounds.start.tooEarly', {
      date: formatCalendarDate(getEarliestStartDate(currentRound)),
    }),
  };

  return (
    <ConfirmDialog
      title={t('rounds.start.title', { number: currentRound.number + 1 })}
      message={
        currentRound.state === 'complete'
          ? t('rounds.start.afterComplete')
          : t('rounds.start.afterUnfinished')
      }
      confirmLabel={t('rounds.start.confirm')}
      isConfirmDisabled={errorCode !== null}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        startRound({ progress, startedOn }).catch(handleWriteError);
      }}
    >
      <Section title={t('rounds.start.dateLabel')}>
        <DateField
          label={t('rounds.start.dateLabel')}
          value={startedOn}
          onChange={setChosenDate}
          errorMessage={errorCode && errorMessages[errorCode]}
        />
        <AppText variant="small" color="textMuted" className="px-1">
          {t('rounds.start.dateHint')}
        </AppText>
      </Section>
    </ConfirmDialog>
  );
}
