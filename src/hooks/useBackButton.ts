import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen has focus, Android's back button calls `listener`, if any, and does not navigate. */
export function useBackButton(listener: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!listener || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    }, [listener]),
  );
}
