import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const TONE_CLASSES = { primary: 'bg-primarySubtle', accent: 'bg-accentSubtle' };

interface EmptyViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** `accent` is for a failure. */
  tone?: keyof typeof TONE_CLASSES;
}

/** An empty, locked or failed state. `children` are the buttons for what to do next. */
export function EmptyView({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: PropsWithChildren<EmptyViewProps>) {
  return (
    <Card contourPatternIndex={1} className="gap-5 px-5 py-8">
      <View className="items-center gap-2">
        <View
          className={`mb-2 h-16 w-16 items-center justify-center rounded-full ${TONE_CLASSES[tone]}`}
        >
          <Icon icon={icon} color={tone} size={30} strokeWidth={1.6} />
        </View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children ? <View className="gap-2">{children}</View> : null}
    </Card>
  );
}
