import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Pin } from '@/domain/map/pins';
import { useMapKind } from '@/hooks/map/useMapKind';
import { useMapPins } from '@/hooks/map/useMapPins';
import { useMapViewControls } from '@/hooks/map/useMapViewControls';
import { useBackButton } from '@/hooks/useBackButton';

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
  const viewControls = useMapViewControls(mapPins);
  const { pins, selectedPin, selectPeak, isListShown, setIsListShown } = mapPins;

  const closeTopView = useCallback(
    () => (isListShown ? setIsListShown(false) : selectPeak(null)),
    [isListShown, setIsListShown, selectPeak],
  );
  useBackButton(isListShown || selectedPin ? closeTopView : null);

  function showPinOnMap(pin: Pin) {
    setIsListShown(false);
    selectPeak(pin.peak.id);
    viewControls.focusPin(pin);
  }

  const paddingHorizontal = Math.max(safeArea.left, safeArea.right);
  return (
    <View className="flex-1 bg-background" onLayout={viewControls.onLayout}>
      {/* The filter comes first for screen readers, and is drawn above the map. */}
      <PassThroughView
        className="z-10"
        style={{ paddingTop: safeArea.top, paddingHorizontal }}
        // Above the list the bar can wrap differently, which must not move the map.
        onLayout={(event) => {
          if (!isListShown) viewControls.onFilterBarLayout(event);
        }}
      >
        {pins.length > 0 && (
          <MapFilterBar mapPins={mapPins}>
            {!isListShown && <MapNotice mapKind={mapKind} />}
          </MapFilterBar>
        )}
      </PassThroughView>
      {isListShown ? (
        <View className="w-full max-w-content flex-1 self-center" style={{ paddingHorizontal }}>
          <PinList resetKey={mapPins.list?.id} pins={pins} onPinPress={showPinOnMap} />
        </View>
      ) : (
        <>
          <MapSurface mapKind={mapKind} mapPins={mapPins} viewControls={viewControls} />
          <PassThroughView className="flex-1 justify-end" style={{ paddingHorizontal }}>
            {pins.length === 0 ? <MapEmptyView /> : <MapControls viewControls={viewControls} />}
            {selectedPin && (
              <SelectedPeakCard
                pin={selectedPin}
                isRoundFiltered={mapPins.hasLaterRound && mapPins.period === 'currentRound'}
                onClose={() => selectPeak(null)}
              />
            )}
            <MapAttribution mapKind={mapKind.kind} />
          </PassThroughView>
        </>
      )}
    </View>
  );
}
