import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { LogDayButton } from '@/components/shared/LogDayButton';
import { TabHeader } from '@/components/shared/TabHeader';
import { RestoreBanner } from '@/components/sync/RestoreBanner';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import type { PeakList } from '@/domain/lists/peakList';
import { useAccess } from '@/hooks/access';
import { useActiveLists, useListProgress } from '@/hooks/lists';
import { openList } from '@/hooks/navigation';
import { FLOATING_BUTTON_CLEARANCE } from '@/theme/sizes';

import { RoundCard } from './RoundCard';

interface ActiveListCardProps {
  list: PeakList;
  isReadOnly: boolean;
}

const ActiveListCard = memo(function ActiveListCard({ list, isReadOnly }: ActiveListCardProps) {
  const { currentRound } = useListProgress(list);
  return (
    <RoundCard
      list={list}
      round={currentRound}
      isReadOnly={isReadOnly}
      onPress={() => openList(list.id)}
    />
  );
});

export function ListsScreen() {
  const { t } = useTranslation();
  const activeLists = useActiveLists();
  const { isAllowed } = useAccess();
  const openCatalog = () => router.navigate('/add-list');
  return (
    <Screen
      header={
        <TabHeader title={t('tabs.lists')}>
          <IconButton
            label={t('peakSearch.title')}
            icon={Search}
            onPress={() => router.navigate('/search')}
          />
          <IconButton
            label={t('certificates.title')}
            icon={Award}
            onPress={() => router.navigate('/certificates')}
          />
        </TabHeader>
      }
    >
      <ScreenScroll bottomPadding={FLOATING_BUTTON_CLEARANCE}>
        <RestoreBanner />
        {activeLists.map((list) => (
          <ActiveListCard
            key={list.id}
            list={list}
            isReadOnly={!isAllowed({ type: 'writeToList', listId: list.id })}
          />
        ))}
        {activeLists.length > 0 ? (
          <Button label={t('lists.add')} icon={ListPlus} variant="dashed" onPress={openCatalog} />
        ) : (
          <EmptyView
            icon={ListChecks}
            title={t('lists.empty.title')}
            message={t('lists.empty.message')}
          >
            <Button label={t('lists.add')} icon={ListPlus} onPress={openCatalog} />
          </EmptyView>
        )}
      </ScreenScroll>
      <LogDayButton />
    </Screen>
  );
}
