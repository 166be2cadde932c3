import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import type { ProProduct } from '@/domain/entitlement';
import { useEntitlement } from '@/hooks/entitlement';
import type { StoreProduct } from '@/services/billing/billing';

import { PlanOption } from './PlanOption';
import { createPlans, findSelectedPlan, type Plan } from './plans';
import { PurchaseNotice } from './PurchaseNotice';
import { canSubscriptionRenew } from './subscriptionStatus';
import type { Purchase } from './usePurchase';

interface PlanChooserProps {
  products: readonly StoreProduct[];
  purchase: Purchase;
  isRestoring: boolean;
}

/** The plans with the store's prices, the purchase button and the terms of the selected plan. */
export function PlanChooser({ products, purchase, isRestoring }: PlanChooserProps) {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const [chosenProduct, setChosenProduct] = useState<ProProduct | null>(null);
  const plans = createPlans(products, entitlement.product);
  const selectedPlan = findSelectedPlan(plans, chosenProduct);
  const { result, isPurchasing } = purchase;
  if (!selectedPlan) return null;

  function choosePlan({ product }: Plan) {
    setChosenProduct(product);
    purchase.clearResult();
  }

  function getButtonLabel({ product, displayPrice, isCurrent }: Plan) {
    if (isPurchasing) return t('paywall.waiting');
    if (isCurrent) return t('paywall.currentPlan');
    return t(`paywall.plan.${product}.buy`, { price: displayPrice });
  }

  function getTerms({ product }: Plan) {
    if (product !== 'lifetime') return t('paywall.renewalTerms');
    return canSubscriptionRenew(entitlement)
      ? t('subscription.notice.redundant.message')
      : t('paywall.lifetimeTerms');
  }

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t('paywall.plans')} className="gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.product}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={isPurchasing}
            onSelect={() => choosePlan(plan)}
          />
        ))}
      </View>
      {result?.outcome === 'failed' && <ErrorText message={t(`paywall.errors.${result.code}`)} />}
      {result?.outcome === 'pending' || result?.outcome === 'scheduled' ? (
        <PurchaseNotice outcome={result.outcome} />
      ) : (
        <Button
          label={getButtonLabel(selectedPlan)}
          isBusy={isPurchasing}
          isDisabled={selectedPlan.isCurrent || isRestoring}
          onPress={() => void purchase.purchaseProduct(selectedPlan.product)}
        />
      )}
      <AppText variant="small" color="textMuted" align="center">
        {getTerms(selectedPlan)}
      </AppText>
    </View>
  );
}
