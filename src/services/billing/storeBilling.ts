import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { Clock } from '@/domain/clock';

import { findPlayModule, findStoreKitModule } from '../../../modules/billing';
import type { NetworkMonitor } from '../networkMonitor';
import { type Billing, BillingError } from './billing';
import { createPlayAdapter } from './play/playAdapter';
import { createAdaptedBilling } from './storeAdapter';
import { createStoreKitAdapter } from './storeKit/storeKitAdapter';

const ANDROID_PACKAGE_NAME = 'app.cairnbook';

interface StoreBillingOptions {
  networkMonitor: NetworkMonitor;
  clock: Clock;
}

/** Returns the `Billing` of this phone's app store. */
export function createStoreBilling({ networkMonitor, clock }: StoreBillingOptions): Billing {
  const storeKit = findStoreKitModule();
  if (storeKit) return createAdaptedBilling(createStoreKitAdapter(storeKit, clock), networkMonitor);

  const play = findPlayModule();
  if (!play) return createUnavailableBilling();
  const adapter = createPlayAdapter(play, {
    clock,
    packageName: ANDROID_PACKAGE_NAME,
    licenseKey: readPlayLicenseKey(),
    openUrl: (url) => Linking.openURL(url),
  });
  return createAdaptedBilling(adapter, networkMonitor);
}

function readPlayLicenseKey(): string | null {
  const licenseKey: unknown = Constants.expoConfig?.extra?.playLicenseKey;
  return typeof licenseKey === 'string' && licenseKey !== '' ? licenseKey : null;
}

/** Keeps the free tier and the cached entitlement working in a build without the native module. */
function createUnavailableBilling(): Billing {
  const rejectRequest = () =>
    Promise.reject(new BillingError('notAllowed', 'the native billing module is not linked'));
  return {
    getProducts: rejectRequest,
    purchaseProduct: rejectRequest,
    restorePurchases: rejectRequest,
    getEntitlement: rejectRequest,
    openSubscriptionManagement: rejectRequest,
    subscribe: () => () => undefined,
  };
}
