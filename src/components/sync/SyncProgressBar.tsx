import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatter } from '@/hooks/runtime';
import { useSyncValue } from '@/hooks/sync';

/** The progress of the current run. It renders nothing until the run transfers something. */
export function SyncProgressBar() {
  const { t } = useTranslation();
  const { joinList } = useFormatter();
  const progress = useSyncValue((state) => state.progress);
  if (progress === null) return null;

  const { phase, completedCount, totalCount } = progress;
  const phaseText = t(`sync.phase.${phase}`);
  // A count of batches or records means nothing to the user, so those phases show a percentage.
  const amountText =
    phase === 'downloadingPhotos' || phase === 'uploadingPhotos'
      ? t('sync.progress.photos', { completed: completedCount, total: totalCount })
      : t('sync.progress.percent', { percent: Math.floor((100 * completedCount) / totalCount) });
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="small" className="shrink">
          {phaseText}
        </AppText>
        <AppText variant="data">{amountText}</AppText>
      </View>
      <ProgressBar
        label={joinList([phaseText, amountText])}
        fraction={completedCount / totalCount}
      />
    </View>
  );
}
