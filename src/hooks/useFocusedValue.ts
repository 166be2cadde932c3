import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` as it last was while the screen had focus, so that a hidden tab does no work. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
