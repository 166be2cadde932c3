import { createFakeClock } from '../../../../dev/clock.fake';
import { createFakeNetworkMonitor } from '../../../../dev/networkMonitor.fake';
import type { PlayPurchase } from '../../../../modules/billing';
import { createPlayAdapter } from '../play/playAdapter';
import { createAdaptedBilling } from '../storeAdapter';
import { createStoreKitAdapter } from '../storeKit/storeKitAdapter';
import { createFakePlayModule } from './fakePlayModule';
import { createFakeStoreKitModule, NOW } from './fakeStoreKitModule';

/** Runs background work that waits on no timer. Requires Jest's fake timers. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export function setUpStoreKit() {
  const fake = createFakeStoreKitModule();
  const networkMonitor = createFakeNetworkMonitor();
  const adapter = createStoreKitAdapter(fake.storeKit, createFakeClock(NOW));
  return { ...fake, networkMonitor, billing: createAdaptedBilling(adapter, networkMonitor) };
}

export function setUpPlay(
  purchases: PlayPurchase[] = [],
  licenseKey: string | null = 'license-key',
) {
  const fake = createFakePlayModule(purchases);
  const networkMonitor = createFakeNetworkMonitor();
  const openUrl = jest.fn().mockResolvedValue(undefined);
  const adapter = createPlayAdapter(fake.play, {
    clock: createFakeClock(NOW),
    packageName: 'app.cairnbook',
    licenseKey,
    openUrl,
  });
  return {
    ...fake,
    networkMonitor,
    openUrl,
    billing: createAdaptedBilling(adapter, networkMonitor),
  };
}
