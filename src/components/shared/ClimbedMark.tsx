import Check from 'lucide-react-native/icons/check';
import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

const MARKS = {
  climbed: {
    icon: Check,
    color: 'onPrimary',
    strokeWidth: 2.6,
    className: 'border-primary bg-primary',
  },
  unclimbed: {
    icon: Mountain,
    color: 'outline',
    strokeWidth: 1.6,
    className: 'border-dashed border-outline',
  },
  selected: { icon: Plus, color: 'background', strokeWidth: 2.6, className: 'border-text bg-text' },
} as const;

/** Decorative: the row that holds it names the state. `selected` is a peak that is about to be added. */
export const ClimbedMark = memo(function ClimbedMark({ state }: { state: keyof typeof MARKS }) {
  const { className, ...iconProps } = MARKS[state];
  return (
    <View className={`h-8 w-8 items-center justify-center rounded-full border ${className}`}>
      <Icon size={16} {...iconProps} />
    </View>
  );
});
