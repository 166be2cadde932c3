import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import type { Pin } from '@/domain/map/pins';
import { useBackButton } from '@/hooks/map/useBackButton';
import { useMapKind } from '@/hooks/map/useMapKind';
import { useMapPins } from '@/hooks/map/useMapPins';
import { useMapViewControls } from '@/hooks/map/useMapViewControls';

import { MapAttribution } from './MapAttribution';
import { MapControls } from './MapControls';
import { MapEmptyView } from './MapEmptyView';
import { MapFilterBar } from './MapFilterBar';
import { MapNotice } from './MapNotice';
import { MapSurface } from './MapSurface';
import { PassThroughView } from './PassThroughView';
import { PinList } from './PinList';
import { SelectedPeakCard } from './SelectedPeakCard';

export function MapScreen() {
  const safeArea = useSafeAreaInsets();
  const mapPins = useMapPins();
  const mapKind = useMapKind();
  const { pins, selectedPin, selectPeak, isListShown, setIsListShown } = mapPins;
  const viewControls = useMapViewControls(mapPins);

  const dismissTopView = useCallback(
    () => (isListShown ? setIsListShown(false) : selectPeak(null)),
    [isListShown, setIsListShown, selectPeak],
  );
  useBackButton(isListShown || selectedPin !== null ? dismissTopView : null);

  function showPinOnMap(pin: Pin) {
    setIsListShown(false);
    selectPeak(pin.peak.id);
    viewControls.focusPin(pin);
  }

  if (isListShown && pins.length > 0) {
    return (
      <Screen header={<MapFilterBar mapPins={mapPins} />}>
        <PinList resetKey={mapPins.list?.id} pins={pins} onPinPress={showPinOnMap} />
      </Screen>
    );
  }

  const horizontalInset = Math.max(safeArea.left, safeArea.right);
  return (
    <View className="flex-1 bg-mapWater" onLayout={viewControls.onLayout}>
      <PassThroughView
        className="z-10"
        style={{ paddingTop: safeArea.top, paddingHorizontal: horizontalInset }}
      >
        {pins.length > 0 && (
          <MapFilterBar mapPins={mapPins}>
            <MapNotice mapKind={mapKind} />
          </MapFilterBar>
        )}
      </PassThroughView>
      <MapSurface mapKind={mapKind} mapPins={mapPins} viewControls={viewControls} />
      <PassThroughView
        className="flex-1 justify-end"
        style={{ paddingHorizontal: horizontalInset }}
      >
        {pins.length === 0 ? <MapEmptyView /> : <MapControls viewControls={viewControls} />}
        {selectedPin && (
          <PassThroughView className="w-full max-w-[480px] self-end">
            <SelectedPeakCard
              pin={selectedPin}
              isRoundFiltered={mapPins.hasLaterRound && mapPins.period === 'currentRound'}
              onClose={() => selectPeak(null)}
            />
          </PassThroughView>
        )}
        <MapAttribution mapKind={mapKind.kind} />
      </PassThroughView>
    </View>
  );
}
