import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/hooks/device';

export interface CountBarProps {
  name: string;
  value: string;
  detail?: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  /** Draws a track behind the bar. Without one, the bar only compares its row with the others. */
  isProgress?: boolean;
}

/** A name and its figure above a decorative bar. The enclosing row has the accessible name. */
export const CountBar = memo(function CountBar({
  name,
  value,
  detail,
  fraction,
  isProgress = false,
}: CountBarProps) {
  const isLargeText = useIsLargeText();
  const trackClasses = isProgress ? 'h-2.5 border border-outline' : 'h-2';
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <View
        className={`justify-between gap-x-3 ${isLargeText ? 'flex-col' : 'flex-row items-end'}`}
      >
        <AppText variant="control" className="shrink">
          {name}
        </AppText>
        <AppText variant="data" className="shrink-0">
          {value}
        </AppText>
      </View>
      <View className={`flex-row overflow-hidden rounded-full ${trackClasses}`}>
        {fraction > 0 && (
          <View
            className="min-w-2 rounded-full bg-primary"
            style={{ width: `${fraction * 100}%` }}
          />
        )}
      </View>
      {detail !== undefined && (
        <AppText variant="small" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
});
