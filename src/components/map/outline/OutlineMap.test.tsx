import {
  advanceTime,
  applyChange,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '@/testing/renderApp';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as labelsModule from '@/domain/map/labels';
import { buildActivationRecords, MOUNT_MARCY_ID } from '@/testing/recordBuilders';

import { getPin, getPinCenter } from '../testing/mapQueries';

const MARCY = /^Mount Marcy/;
const ALGONQUIN = /^Algonquin Peak/;
const FRAME_COUNT = 60;

function renderMap(options: RenderAppOptions = {}) {
  return renderApp({ url: '/map', records: buildActivationRecords('adirondack-46'), ...options });
}

/** Sends the events of one drag separately, since fireGestureHandler always ends its gesture. */
function startDrag() {
  const { handlerTag } = getByGestureTestId('map-pan');
  let translationX = 0;
  const emitEvent = (eventName: string, fields: object) =>
    act(async () => {
      const position = { translationX, translationY: 0, velocityX: 0, velocityY: 0 };
      DeviceEventEmitter.emit(eventName, { handlerTag, ...position, ...fields });
    });
  return {
    async dragEast(frameCount: number) {
      await emitEvent('onGestureHandlerStateChange', {
        state: State.ACTIVE,
        oldState: State.BEGAN,
      });
      for (translationX = 1; translationX <= frameCount; translationX++) {
        await emitEvent('onGestureHandlerEvent', { state: State.ACTIVE });
      }
    },
    async liftFinger() {
      await emitEvent('onGestureHandlerStateChange', { state: State.END, oldState: State.ACTIVE });
      await advanceTime();
    },
  };
}

const tapMap = (point: { x: number; y: number }) =>
  applyChange(() =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, ...point }]),
  );

const measurePinSpacing = () => getPinCenter(MARCY).x - getPinCenter(ALGONQUIN).x;

afterEach(() => jest.restoreAllMocks());

describe('dragging', () => {
  it('does not render during the drag, and renders once at its end', async () => {
    await renderMap();
    // Every render of the outline map places its names.
    const placeLabels = jest.spyOn(labelsModule, 'placeLabels');
    const drag = startDrag();
    await drag.dragEast(FRAME_COUNT);
    expect(placeLabels).toHaveBeenCalledTimes(0);
    await drag.liftFinger();
    expect(placeLabels).toHaveBeenCalledTimes(1);
  });

  it('moves the pins with the finger', async () => {
    await renderMap();
    const expectedX = getPinCenter(MARCY).x + FRAME_COUNT;
    const drag = startDrag();
    await drag.dragEast(FRAME_COUNT);
    await drag.liftFinger();
    expect(getPinCenter(MARCY).x).toBeCloseTo(expectedX);
  });
});

describe('pinching', () => {
  it('magnifies the map', async () => {
    await renderMap();
    const expectedSpacing = measurePinSpacing() * 1.5;
    const { x: focalX, y: focalY } = getPinCenter(MARCY);
    const events = [1, 1, 1.5].map((scale) => ({ scale, focalX, focalY }));
    await applyChange(() => fireGestureHandler(getByGestureTestId('map-pinch'), events));
    expect(measurePinSpacing()).toBeCloseTo(expectedSpacing);
  });
});

describe('tapping', () => {
  it('selects the nearest pin', async () => {
    await renderMap();
    const { x, y } = getPinCenter(/^Whiteface Mountain/);
    await tapMap({ x: x - 20, y: y + 10 });
    expect(screen.getByRole('heading', { name: /Whiteface Mountain/ })).toBeOnTheScreen();
  });

  it('gives a small pin a target of 44 points', async () => {
    await renderMap();
    expect(getPin(MARCY)).toHaveStyle({ width: 44, height: 44 });
  });

  it('closes the card away from every pin', async () => {
    await renderMap({ url: `/map?peakId=${MOUNT_MARCY_ID}` });
    await tapMap({ x: 1, y: 1 });
    expect(screen.queryByRole('button', { name: 'View peak' })).toBeNull();
  });
});

describe('the buttons', () => {
  it.each([
    ['Zoom in', 2],
    ['Zoom out', 0.5],
  ])('"%s" scales the map by %d', async (buttonName, expectedRatio) => {
    await renderMap();
    const initialSpacing = measurePinSpacing();
    await pressControl(buttonName);
    expect(measurePinSpacing() / initialSpacing).toBeCloseTo(expectedRatio);
  });

  it('"Move east" moves the pins to the left', async () => {
    await renderMap();
    const initialX = getPinCenter(MARCY).x;
    await pressControl('Move the map');
    await pressControl('Move east');
    expect(getPinCenter(MARCY).x).toBeLessThan(initialX);
  });

  it('"Show all peaks" restores the first view', async () => {
    await renderMap();
    const expectedCenter = getPinCenter(MARCY);
    await pressControl('Zoom in');
    await pressControl('Show all peaks');
    expect(getPinCenter(MARCY)).toEqual(expectedCenter);
  });

  it('move without animation under reduced motion', async () => {
    await renderMap({
      prepareServices: ({ accessibilityMonitor }) =>
        accessibilityMonitor.setSettings({ isReduceMotionEnabled: true }),
    });
    const withTiming = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withTiming');
    await pressControl('Zoom in');
    expect(withTiming).not.toHaveBeenCalled();
  });
});

describe('the frame', () => {
  it('shows the scale in miles when heights are in feet', async () => {
    await renderMap({ settings: { units: 'ft' } });
    expect(screen.getByLabelText(/^Scale: \d+ mi$/)).toBeOnTheScreen();
  });

  it('keeps the pins below a filter bar that wraps', async () => {
    await renderMap();
    const layout = { x: 0, y: 0, width: 320, height: 600 };
    await applyChange(() =>
      fireEvent(screen.getByRole('radio', { name: 'All lists' }), 'layout', {
        nativeEvent: { layout },
      }),
    );
    expect(getPinCenter(/^Esther Mountain/).y).toBeGreaterThan(layout.height);
  });

  it('never inherits a right-to-left layout', async () => {
    await renderMap();
    expect(screen.getByTestId('outline-map')).toHaveStyle({ direction: 'ltr' });
  });
});
