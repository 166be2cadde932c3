import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { countClimbedPins } from '@/domain/map/pins';
import type { MapPins } from '@/hooks/map/useMapPins';
import { useFormatter } from '@/hooks/runtime';

import { PassThroughView } from './PassThroughView';

/** The list chips, and under them the map or list switch, the round control and `children`. */
export function MapFilterBar({ mapPins, children }: PropsWithChildren<{ mapPins: MapPins }>) {
  const { t } = useTranslation();
  const { getListTitle, formatNumber, joinList } = useFormatter();
  const { activeLists, list, period, pins, isListShown, selectList, selectPeriod, setIsListShown } =
    mapPins;
  const progressText = t('map.progress', {
    climbed: formatNumber(countClimbedPins(pins)),
    total: formatNumber(pins.length),
  });

  return (
    <PassThroughView className="gap-0.5 py-2">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('map.filter')}
        showsHorizontalScrollIndicator={false}
        className="max-w-full grow-0 self-start"
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          role="radio"
          label={t('map.allLists')}
          isSelected={list === null}
          onPress={() => selectList(null)}
        />
        {activeLists.map((activeList) => (
          <Chip
            key={activeList.id}
            role="radio"
            label={getListTitle(activeList)}
            isSelected={activeList.id === list?.id}
            onPress={() => selectList(activeList.id)}
          />
        ))}
      </ScrollView>
      <PassThroughView className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5 px-4">
        {isListShown ? (
          <Chip icon={MapIcon} label={t('map.showMap')} onPress={() => setIsListShown(false)} />
        ) : (
          <Chip
            icon={List}
            text={progressText}
            label={joinList([progressText, t('map.showList')])}
            onPress={() => setIsListShown(true)}
          />
        )}
        {mapPins.hasLaterRound && (
          <SegmentedControl
            label={t('map.period.label')}
            value={period}
            onChange={selectPeriod}
            options={[
              { value: 'currentRound', label: t('map.period.currentRound') },
              { value: 'allTime', label: t('map.period.allTime') },
            ]}
          />
        )}
        {children}
      </PassThroughView>
    </PassThroughView>
  );
}
