import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { ProgressChart } from '@/components/shared/ProgressChart';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { preventWrapping } from '@/components/ui/preventWrapping';
import { SpringTouchable } from '@/components/ui/SpringTouchable';
import type { PeakList } from '@/domain/lists/peakList';
import { calculatePercentComplete, type Round } from '@/domain/rounds/rounds';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';

import { getTitleMinWidth } from './titleWidth';
import { useRoundText } from './useRoundText';

interface RoundCardProps {
  list: PeakList;
  round: Round;
  isReadOnly: boolean;
  onPress?(): void;
}

/** The progress of one round: a button on the Lists tab, and the heading of the list's screen. */
export const RoundCard = memo(function RoundCard({
  list,
  round,
  isReadOnly,
  onPress,
}: RoundCardProps) {
  const { t } = useTranslation();
  const { getListTitle, getListRegion, formatNumber, joinDetails, joinList } = useFormatter();
  const roundText = useRoundText();
  const isLargeText = useIsLargeText();
  const progressLabel = joinList([
    getListTitle(list),
    roundText.getName(round),
    roundText.getCount(round),
    roundText.getStatus(round),
  ]);
  const progressBarProps: ViewProps = {
    accessible: true,
    role: 'progressbar',
    'aria-label': progressLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': calculatePercentComplete(round),
  };

  const card = (
    <Card contourPatternIndex={list.peakIds.length}>
      <View
        className={`gap-x-3 gap-y-1 px-4 pb-1 pt-3.5 ${isLargeText ? '' : 'flex-row flex-wrap justify-end'}`}
      >
        <View
          className={`items-start gap-1 ${isLargeText ? '' : 'flex-1'}`}
          style={{ minWidth: getTitleMinWidth(getListTitle(list)) }}
        >
          <AppText variant="label" color="textMuted">
            {joinDetails([getListRegion(list), preventWrapping(roundText.getName(round))])}
          </AppText>
          <AppText role={onPress ? undefined : 'heading'} variant="title">
            {getListTitle(list)}
          </AppText>
          {isReadOnly && <Badge label={t('lists.readOnly')} icon={Lock} tone="accent" />}
        </View>
        <View
          {...(onPress ? {} : progressBarProps)}
          className={isLargeText ? 'items-start' : 'max-w-[45%] items-end'}
        >
          <AppText variant="data" color="textMuted">
            <AppText variant="number" color="primary">
              {formatNumber(round.climbedCount)}
            </AppText>
            {`/${formatNumber(round.totalCount)}`}
          </AppText>
          <AppText
            variant="small"
            color={round.state === 'complete' ? 'primary' : 'textMuted'}
            align={isLargeText ? 'start' : 'end'}
          >
            {roundText.getStatus(round)}
          </AppText>
        </View>
      </View>
      <ProgressChart peakIds={list.peakIds} fraction={round.climbedCount / round.totalCount} />
    </Card>
  );

  if (!onPress) return card;
  return (
    <SpringTouchable
      label={joinList([
        progressLabel,
        getListRegion(list),
        isReadOnly ? t('lists.readOnly') : null,
      ])}
      onPress={onPress}
    >
      {card}
    </SpringTouchable>
  );
});
