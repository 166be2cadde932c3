import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressChart } from '@/components/shared/ProgressChart';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { preventWrapping } from '@/components/ui/preventWrapping';
import { Touchable } from '@/components/ui/Touchable';
import type { PeakList } from '@/domain/lists/peakList';
import { useIsLargeText } from '@/hooks/device';
import { useListProgress } from '@/hooks/lists';
import { openList } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/runtime';
import { GUTTER } from '@/theme/sizes';

import { getTitleMinWidth } from './titleWidth';
import { useAddList } from './useAddList';
import { useRoundText } from './useRoundText';

const CHART_HEIGHT = 52;

export function CatalogCard({ list }: { list: PeakList }) {
  const { t } = useTranslation();
  const { getListTitle, getListRegion, joinDetails, joinList } = useFormatter();
  const { currentRound } = useListProgress(list);
  const roundText = useRoundText();
  const addList = useAddList();
  const isLargeText = useIsLargeText();
  const title = getListTitle(list);
  const summary = joinDetails([
    getListRegion(list),
    preventWrapping(t('common.peakCount', { count: list.peakIds.length })),
  ]);
  const description = list.kind === 'builtin' ? t(`builtInLists.${list.id}.description`) : null;
  const progress = currentRound.climbedCount > 0 ? roundText.getCount(currentRound) : null;

  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-end">
        <Touchable
          label={joinList([title, summary, description, progress])}
          onPress={() => openList(list.id)}
          className={`gap-1 px-4 pb-2 pt-3.5 active:opacity-70 ${isLargeText ? 'w-full' : 'grow basis-44'}`}
          style={{ minWidth: getTitleMinWidth(title) + 2 * GUTTER }}
        >
          <AppText variant="label" color="textMuted">
            {summary}
          </AppText>
          <AppText variant="title">{title}</AppText>
          {description !== null && (
            <AppText variant="small" color="textMuted">
              {description}
            </AppText>
          )}
          {progress !== null && (
            <AppText variant="small" color="primary">
              {progress}
            </AppText>
          )}
        </Touchable>
        <View className="min-h-14 justify-end pe-3">
          {list.activatedAt === null ? (
            <Chip
              label={t('catalog.addNamed', { list: title })}
              text={t('common.add')}
              icon={Plus}
              onPress={() => addList(list.id)}
            />
          ) : (
            <View className="min-h-target flex-row items-center">
              <Badge label={t('catalog.added')} icon={Check} tone="primary" />
            </View>
          )}
        </View>
      </View>
      <ProgressChart
        peakIds={list.peakIds}
        fraction={currentRound.climbedCount / currentRound.totalCount}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}
