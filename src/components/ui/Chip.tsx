import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/device';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringTouchable } from './SpringTouchable';
import type { TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'label' | 'role' | 'isSelected' | 'onPress'> {
  /** The visible text, when it is shorter than `label`. */
  text?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** A pill 38 points high inside a 44-point touch target. A selected chip shows a tick. */
export function Chip({ label, text = label, icon, trailingIcon, ...touchableProps }: ChipProps) {
  const { isSelected } = touchableProps;
  const color = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = isSelected ? Check : icon;
  const iconSize = useIsLargeText() ? 22 : 16;
  const stateClasses = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <SpringTouchable label={label} className="py-[3px]" {...touchableProps}>
      <View
        className={`min-h-chip min-w-target flex-row items-center justify-center gap-1 rounded-[19px] border px-2.5 py-1 ${stateClasses}`}
      >
        {leadingIcon && <Icon icon={leadingIcon} color={color} size={iconSize} />}
        <AppText variant="control" color={color} className="shrink px-px">
          {text}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
      </View>
    </SpringTouchable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap items-center gap-x-1.5">{children}</View>;
}
