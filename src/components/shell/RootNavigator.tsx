import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { Snackbar } from '@/components/ui/Snackbar';
import { useIsReduceMotionEnabled } from '@/hooks/device';
import { useFormatter } from '@/hooks/runtime';
import { useActiveScheme, usePalette } from '@/theme/colors';

import { BackgroundTasks } from './BackgroundTasks';
import { useHideSplashScreen } from './useHideSplashScreen';

/**
 * These slide up like modals but stay cards in the one stack, because a native iOS modal would
 * cover the sheets, dialogs and snackbar that are drawn above the navigator.
 */
const MODAL_ROUTE_NAMES = ['log-day', 'photo', 'paywall', 'round-complete', 'edit-list'];

export function RootNavigator() {
  const palette = usePalette();
  const baseTheme = useActiveScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const { direction } = useFormatter();
  useHideSplashScreen();

  function selectAnimation(routeName: string) {
    if (isReduceMotionEnabled) return 'none';
    return MODAL_ROUTE_NAMES.includes(routeName) ? 'slide_from_bottom' : 'default';
  }

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
    >
      <LocaleProvider direction={direction}>
        <BackgroundTasks />
        <OverlayHost>
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              animation: selectAnimation(route.name),
              // iOS 26 swipes back from anywhere by default, which competes with panning a photo.
              fullScreenGestureEnabled: MODAL_ROUTE_NAMES.includes(route.name) ? false : undefined,
            })}
          />
          <Snackbar />
        </OverlayHost>
      </LocaleProvider>
    </ThemeProvider>
  );
}
