import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/ui/NavigationBar';
import { useEntitlement } from '@/hooks/entitlement';
import { useRuntime } from '@/hooks/runtime';
import { takeInterruptedAction } from '@/store/paywallStore';

/**
 * Closes the Paywall when the user gains a plan, by a purchase, a restore or a store update. It
 * stays open while a subscription renews beside lifetime, so that the user is told to cancel it.
 */
export function useCloseOnNewPlan(): void {
  const { product, redundantSubscription } = useEntitlement();
  const isFocused = useIsFocused();
  const [initialProduct, setInitialProduct] = useState(product);
  // After a lapse with the Paywall open, buying the same product again is a new plan.
  if (product === null && initialProduct !== null) setInitialProduct(null);

  const hasNewPlan = product !== null && product !== initialProduct;
  const shouldClose = isFocused && hasNewPlan && redundantSubscription === null;
  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);
}

/**
 * Runs the interrupted action if the user has Pro when the Paywall unmounts, and otherwise drops it.
 * By then the route has left the stack, so the action navigates from the screen that started it.
 */
export function useInterruptedAction(): void {
  const { entitlementController } = useRuntime();
  useEffect(
    () => () => {
      const interruptedAction = takeInterruptedAction();
      if (entitlementController.getEntitlement().pro) interruptedAction?.();
    },
    [entitlementController],
  );
}
