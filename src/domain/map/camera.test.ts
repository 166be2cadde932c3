import fc from 'fast-check';

import {
  calculateLayerTransform,
  fitCamera,
  isRedrawNeeded,
  MAX_FIT_ZOOM,
  MAX_ZOOM,
  panCamera,
  revealPoint,
  toScreenPoint,
  toWorldPoint,
  WORLD_CAMERA,
  zoomCamera,
} from './camera';
import {
  ALL_LIST_PINS,
  buildPin,
  createRangeArbitrary,
  createViewport,
  fitViewport,
  PHONE_INSETS,
  PHONE_SIZE,
  viewportArbitrary,
} from './testing/mapFixtures';

const { width, height } = PHONE_SIZE;
const REGIONAL_CAMERA = { x: 0.48, y: 0.3, zoom: 7 };
const screenPointArbitrary = fc.record({
  x: createRangeArbitrary(0, width),
  y: createRangeArbitrary(0, height),
});

describe('fitCamera', () => {
  it('brings every pin inside the insets', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...ALL_LIST_PINS), { minLength: 1 }), (pins) => {
        const viewport = fitViewport(pins);
        for (const { x, y } of pins.map((pin) => toScreenPoint(pin, viewport))) {
          expect(Math.round(Math.abs(x - width / 2))).toBeLessThanOrEqual(
            width / 2 - PHONE_INSETS.horizontal,
          );
          expect(Math.round(y)).toBeGreaterThanOrEqual(PHONE_INSETS.top);
          expect(Math.round(y)).toBeLessThanOrEqual(height - PHONE_INSETS.bottom);
        }
      }),
    );
  });

  it('limits the zoom for a single pin', () => {
    expect(fitViewport([buildPin()]).camera.zoom).toBe(MAX_FIT_ZOOM);
  });

  it('fits across the antimeridian when the pins lie on both sides of it', () => {
    const pins = [buildPin({ lon: 179 }), buildPin({ lon: -179 })];
    expect(fitViewport(pins).camera.zoom).toBeGreaterThan(7);
  });

  it('shows the world when there are no pins', () => {
    expect(fitCamera([], PHONE_SIZE, PHONE_INSETS)).toEqual(WORLD_CAMERA);
  });
});

describe('zoomCamera', () => {
  it('keeps the content under the focus in position', () => {
    const viewport = createViewport(REGIONAL_CAMERA);
    fc.assert(
      fc.property(screenPointArbitrary, createRangeArbitrary(-3, 20), (focus, zoomDelta) => {
        const zoomedViewport = createViewport(zoomCamera(viewport, zoomDelta, focus));
        expect(toScreenPoint(toWorldPoint(focus, viewport), zoomedViewport)).toEqual({
          x: expect.closeTo(focus.x),
          y: expect.closeTo(focus.y),
        });
      }),
    );
  });

  it('stops at MAX_ZOOM', () => {
    expect(zoomCamera(createViewport(REGIONAL_CAMERA), 99, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
  });
});

describe('panCamera', () => {
  it('stops at the top of the world', () => {
    expect(panCamera(WORLD_CAMERA, 0, 10_000).y).toBe(0);
  });
});

describe('revealPoint', () => {
  it('keeps the camera for a point that is in view', () => {
    expect(revealPoint(REGIONAL_CAMERA, createViewport(REGIONAL_CAMERA), PHONE_INSETS)).toBe(
      REGIONAL_CAMERA,
    );
  });

  it('pans a covered point to the edge of the insets', () => {
    const viewport = createViewport(REGIONAL_CAMERA);
    const point = toWorldPoint({ x: 100, y: height - 5 }, viewport);
    const camera = revealPoint(point, viewport, PHONE_INSETS);
    expect(toScreenPoint(point, createViewport(camera))).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(height - PHONE_INSETS.bottom),
    });
  });
});

describe('calculateLayerTransform', () => {
  it('moves drawn content to where a redraw would put it', () => {
    fc.assert(
      fc.property(viewportArbitrary, screenPointArbitrary, (drawn, focus) => {
        const current = createViewport(zoomCamera(drawn, 0.7, focus));
        const [{ translateX }, { translateY }, { scale }] = calculateLayerTransform(
          drawn.camera,
          current.camera,
        );
        const point = toWorldPoint({ x: width / 2 + 20, y: height / 2 - 30 }, drawn);
        expect(toScreenPoint(point, current)).toEqual({
          x: expect.closeTo(width / 2 + translateX + 20 * scale),
          y: expect.closeTo(height / 2 + translateY - 30 * scale),
        });
      }),
    );
  });
});

describe('isRedrawNeeded', () => {
  it.each([
    ['a drag within the overscan', panCamera(REGIONAL_CAMERA, 100, -200), false],
    ['a drag beyond the overscan', panCamera(REGIONAL_CAMERA, 130, 0), true],
    ['a small zoom', { ...REGIONAL_CAMERA, zoom: 7.5 }, false],
    ['zooming in by two levels', { ...REGIONAL_CAMERA, zoom: 9 }, true],
    ['zooming out past the overscan', { ...REGIONAL_CAMERA, zoom: 6 }, true],
  ])('decides on %s', (_, camera, expected) => {
    expect(isRedrawNeeded(REGIONAL_CAMERA, createViewport(camera))).toBe(expected);
  });
});
