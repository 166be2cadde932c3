import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/runtime';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface MenuRowProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  description?: string;
  /** The current value of the setting. */
  value?: string;
  /** Drawn in place of `value`, which still completes the accessible name. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row in a RowCard that opens a screen or performs an action. */
export function MenuRow({
  label,
  onPress,
  icon,
  description,
  value,
  accessory,
  hasChevron = true,
  isDestructive = false,
  isDisabled = false,
}: MenuRowProps) {
  const { joinList } = useFormatter();
  return (
    <Touchable
      label={joinList([label, description, value])}
      onPress={onPress}
      disabled={isDisabled}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surfaceMuted"
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText color={isDestructive ? 'danger' : 'text'} className="shrink">
            {label}
          </AppText>
          {accessory ??
            (value !== undefined && (
              <AppText variant="small" color="textMuted" className="shrink">
                {value}
              </AppText>
            ))}
        </View>
        {description !== undefined && (
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" size={18} isDirectional />}
    </Touchable>
  );
}
