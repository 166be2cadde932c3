import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

/** For an unknown link, and for a list, peak or day that no longer exists. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar />}>
      <ScreenScroll>
        <EmptyView icon={Signpost} title={t('notFound.title')} message={t('notFound.message')}>
          <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyView>
      </ScreenScroll>
    </Screen>
  );
}
