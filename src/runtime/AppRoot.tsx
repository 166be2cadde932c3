import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, memo, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '@/components/shell/FailureScreen';
import { RecoveryBoundary } from '@/components/shell/RecoveryBoundary';
import { RuntimeContext, ServicesContext, SettingsStoreContext } from '@/hooks/runtime';
import type { Services } from '@/services/services';
import { ThemeScope } from '@/theme/ThemeScope';

import { LocalizationProvider } from './LocalizationProvider';
import type { OpenedRuntime } from './openRuntime';
import { useStartup } from './useStartup';

// ExpoRoot rebuilds its navigator, and so resets every screen, whenever it re-renders.
const RouterRoot = memo(ExpoRoot);

interface AppRootProps {
  services: Services;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** The first route. The default is the link that opened the app. */
  initialUrl?: string;
  onRuntimeOpened?(runtime: OpenedRuntime): void;
}

/** The root component of both entry points and of the screen tests. */
export function AppRoot({ services, routeContext, initialUrl, onRuntimeOpened }: AppRootProps) {
  const { startup, retryStartup } = useStartup(services);

  useEffect(() => {
    if (startup && 'runtime' in startup) onRuntimeOpened?.(startup.runtime);
  }, [startup, onRuntimeOpened]);

  if (!startup) return null;
  return (
    <ServicesContext value={services}>
      <SettingsStoreContext value={startup.settingsStore}>
        <LocalizationProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeScope>
                  <StatusBar style="auto" />
                  {'failure' in startup ? (
                    <FailureScreen reason={startup.failure} onRetry={retryStartup} />
                  ) : (
                    <RuntimeContext value={startup.runtime}>
                      <QueryClientProvider client={startup.runtime.queryClient}>
                        <RecoveryBoundary>
                          <RouterRoot context={routeContext} location={initialUrl} />
                        </RecoveryBoundary>
                      </QueryClientProvider>
                    </RuntimeContext>
                  )}
                </ThemeScope>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LocalizationProvider>
      </SettingsStoreContext>
    </ServicesContext>
  );
}
