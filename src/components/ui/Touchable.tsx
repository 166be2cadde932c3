import { useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { useOverlayStore } from '@/store/overlayStore';

import { playSelectionHaptic } from './haptics';

export interface TouchableProps extends Omit<
  PressableProps,
  'role' | 'onPress' | 'accessibilityLabel' | 'aria-label'
> {
  /** The accessible name. For voice control it must contain the visible text. */
  label: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'tab';
  /** The state of a checkbox, radio or tab. */
  isSelected?: boolean;
  onPress(): void;
}

/** The base of every control. Use it directly for rows, which show a press with an `active:` class. */
export function Touchable({
  label,
  role = 'button',
  isSelected = false,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const ref = useRef<View>(null);
  const isCheckable = role === 'checkbox' || role === 'radio';

  function handlePress() {
    useOverlayStore.setState({ lastPressedRef: ref });
    if (isCheckable || role === 'tab') playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      ref={ref}
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
