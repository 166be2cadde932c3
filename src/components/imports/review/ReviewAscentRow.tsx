import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PeakSummary } from '@/components/shared/PeakSummary';
import { CardSlice } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import type { ReviewRow } from '@/domain/imports/reviewRows';
import { usePeaksById } from '@/hooks/peaks';
import { useFormatter } from '@/hooks/runtime';

import { CheckboxIcon } from '../CheckboxIcon';

interface ReviewAscentRowProps {
  row: ReviewRow & { kind: 'ascent' };
  onToggle(dayId: number, peakId: string): void;
}

export const ReviewAscentRow = memo(function ReviewAscentRow({
  row: { day, ascent, isFirst, isLast },
  onToggle,
}: ReviewAscentRowProps) {
  const { t } = useTranslation();
  const { getName, getRangeName, formatHeight, localizeDigits, joinDetails, joinList } =
    useFormatter();
  const peak = usePeaksById().get(ascent.peakId);
  if (!peak) return null;

  const { evidence, isAlreadyLogged, isSelected } = ascent;
  const evidenceText =
    evidence &&
    t(`imports.review.evidence.${evidence.kind}`, { distance: formatHeight(evidence.distanceM) });
  const detail = joinDetails([
    evidence?.localTime && localizeDigits(evidence.localTime),
    isAlreadyLogged ? t('imports.review.alreadyLogged') : (evidenceText ?? getRangeName(peak)),
  ]);
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="checkbox"
        isSelected={isSelected}
        label={joinList([getName(peak), detail, formatHeight(peak.heightM)])}
        onPress={() => onToggle(day.id, peak.id)}
        className="min-h-[62px] flex-row items-center gap-3 px-3.5 py-2 active:bg-surfaceMuted"
      >
        <CheckboxIcon isSelected={isSelected} />
        <PeakSummary peak={peak} detail={detail} />
      </Touchable>
    </CardSlice>
  );
});
