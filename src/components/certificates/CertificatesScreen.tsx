import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { openPaywall } from '@/hooks/access';
import { useCompletedRounds } from '@/hooks/certificates';
import { useIsPro } from '@/hooks/entitlement';

import { CertificateCard } from './CertificateCard';

export function CertificatesScreen() {
  const { t } = useTranslation();
  const completedRounds = useCompletedRounds();
  const isPro = useIsPro();
  return (
    <Screen header={<NavigationBar title={t('certificates.title')} />}>
      <ScreenScroll>
        {completedRounds.length === 0 && (
          <EmptyView
            icon={Award}
            title={t('certificates.empty.title')}
            message={t('certificates.empty.message')}
          >
            <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
          </EmptyView>
        )}
        {completedRounds.map((completedRound) => (
          <CertificateCard key={completedRound.certificateId} completedRound={completedRound} />
        ))}
        {!isPro && (
          <Banner icon={Lock} message={t('certificates.locked')}>
            <Button
              label={t('common.seePro')}
              variant="secondary"
              onPress={() => openPaywall('certificates')}
            />
          </Banner>
        )}
      </ScreenScroll>
    </Screen>
  );
}
