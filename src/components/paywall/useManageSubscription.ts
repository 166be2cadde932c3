import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/runtime';
import { getBillingErrorCode } from '@/services/billing/billing';
import { showSnackbar } from '@/store/snackbarStore';

/** Returns a function that opens the store's subscription page, or says why it could not. */
export function useManageSubscription() {
  const { t } = useTranslation();
  const { entitlementController } = useRuntime();
  return () => {
    entitlementController.openSubscriptionManagement().catch((error: unknown) => {
      showSnackbar({ message: t(`paywall.errors.${getBillingErrorCode(error)}`) });
    });
  };
}
