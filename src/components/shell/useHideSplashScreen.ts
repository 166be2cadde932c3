import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

/**
 * For the components that draw a first screen. The providers above them render nothing until the
 * safe area and Android's initial link are known, so hiding earlier shows an empty window.
 */
export function useHideSplashScreen(): void {
  useEffect(() => void hideAsync(), []);
}
