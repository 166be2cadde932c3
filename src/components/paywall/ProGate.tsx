import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import type { ProFeature } from '@/domain/access';
import { openPaywall, useAccess } from '@/hooks/access';

import { BenefitSection } from './BenefitList';

/** Guards a Pro route, which a link or a file can open without passing the Paywall. */
export function ProGate({ feature, children }: PropsWithChildren<{ feature: ProFeature }>) {
  const { t } = useTranslation();
  const { isAllowed } = useAccess();
  if (isAllowed({ type: 'useFeature', feature })) return children;
  return (
    <Screen header={<NavigationBar />}>
      <ScreenScroll>
        <EmptyView
          icon={Lock}
          title={t(`paywall.headline.${feature}`)}
          message={t('paywall.locked')}
        >
          <Button label={t('common.seePro')} onPress={() => openPaywall(feature)} />
        </EmptyView>
        <BenefitSection feature={feature} />
      </ScreenScroll>
    </Screen>
  );
}
