import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/hooks/device';

export interface CountBarProps {
  name: string;
  value: string;
  detail?: string;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
}

/** A name and its figure above a decorative bar. The enclosing row has the accessible name. */
export function CountBar({ name, value, detail, fraction }: CountBarProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <View
        className={`justify-between gap-x-3 ${isLargeText ? 'flex-col' : 'flex-row items-end'}`}
      >
        <AppText variant="control" className="shrink">
          {name}
        </AppText>
        <AppText variant="data">{value}</AppText>
      </View>
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-surfaceMuted">
        {fraction > 0 && (
          <View
            className="min-w-1.5 rounded-full bg-primary"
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
}
