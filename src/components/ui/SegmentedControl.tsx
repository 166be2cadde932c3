import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/device';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  // Long labels wrap inside their segments. Large text needs a row for each segment instead.
  const wrapClass = useIsLargeText() ? 'flex-wrap' : '';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control bg-surfaceMuted ${wrapClass}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateClasses = isSelected ? 'border-outline bg-surface' : 'border-transparent';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-target max-w-full shrink grow p-[3px] active:opacity-70"
          >
            <View className={`grow justify-center rounded-[9px] border px-1.5 ${stateClasses}`}>
              <AppText variant="control" color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
