import type { router } from 'expo-router';

import type { Runtime } from '@/hooks/runtime';

import type { FakeServices } from '../createFakeServices';
import type { DevControls } from './devControls';

/** What the e2e tests and screenshot scenes can reach inside the browser preview. */
export interface AutomationBridge {
  controls: DevControls;
  fakes: FakeServices;
  runtime: Runtime;
  router: typeof router;
}

/** The part that exists before the log opens, and so on the failure screens too. */
export interface BrowserBridge {
  accessibilityMonitor: FakeServices['accessibilityMonitor'];
  waitUntilIdle(quietDurationMs: number): Promise<void>;
}

declare global {
  var cairnbookBrowser: BrowserBridge;
  var cairnbookDev: AutomationBridge;
  /** Set before the page loads, to give the app the whole viewport. */
  var isDevPanelHidden: boolean | undefined;
}
