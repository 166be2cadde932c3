import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/runtime';
import { showSnackbar } from '@/store/snackbarStore';

/** Restores purchases and reports the outcome. It has no timeout, as the store can ask to sign in. */
export function useRestore() {
  const { t } = useTranslation();
  const { entitlementController } = useRuntime();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    const result = await entitlementController.restorePurchases();
    setIsRestoring(false);
    if (result.outcome === 'failed') {
      showSnackbar({ message: t(`paywall.errors.${result.code}`) });
    } else if (result.outcome !== 'cancelled') {
      showSnackbar({ message: t(`subscription.${result.outcome}`) });
    }
  }

  return { restorePurchases, isRestoring };
}
