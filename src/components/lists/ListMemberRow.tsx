import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClimbedMark } from '@/components/shared/ClimbedMark';
import { PeakSummary } from '@/components/shared/PeakSummary';
import { CardSlice } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Peak } from '@/domain/catalog/types';
import { openPeak } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/runtime';

interface ListMemberRowProps {
  peak: Peak;
  /** The date of the ascent in the selected round. */
  climbedOn: CalendarDate | undefined;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle(peakId: string): void;
}

/** The mark selects the peak for logging, and the rest of the row opens it. */
export const ListMemberRow = memo(function ListMemberRow({
  peak,
  climbedOn,
  isSelected,
  isFirst,
  isLast,
  onToggle,
}: ListMemberRowProps) {
  const { t } = useTranslation();
  const { getName, getRangeName, formatCalendarDate, formatHeight, joinList } = useFormatter();
  const detail = climbedOn ? formatCalendarDate(climbedOn) : getRangeName(peak);
  const status = climbedOn ? t('peak.climbedStatus') : t('peak.unclimbedStatus');
  const climbedState = climbedOn ? 'climbed' : 'unclimbed';
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <View className={`flex-row ${isSelected ? 'bg-primarySubtle' : 'bg-surface'}`}>
        <Touchable
          role="checkbox"
          label={t('listDetail.selectPeak', { peak: getName(peak) })}
          isSelected={isSelected}
          onPress={() => onToggle(peak.id)}
          className="justify-center pe-3 ps-3.5 active:opacity-60"
        >
          <ClimbedMark state={isSelected ? 'selected' : climbedState} />
        </Touchable>
        <Touchable
          label={joinList([getName(peak), status, detail, formatHeight(peak.heightM)])}
          onPress={() => openPeak(peak.id)}
          className="min-h-[62px] flex-1 flex-row items-center py-2 pe-3.5 active:opacity-60"
        >
          <PeakSummary
            peak={peak}
            detail={detail}
            detailColor={climbedOn ? 'primary' : 'textMuted'}
          />
        </Touchable>
      </View>
    </CardSlice>
  );
});
