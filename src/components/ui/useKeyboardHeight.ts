import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height of the keyboard, including the bottom inset, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
