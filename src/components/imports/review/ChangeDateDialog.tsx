import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/shared/DateField';
import { RowCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ConfirmDialog } from '@/components/ui/Dialog';
import type { CalendarDate } from '@/domain/calendarDate';
import { resolvePeaks } from '@/domain/catalog/catalog';
import type { ReviewDay } from '@/domain/imports/importReview';
import { usePeaksById } from '@/hooks/peaks';
import { useFormatter } from '@/hooks/runtime';

interface ChangeDateDialogProps {
  day: ReviewDay;
  today: CalendarDate;
  /** `peakId` is null when the date applies to the whole day. */
  onConfirm(date: CalendarDate, peakId: string | null): void;
  onClose(): void;
}

export function ChangeDateDialog({ day, today, onConfirm, onClose }: ChangeDateDialogProps) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const [date, setDate] = useState(day.date ?? today);
  const [peakId, setPeakId] = useState<string | null>(null);
  const peakIds = day.ascents.map((ascent) => ascent.peakId);
  const peaks = resolvePeaks(peakIds, usePeaksById());
  const isInFuture = date > today;

  return (
    <ConfirmDialog
      title={t('imports.review.changeDate')}
      confirmLabel={t('common.save')}
      isConfirmDisabled={isInFuture}
      onConfirm={() => onConfirm(date, peakId)}
      onClose={onClose}
    >
      <DateField
        label={t('logDay.date')}
        value={date}
        onChange={setDate}
        errorMessage={isInFuture ? t('dayErrors.dateInFuture') : null}
      />
      {peaks.length > 1 && (
        <RowCard>
          <ChoiceRow
            label={t('imports.review.wholeDay')}
            isSelected={peakId === null}
            onPress={() => setPeakId(null)}
          />
          {peaks.map((peak) => (
            <ChoiceRow
              key={peak.id}
              label={t('imports.review.onlyPeak', { name: getName(peak) })}
              isSelected={peakId === peak.id}
              onPress={() => setPeakId(peak.id)}
            />
          ))}
        </RowCard>
      )}
    </ConfirmDialog>
  );
}
