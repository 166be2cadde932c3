import { navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { buildActivationRecords } from '@/testing/recordBuilders';

const spyOnAnimation = (name: 'withSpring' | 'withTiming') =>
  jest.spyOn(jest.requireMock('react-native-reanimated'), name).mockClear();

describe.each([
  { isReduceMotionEnabled: true, isAnimated: false },
  { isReduceMotionEnabled: false, isAnimated: true },
])('isReduceMotionEnabled $isReduceMotionEnabled', ({ isReduceMotionEnabled, isAnimated }) => {
  const openApp = (url: string) =>
    renderApp({
      url,
      records: buildActivationRecords('munros'),
      prepareServices: ({ accessibilityMonitor }) =>
        accessibilityMonitor.setSettings({ isReduceMotionEnabled }),
    });

  test('decides whether a pressed button springs', async () => {
    await openApp('/');
    const withSpring = spyOnAnimation('withSpring');
    fireEvent(screen.getByRole('button', { name: 'Add list' }), 'pressIn');

    expect(withSpring.mock.calls.length > 0).toBe(isAnimated);
  });

  test('decides whether the skyline fills gradually', async () => {
    const withTiming = spyOnAnimation('withTiming');
    await openApp('/');

    expect(withTiming.mock.calls.length > 0).toBe(isAnimated);
  });

  test('decides whether a sheet slides in', async () => {
    await openApp('/lists/munros');
    await pressControl('List options');

    expect(screen.UNSAFE_getByType(BottomSheet).props.animateOnMount).toBe(isAnimated);
  });

  test('decides whether a screen slides in', async () => {
    await openApp('/');
    await navigateTo('/log-day');

    const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
    expect(topScreen?.props.stackAnimation).toBe(isAnimated ? 'slide_from_bottom' : 'none');
  });

  test('decides whether a spinner turns', async () => {
    const { services } = await openApp('/');
    services.billing.setMode('slow');
    await navigateTo('/paywall');

    expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length > 0).toBe(isAnimated);
  });
});
