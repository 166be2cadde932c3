import fc from 'fast-check';

import { toScreenPoint, type Viewport } from './camera';
import {
  CLUSTER_DIAMETER,
  findNearestMarker,
  isOnScreen,
  layOutMarkers,
  type Marker,
  MAX_PIN_COUNT,
  MAX_TAP_DISTANCE,
} from './markers';
import { groupPinsByRegion } from './pinRegions';
import type { Pin } from './pins';
import {
  ALL_LIST_PINS,
  buildPin,
  createViewport,
  fitViewport,
  LIST_IDS,
  selectBuiltInPins,
  viewportArbitrary,
} from './testing/mapFixtures';

const ALL_REGIONS = groupPinsByRegion(ALL_LIST_PINS);

function layOutPins(pins: Pin[], viewport: Viewport = fitViewport(pins)): Marker[] {
  return layOutMarkers(groupPinsByRegion(pins), viewport, null);
}

function listMarkerPins(marker: Marker): Pin[] {
  return marker.kind === 'pin' ? [marker.pin] : marker.cluster.pins;
}

describe('layOutMarkers', () => {
  it.each(LIST_IDS)('gives every peak its own pin when fitted to %s', (listId) => {
    const pins = selectBuiltInPins([listId]);
    expect(layOutPins(pins).filter((marker) => marker.kind === 'pin')).toHaveLength(pins.length);
  });

  it('shows each region as one badge on the world map', () => {
    const markers = layOutPins(selectBuiltInPins(['colorado-14ers', 'munros', 'hyakumeizan']));
    const pinCounts = markers.map((marker) => listMarkerPins(marker).length);
    expect(pinCounts.sort((a, b) => a - b)).toEqual([58, 100, 282]);
  });

  it('separates peaks 200 m apart once zoomed in', () => {
    const pins = [0, 0.002, 0.004].map((offset) => buildPin({ lat: 56 + offset }));
    expect(layOutPins(pins)).toHaveLength(3);
  });

  it('represents every on-screen pin exactly once', () => {
    fc.assert(
      fc.property(viewportArbitrary, (viewport) => {
        const markerPins = layOutMarkers(ALL_REGIONS, viewport, null).flatMap(listMarkerPins);
        const distinctPins = new Set(markerPins);
        const missingPins = ALL_LIST_PINS.filter(
          (pin) => isOnScreen(toScreenPoint(pin, viewport), viewport) && !distinctPins.has(pin),
        );
        expect([missingPins.length, markerPins.length]).toEqual([0, distinctPins.size]);
      }),
    );
  });

  it('never returns more than MAX_PIN_COUNT markers for the built-in lists', () => {
    fc.assert(
      fc.property(
        viewportArbitrary,
        (viewport) => layOutMarkers(ALL_REGIONS, viewport, null).length <= MAX_PIN_COUNT,
      ),
    );
  });

  it('keeps badges apart', () => {
    fc.assert(
      fc.property(viewportArbitrary, (viewport) => {
        const badges = layOutMarkers(ALL_REGIONS, viewport, null).filter(
          ({ kind }) => kind === 'cluster',
        );
        return badges.every((a, index) =>
          badges
            .slice(index + 1)
            .every((b) => Math.hypot(a.x - b.x, a.y - b.y) >= CLUSTER_DIAMETER),
        );
      }),
    );
  });

  it('omits a pin far outside the viewport', () => {
    const nearPin = buildPin();
    expect(layOutPins([nearPin, buildPin({ lat: 46 })], fitViewport([nearPin]))).toHaveLength(1);
  });

  it('draws climbed pins above unclimbed ones', () => {
    const [climbedPin, unclimbedPin] = [buildPin({}, '2024-06-15'), buildPin()];
    expect(layOutPins([climbedPin, unclimbedPin]).flatMap(listMarkerPins)).toEqual([
      unclimbedPin,
      climbedPin,
    ]);
  });

  it('keeps the selected pin out of its badge and on top', () => {
    const [selectedPin = null] = ALL_LIST_PINS;
    const markers = layOutMarkers(ALL_REGIONS, fitViewport(ALL_LIST_PINS), selectedPin);
    expect(markers.at(-1)).toMatchObject({ pin: selectedPin, size: 'selected' });
  });

  it.each([
    [5, 'small'],
    [8, 'medium'],
    [12, 'large'],
  ])('at zoom %d draws %s pins', (zoom, size) => {
    const pin = buildPin();
    expect(layOutPins([pin], createViewport({ x: pin.x, y: pin.y, zoom }))).toMatchObject([
      { size },
    ]);
  });
});

describe('findNearestMarker', () => {
  const buildMarker = (x: number): Marker => ({
    kind: 'pin',
    key: String(x),
    x,
    y: 0,
    pin: buildPin(),
    size: 'small',
  });

  it('selects the nearer of two overlapping pins', () => {
    expect(findNearestMarker([buildMarker(10), buildMarker(14)], { x: 11, y: 0 })?.key).toBe('10');
  });

  it('selects nothing beyond MAX_TAP_DISTANCE', () => {
    expect(findNearestMarker([buildMarker(0)], { x: MAX_TAP_DISTANCE + 1, y: 0 })).toBeNull();
  });

  it('prefers a badge to a pin that it covers', () => {
    const cluster = { x: 0, y: 0, pins: [] };
    const badge: Marker = { kind: 'cluster', key: 'badge', x: 0, y: 0, cluster, climbedCount: 0 };
    expect(findNearestMarker([buildMarker(10), badge], { x: 10, y: 0 })).toBe(badge);
  });
});
