import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  accent: { className: 'bg-accentSubtle', color: 'accent' },
  primary: { className: 'bg-primarySubtle', color: 'primary' },
  danger: { className: 'bg-dangerSubtle', color: 'danger' },
  neutral: { className: 'bg-surfaceMuted', color: 'textMuted' },
} as const;

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message?: string;
  tone?: keyof typeof TONES;
}

/** A notice within a screen. `children` are its buttons. */
export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: PropsWithChildren<BannerProps>) {
  const { className, color } = TONES[tone];
  return (
    <View className={`gap-3 rounded-card border border-border p-3.5 ${className}`}>
      <View className="flex-row gap-3">
        <Icon icon={icon} color={color} />
        <View accessible className="flex-1 gap-0.5">
          {title !== undefined && <AppText variant="heading">{title}</AppText>}
          {message !== undefined && <AppText variant="small">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}
