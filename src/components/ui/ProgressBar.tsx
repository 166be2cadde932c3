import { View } from 'react-native';

/** `label` names the progress and its value. `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      className="h-2.5 flex-row overflow-hidden rounded-full border border-outline bg-surface"
    >
      <View className="rounded-full bg-primary" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
