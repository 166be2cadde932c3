import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useLists } from '@/hooks/lists';
import { openList, useOpenLogDay } from '@/hooks/navigation';
import { usePeaksById } from '@/hooks/peaks';
import { useFormatter } from '@/hooks/runtime';

import { PeakAscents } from './PeakAscents';
import { PeakHero } from './PeakHero';
import { WorldwideNames } from './WorldwideNames';

export function PeakScreen() {
  const { t } = useTranslation();
  const { getListTitle } = useFormatter();
  const { peakId } = useLocalSearchParams<{ peakId: string }>();
  const peak = usePeaksById().get(peakId);
  const lists = useLists().filter((list) => list.peakIds.includes(peakId));
  const openLogDay = useOpenLogDay();
  if (!peak) return <NotFoundScreen />;

  const openMap = () => router.dismissTo({ pathname: '/map', params: { peakId } });
  return (
    <Screen
      header={
        <NavigationBar
          actions={<IconButton label={t('peak.showOnMap')} icon={MapIcon} onPress={openMap} />}
        />
      }
      footer={
        <Button label={t('peak.logDayHere')} icon={Plus} onPress={() => openLogDay([peakId])} />
      }
    >
      <ScreenScroll>
        <PeakHero peak={peak} />
        {lists.length > 0 && (
          <ChipGroup>
            {lists.map((list) => (
              <Chip
                key={list.id}
                label={getListTitle(list)}
                icon={ListChecks}
                onPress={() => openList(list.id)}
              />
            ))}
          </ChipGroup>
        )}
        <PeakAscents peakId={peakId} />
        <WorldwideNames peak={peak} />
        <Banner icon={Info} tone="neutral" message={t('peak.disclaimer')} />
      </ScreenScroll>
    </Screen>
  );
}
