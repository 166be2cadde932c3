import BookCheck from 'lucide-react-native/icons/book-check';
import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorText } from '@/components/ui/ErrorText';
import { navigateBack, NavigationBar } from '@/components/ui/NavigationBar';
import { preventWrapping } from '@/components/ui/preventWrapping';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { CalendarDate } from '@/domain/calendarDate';
import type { ImportSource } from '@/domain/imports/importedDays';
import type { ProposedDay } from '@/domain/imports/importProposal';
import {
  changeDayDate,
  createImportReview,
  moveAscentToDate,
  type ReviewDay,
  summarizeReview,
  toggleAscent,
} from '@/domain/imports/importReview';
import { listReviewRows, orderDaysForReview } from '@/domain/imports/reviewRows';
import { useAscentIndex } from '@/hooks/ascents';
import { useToday } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';

import { SummaryCard } from '../SummaryCard';
import { useStepBack } from '../useStepBack';
import { ChangeDateDialog } from './ChangeDateDialog';
import { ReviewAscentRow } from './ReviewAscentRow';
import { ReviewDayHeading } from './ReviewDayHeading';
import { useImportSubmission } from './useImportSubmission';

interface ReviewScreenProps {
  source: ImportSource;
  fileLabel: string | undefined;
  /** Read once, when the review opens. */
  days: readonly ProposedDay[];
  allowLeaving(): void;
  /** Returns to an earlier step. Without it, the footer offers Discard. */
  onBack?(hasEdits: boolean): void;
}

/** The review of both imports. `children` are the notices about the files. */
export function ReviewScreen({
  source,
  fileLabel,
  days,
  allowLeaving,
  onBack,
  children,
}: PropsWithChildren<ReviewScreenProps>) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const today = useToday();
  const ascents = useAscentIndex();
  const [initialReview] = useState(() =>
    createImportReview(orderDaysForReview(days, today), ascents),
  );
  const [review, setReview] = useState(initialReview);
  const [editedDay, setEditedDay] = useState<ReviewDay | null>(null);
  const { submitReview, isSaving, errorMessage } = useImportSubmission(source, allowLeaving);
  const rows = useMemo(() => listReviewRows(review.days), [review]);
  const summary = useMemo(() => summarizeReview(review, today), [review, today]);
  const { selectedDayCount, selectedAscentCount, alreadyLoggedCount, invalidDayIds } = summary;
  const goBack = onBack ? () => onBack(review !== initialReview) : null;
  useAnnouncement(t('imports.review.title'));
  useStepBack(isSaving ? null : goBack);

  const handleToggle = useCallback(
    (dayId: number, peakId: string) => setReview((current) => toggleAscent(current, dayId, peakId)),
    [],
  );

  function applyDate(dayId: number, date: CalendarDate, peakId: string | null) {
    setReview(
      peakId === null
        ? changeDayDate(review, dayId, date)
        : moveAscentToDate(review, dayId, peakId, date),
    );
    setEditedDay(null);
  }

  const selectionText = joinDetails([
    t('common.ascentCount', { count: selectedAscentCount }),
    preventWrapping(t('common.dayCount', { count: selectedDayCount })),
  ]);
  const header = (
    <View className="gap-3">
      <SummaryCard
        fileLabel={fileLabel}
        title={selectedDayCount > 0 ? selectionText : t('imports.review.nothingToAdd')}
        message={t('imports.nothingSaved')}
      />
      {alreadyLoggedCount > 0 && (
        <Banner
          tone="primary"
          icon={BookCheck}
          message={t('imports.review.alreadyLoggedCount', { count: alreadyLoggedCount })}
        />
      )}
      {children}
    </View>
  );
  const footer = (
    <>
      <ErrorText
        message={
          invalidDayIds.length > 0
            ? t('imports.review.datesNeeded', { count: invalidDayIds.length })
            : errorMessage
        }
      />
      <ButtonRow>
        <Button
          label={onBack ? t('common.back') : t('discard.confirm')}
          variant="secondary"
          isDisabled={isSaving}
          onPress={goBack ?? navigateBack}
        />
        <Button
          label={t('imports.review.add', { count: selectedDayCount })}
          isDisabled={!summary.canSave}
          isBusy={isSaving}
          onPress={() => submitReview(review)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<NavigationBar title={t('imports.review.title')} isModal />} footer={footer}>
      <ScreenList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          item.kind === 'day' ? (
            <ReviewDayHeading day={item.day} today={today} onChangeDate={setEditedDay} />
          ) : (
            <ReviewAscentRow row={item} onToggle={handleToggle} />
          )
        }
      />
      {editedDay && (
        <ChangeDateDialog
          day={editedDay}
          today={today}
          onConfirm={(date, peakId) => applyDate(editedDay.id, date, peakId)}
          onClose={() => setEditedDay(null)}
        />
      )}
    </Screen>
  );
}
