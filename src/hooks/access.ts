import { router } from 'expo-router';

import { readLists } from '@/db/listRepository';
import {
  assertAccess,
  findMissingFeature,
  type GatedAction,
  type ProFeature,
} from '@/domain/access';
import { usePaywallStore } from '@/store/paywallStore';

import { useIsPro } from './entitlement';
import { useLists } from './lists';
import { useRuntime } from './runtime';

/** Opens the Paywall for `feature`. `interruptedAction` runs once the user has Pro. */
export function openPaywall(feature?: ProFeature, interruptedAction?: () => void): void {
  usePaywallStore.setState({ interruptedAction: interruptedAction ?? null });
  router.navigate({ pathname: '/paywall', params: feature ? { feature } : {} });
}

/** The access rules as the interface applies them. */
export function useAccess() {
  const { entitlementController } = useRuntime();
  const isPro = useIsPro();
  const lists = useLists();
  return {
    isAllowed: (action: GatedAction) => findMissingFeature(action, { isPro, lists }) === null,
    /** Runs `operation` now if `action` is allowed, else after a purchase on the Paywall. */
    runWithAccess(action: GatedAction, operation: () => void): void {
      // An interrupted action can call this from a render that preceded the purchase.
      const { pro } = entitlementController.getEntitlement();
      const missingFeature = findMissingFeature(action, { isPro: pro, lists });
      if (missingFeature) openPaywall(missingFeature, operation);
      else operation();
    },
  };
}

/** The access rules as mutations apply them: on stored state, rejecting with `ProRequiredError`. */
export function useAssertAccess() {
  const { logStore, entitlementController } = useRuntime();
  return async (action: GatedAction): Promise<void> => {
    const lists = await readLists(logStore.database);
    assertAccess(action, { isPro: entitlementController.getEntitlement().pro, lists });
  };
}
