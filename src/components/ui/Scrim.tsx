import { Pressable } from 'react-native';

/** Dims the screen behind an overlay. Assistive technology uses the overlay's own buttons instead. */
export function Scrim({ onPress }: { onPress(): void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-scrim"
    />
  );
}
