import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { layOutMarkers } from '@/domain/map/markers';
import { groupPinsByRegion } from '@/domain/map/pinRegions';
import { ALL_LIST_PINS, buildPin, fitViewport, PHONE_SIZE } from '@/domain/map/testing/mapFixtures';

import { convertCameraToRegion } from './mapRegion';
import { getMarkerImage } from './markerImages';
import { NativeTileMap } from './NativeTileMap';
import type { TileMapProps } from './tileMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MockMapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: MockMapView, Marker: View };
});

const pins = [buildPin({}, '2025-06-14')];
const viewport = fitViewport(pins);

function renderTileMap() {
  const props: TileMapProps = {
    size: PHONE_SIZE,
    camera: viewport.camera,
    cameraMove: null,
    markers: layOutMarkers(groupPinsByRegion(pins), viewport, null),
    colorScheme: 'light',
    getMarkerLabel: () => 'Announcement',
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onMapPress: jest.fn(),
    onTilesLoad: jest.fn(),
  };
  render(<NativeTileMap {...props} />);
  return props;
}

const getMap = () => screen.getByTestId('native-map');

describe('NativeTileMap', () => {
  it('offers no directions and uses no location', () => {
    renderTileMap();
    expect(getMap().props).toMatchObject({ toolbarEnabled: false, showsUserLocation: false });
  });

  it('puts the announcement in the title of the marker', () => {
    renderTileMap();
    expect(screen.getByLabelText('Announcement')).toHaveProp('title', 'Announcement');
  });

  it('takes a ready map as loaded only on iOS', () => {
    const { onTilesLoad } = renderTileMap();
    fireEvent(getMap(), 'mapReady');
    expect(onTilesLoad).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('applies a move that was requested before the map was ready', () => {
    const props = renderTileMap();
    const camera = { x: 0.5, y: 0.3, zoom: 6 };
    screen.rerender(<NativeTileMap {...props} cameraMove={{ camera, isAnimated: false }} />);
    fireEvent(getMap(), 'mapReady');
    expect(mockAnimateToRegion.mock.calls).toEqual([
      [convertCameraToRegion(camera, PHONE_SIZE), 0],
    ]);
  });

  it('does not report a press on a marker as a press on the map', () => {
    const { onMapPress } = renderTileMap();
    const coordinate = { latitude: 56, longitude: -4 };
    fireEvent.press(getMap(), { nativeEvent: { action: 'marker-press', coordinate } });
    expect(onMapPress).not.toHaveBeenCalled();
  });

  it('has an image for every marker of the world map', () => {
    const markers = layOutMarkers(
      groupPinsByRegion(ALL_LIST_PINS),
      fitViewport(ALL_LIST_PINS),
      null,
    );
    expect(markers.map(getMarkerImage)).not.toContain(undefined);
  });
});
