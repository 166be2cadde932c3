import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { useEntitlement } from '@/hooks/entitlement';

import { RestoreRow } from './RestoreRow';
import { findSubscriptionProblem } from './subscriptionStatus';
import { useSubscriptionText } from './useSubscriptionText';

/** The Pro section of Settings. */
export function SubscriptionSection() {
  const { t } = useTranslation();
  const { name } = useSubscriptionText();
  const problem = findSubscriptionProblem(useEntitlement());
  return (
    <Section title={t('paywall.name')}>
      <RowCard>
        <MenuRow
          icon={problem ? CircleAlert : Award}
          label={t('subscription.title')}
          value={name}
          description={problem ? t(`subscription.notice.${problem}.title`) : undefined}
          onPress={() => router.navigate('/settings/subscription')}
        />
        <RestoreRow />
      </RowCard>
    </Section>
  );
}
