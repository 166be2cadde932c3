import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/hooks/entitlement';
import { useFormatter, useServices } from '@/hooks/runtime';

import { getSubscriptionStatus } from './subscriptionStatus';

/** The name of the user's plan or state, and one line about what happens next. */
export function useSubscriptionText(): { name: string; detail: string } {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { clock } = useServices();
  const entitlement = useEntitlement();
  const status = getSubscriptionStatus(entitlement, clock.getNow());
  const { product } = entitlement;
  const planName = product ? t(`paywall.plan.${product}.name`) : t('common.pro');

  switch (status.kind) {
    case 'free':
      return { name: t('subscription.name.free'), detail: t('paywall.freeTier') };
    case 'lapsed':
    case 'suspended':
      return {
        name: t(`subscription.name.${status.kind}`),
        detail: t('subscription.detail.lapsed'),
      };
    case 'lifetime':
    case 'active':
    case 'ending':
      return { name: planName, detail: t(`subscription.detail.${status.kind}`) };
    case 'renewsOn':
    case 'endsOn': {
      const date = formatCalendarDate(status.date, 'long');
      return { name: planName, detail: t(`subscription.detail.${status.kind}`, { date }) };
    }
  }
}
