import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Peak } from '@/domain/catalog/types';
import { useIsLargeText } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';
import type { ColorToken } from '@/theme/colors';

interface PeakSummaryProps {
  peak: Peak;
  detail?: string | null;
  detailColor?: ColorToken;
}

/** The text of a peak's row: name, one line of detail and height. It fills the rest of the row. */
export const PeakSummary = memo(function PeakSummary({
  peak,
  detail,
  detailColor = 'textMuted',
}: PeakSummaryProps) {
  const { getName, formatHeight } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <View className={`flex-1 ${isLargeText ? '' : 'flex-row items-center gap-3'}`}>
      <View className={isLargeText ? '' : 'flex-1'}>
        <AppText variant="heading">{getName(peak)}</AppText>
        {detail ? (
          <AppText variant="small" color={detailColor}>
            {detail}
          </AppText>
        ) : null}
      </View>
      <AppText variant="data" color="textMuted">
        {formatHeight(peak.heightM)}
      </AppText>
    </View>
  );
});
