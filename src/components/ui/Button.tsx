import type { LucideIcon } from 'lucide-react-native';

import { useIsLargeText } from '@/hooks/device';
import type { ColorToken } from '@/theme/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { SpringTouchable } from './SpringTouchable';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { className: 'border-outline bg-surface', color: 'text' },
  dashed: { className: 'border-dashed border-outline', color: 'text' },
  plain: { className: 'border-transparent', color: 'textMuted' },
  link: { className: 'border-transparent', color: 'primary' },
  danger: { className: 'border-danger bg-dangerSubtle', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const DISABLED_VARIANT = {
  className: 'border-transparent bg-surfaceMuted',
  color: 'textMuted',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Spoken after the label, for example the reason that the button is disabled. */
  hint?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  hint,
  isBusy = false,
}: ButtonProps) {
  const { className, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const iconSize = useIsLargeText() ? 28 : 20;
  return (
    <SpringTouchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      accessibilityHint={hint}
      aria-busy={isBusy}
      className={`min-h-button flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 ${className}`}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} size={iconSize} />
      )}
      <AppText variant="heading" color={color} align="center" className="shrink">
        {label}
      </AppText>
    </SpringTouchable>
  );
}
