import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { DisplayHeading } from '@/components/ui/DisplayHeading';
import { MenuRow } from '@/components/ui/MenuRow';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { openPaywall } from '@/hooks/access';
import { useEntitlement } from '@/hooks/entitlement';

import { BenefitSection } from './BenefitList';
import { RestoreRow } from './RestoreRow';
import { SubscriptionNotice } from './SubscriptionNotice';
import { findSubscriptionProblem, isSubscribed } from './subscriptionStatus';
import { useManageSubscription } from './useManageSubscription';
import { useSubscriptionText } from './useSubscriptionText';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const { name, detail } = useSubscriptionText();
  const manageSubscription = useManageSubscription();
  const problem = findSubscriptionProblem(entitlement);
  const isFreeTier = !entitlement.pro && !entitlement.hasLapsed && !entitlement.isSuspended;

  return (
    <Screen header={<NavigationBar title={t('subscription.title')} />}>
      <ScreenScroll>
        <Card contourPatternIndex={0} className="gap-4 p-4">
          <View className="gap-1">
            <View className="flex-row">
              <Badge
                label={isFreeTier ? t('paywall.currentPlan') : t('paywall.name')}
                tone={entitlement.pro ? 'accent' : 'neutral'}
              />
            </View>
            <DisplayHeading>{name}</DisplayHeading>
            <AppText color="textMuted">{detail}</AppText>
          </View>
          {!entitlement.pro && !problem && (
            <Button label={t('common.seePro')} onPress={() => openPaywall()} />
          )}
        </Card>
        {problem && <SubscriptionNotice problem={problem} />}
        <RowCard>
          {(isSubscribed(entitlement) || entitlement.isSuspended) && (
            <MenuRow
              icon={ArrowLeftRight}
              label={t('subscription.changePlan')}
              onPress={() => openPaywall()}
            />
          )}
          {isSubscribed(entitlement) && !problem && (
            <MenuRow
              icon={ExternalLink}
              label={t('subscription.manage')}
              hasChevron={false}
              onPress={manageSubscription}
            />
          )}
          <RestoreRow />
        </RowCard>
        <BenefitSection />
      </ScreenScroll>
    </Screen>
  );
}
