import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { DisplayHeading } from '@/components/ui/DisplayHeading';
import { navigateBack, NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { PRO_FEATURES } from '@/domain/access';
import { useEntitlement } from '@/hooks/entitlement';

import { BenefitList } from './BenefitList';
import { PaywallBackdrop } from './PaywallBackdrop';
import { PaywallLinks } from './PaywallLinks';
import { StoreOffer } from './StoreOffer';
import { SubscriptionNotice } from './SubscriptionNotice';
import { findSubscriptionProblem } from './subscriptionStatus';
import { useCloseOnNewPlan, useInterruptedAction } from './usePaywallExit';
import { usePurchase } from './usePurchase';
import { useRestore } from './useRestore';
import { useSubscriptionText } from './useSubscriptionText';

/** Sells Pro, or another plan to a subscriber. The `feature` parameter chooses the headline. */
export function PaywallScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ feature?: string }>();
  const feature = PRO_FEATURES.find((name) => name === params.feature);
  const entitlement = useEntitlement();
  const { detail } = useSubscriptionText();
  const purchase = usePurchase();
  const { restorePurchases, isRestoring } = useRestore();
  const problem = findSubscriptionProblem(entitlement);
  const headline = entitlement.pro ? 'owned' : (feature ?? 'general');
  useCloseOnNewPlan();
  useInterruptedAction();

  return (
    <Screen
      header={
        <>
          <PaywallBackdrop />
          <NavigationBar isModal />
        </>
      }
    >
      <ScreenScroll>
        <View className="gap-1">
          <View className="flex-row">
            <Badge label={t('paywall.name')} tone="accent" />
          </View>
          <DisplayHeading>{t(`paywall.headline.${headline}`)}</DisplayHeading>
          <AppText color="textMuted">{entitlement.pro ? detail : t('paywall.freeTier')}</AppText>
        </View>
        {problem && <SubscriptionNotice problem={problem} />}
        <View className="pb-1">
          <BenefitList feature={feature} />
        </View>
        {entitlement.product === 'lifetime' ? (
          <Button label={t('common.done')} onPress={navigateBack} />
        ) : (
          <StoreOffer purchase={purchase} isRestoring={isRestoring} />
        )}
        <PaywallLinks
          isRestoring={isRestoring}
          isRestoreDisabled={purchase.isPurchasing}
          onRestore={() => void restorePurchases()}
        />
      </ScreenScroll>
    </Screen>
  );
}
