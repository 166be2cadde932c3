import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/device';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { className: 'bg-surfaceMuted', color: 'textMuted' },
  primary: { className: 'bg-primarySubtle', color: 'primary' },
  accent: { className: 'bg-accentSubtle', color: 'accent' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
}

/** A status that cannot be pressed. In a column, wrap it in a row so that it keeps its width. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { className, color } = TONES[tone];
  const iconSize = useIsLargeText() ? 20 : 13;
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-card px-2.5 py-1 ${className}`}>
      {icon && <Icon icon={icon} color={color} size={iconSize} strokeWidth={2.3} />}
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
