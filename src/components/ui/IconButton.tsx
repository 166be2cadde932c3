import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { SpringTouchable } from './SpringTouchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  /** A plain button has no disc behind it, for use inside rows and fields. */
  variant?: 'disc' | 'plain';
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'disc',
  isDirectional,
  isDisabled = false,
}: IconButtonProps) {
  const variantClasses = variant === 'disc' ? 'border border-border bg-surface' : '';
  const enabledColor = variant === 'disc' ? 'text' : 'textMuted';
  return (
    <SpringTouchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-target w-target items-center justify-center rounded-full ${variantClasses}`}
    >
      <Icon
        icon={icon}
        color={isDisabled ? 'contour' : enabledColor}
        isDirectional={isDirectional}
      />
    </SpringTouchable>
  );
}
