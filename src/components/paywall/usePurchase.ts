import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/ui/haptics';
import type { ProProduct } from '@/domain/entitlement';
import { useWaitUntilOwned } from '@/hooks/billing';
import { useRuntime } from '@/hooks/runtime';
import type { PurchaseOutcome } from '@/services/billing/entitlementController';
import { showSnackbar } from '@/store/snackbarStore';

export type Purchase = ReturnType<typeof usePurchase>;

/** Opens the payment sheet. A success is confirmed even when it arrives after the Paywall closed. */
export function usePurchase() {
  const { t } = useTranslation();
  const { entitlementController } = useRuntime();
  const waitUntilOwned = useWaitUntilOwned();
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [result, setResult] = useState<PurchaseOutcome | null>(null);

  function confirmPurchase() {
    playSuccessHaptic();
    showSnackbar({ message: t('paywall.purchased') });
  }

  async function purchaseProduct(product: ProProduct) {
    setResult(null);
    setIsPurchasing(true);
    const purchaseResult = await entitlementController.purchaseProduct(product);
    setIsPurchasing(false);
    setResult(purchaseResult);
    if (purchaseResult.outcome === 'purchased') confirmPurchase();
    if (purchaseResult.outcome === 'pending') void waitUntilOwned(product).then(confirmPurchase);
  }

  return { purchaseProduct, isPurchasing, result, clearResult: () => setResult(null) };
}
