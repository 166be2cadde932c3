import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import type { SubscriptionProblem } from './subscriptionStatus';
import { useManageSubscription } from './useManageSubscription';

export function SubscriptionNotice({ problem }: { problem: SubscriptionProblem }) {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  const message = t(`subscription.notice.${problem}.message`);
  useAnnouncement(message);
  return (
    <Banner icon={CircleAlert} title={t(`subscription.notice.${problem}.title`)} message={message}>
      <Button label={t('subscription.manage')} variant="secondary" onPress={manageSubscription} />
    </Banner>
  );
}
