import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Runtime } from '@/hooks/runtime';
import { AppRoot } from '@/runtime/AppRoot';
import { routeContext } from '@/runtime/routeContext';

import { createDevEnvironment, type DevEnvironment } from './createDevEnvironment';
import { createDevControls, type DevControls } from './panel/devControls';
import { DevPanel } from './panel/DevPanel';

const MIN_SIDE_BY_SIDE_WIDTH = 760;

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: '#202327' },
  sideBySideRoot: { flexDirection: 'row', justifyContent: 'center', gap: 24, padding: 16 },
  app: { flex: 1 },
  phoneFrame: { width: 390, maxHeight: 844, borderRadius: 20, overflow: 'hidden' },
  sidePanel: { width: 310 },
  bottomPanel: { paddingBottom: initialWindowMetrics?.insets.bottom },
});

/** The app with fakes handed in, and the dev panel in its own space next to it. */
export function DevApp() {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [controls, setControls] = useState<DevControls>({});
  const isPanelShown = !globalThis.isDevPanelHidden;
  const isBesideApp = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH && isPanelShown;

  useEffect(() => {
    void createDevEnvironment().then(setEnvironment);
  }, []);

  const connectControls = useCallback(
    (runtime: Runtime) => {
      if (!environment) return;
      const devControls = createDevControls(environment, runtime);
      setControls(devControls);
      globalThis.cairnbookDev = {
        controls: devControls,
        fakes: environment.fakes,
        runtime,
        router,
      };
    },
    [environment],
  );

  if (!environment) return null;
  return (
    <View style={[styles.root, isBesideApp && styles.sideBySideRoot]}>
      <View role="main" style={isBesideApp ? styles.phoneFrame : styles.app}>
        <AppRoot
          services={environment.services}
          routeContext={routeContext}
          onRuntimeOpened={connectControls}
        />
      </View>
      {isPanelShown && (
        <View style={isBesideApp ? styles.sidePanel : styles.bottomPanel}>
          <DevPanel controls={controls} isBesideApp={isBesideApp} />
        </View>
      )}
    </View>
  );
}
