import fc from 'fast-check';

import type { Peak } from '../catalog/types';
import { panCamera, type Viewport } from './camera';
import { placeLabels } from './labels';
import { layOutMarkers } from './markers';
import { groupPinsByRegion } from './pinRegions';
import type { Pin } from './pins';
import { doBoundsIntersect } from './projection';
import {
  ALL_LIST_PINS,
  buildPin,
  createRangeArbitrary,
  createViewport,
  fitViewport,
  PHONE_INSETS,
  selectBuiltInPins,
  viewportArbitrary,
} from './testing/mapFixtures';

const LABEL_OPTIONS = {
  getName: (peak: Peak) => peak.defaultName,
  fontScale: 1,
  insets: PHONE_INSETS,
};

function labelPins(pins: Pin[], viewport: Viewport = fitViewport(pins), fontScale = 1) {
  const markers = layOutMarkers(groupPinsByRegion(pins), viewport, null);
  return placeLabels(markers, viewport, { ...LABEL_OPTIONS, fontScale });
}

describe('placeLabels', () => {
  it('never overlaps two names, at any text size', () => {
    fc.assert(
      fc.property(viewportArbitrary, createRangeArbitrary(1, 2), (viewport, fontScale) => {
        const boxes = labelPins(ALL_LIST_PINS, viewport, fontScale).map((label) => label.box);
        return boxes.every((a, index) =>
          boxes.slice(index + 1).every((b) => !doBoundsIntersect(a, b)),
        );
      }),
    );
  });

  it('names only the higher of two peaks whose pins coincide', () => {
    const pins = [
      buildPin({ defaultName: 'Higher' }),
      buildPin({ defaultName: 'Lower', heightM: 900 }),
    ];
    expect(labelPins(pins)).toMatchObject([{ text: 'Higher', side: 'right' }]);
  });

  it('names the selected pin before a higher peak', () => {
    const selectedPin = buildPin({ id: 'lower', defaultName: 'Lower', lon: -5, heightM: 900 });
    const pins = [buildPin({ id: 'higher', defaultName: 'Higher', lon: -4 }), selectedPin];
    const viewport = fitViewport(pins);
    const markers = layOutMarkers(groupPinsByRegion(pins), viewport, selectedPin);
    const labels = placeLabels(markers, viewport, LABEL_OPTIONS);
    expect(labels.map((label) => label.text)).toEqual(['Lower', 'Higher']);
  });

  it('turns a name inward at the edge of the screen', () => {
    const pins = [buildPin({ lon: -5 }), buildPin({ lon: -4, heightM: 900 })];
    expect(labelPins(pins).map((label) => label.side)).toEqual(['right', 'left']);
  });

  it('places no name under the controls', () => {
    const pin = buildPin();
    const camera = panCamera({ x: pin.x, y: pin.y, zoom: 10 }, 0, 370);
    expect(labelPins([pin], createViewport(camera))).toEqual([]);
  });

  it('names some of the Wainwrights on a tablet', () => {
    const pins = selectBuiltInPins(['wainwrights']);
    const viewport = { ...fitViewport(pins), width: 820, height: 1100 };
    expect(labelPins(pins, viewport)).not.toEqual([]);
  });

  it('shows no names while all the Munros are on the screen of a phone', () => {
    expect(labelPins(selectBuiltInPins(['munros']))).toEqual([]);
  });
});
