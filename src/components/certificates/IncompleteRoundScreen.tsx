import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';

import { RoundCard } from '@/components/lists/RoundCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import type { PeakList } from '@/domain/lists/peakList';
import type { Round } from '@/domain/rounds/rounds';
import { useAccess } from '@/hooks/access';

/** For a link to an unfinished round, and for a round that a sync reopens while it is shown. */
export function IncompleteRoundScreen({ list, round }: { list: PeakList; round: Round }) {
  const { t } = useTranslation();
  const isReadOnly = !useAccess().isAllowed({ type: 'writeToList', listId: list.id });
  const showList = () =>
    router.dismissTo({ pathname: '/lists/[listId]', params: { listId: list.id } });
  return (
    <Screen header={<NavigationBar title={t('certificates.view')} />}>
      <ScreenScroll>
        <RoundCard list={list} round={round} isReadOnly={isReadOnly} />
        <Banner icon={Award} message={t('certificates.incomplete')}>
          <Button label={t('certificates.openList')} variant="secondary" onPress={showList} />
        </Banner>
      </ScreenScroll>
    </Screen>
  );
}
