import { advanceTime, applyChange, pressControl, renderApp } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildActivationRecords } from '@/testing/recordBuilders';

import { FOCUS_DELAY_MS } from './Overlay';

async function openListMenu() {
  const { services } = await renderApp({
    url: '/lists/munros',
    records: buildActivationRecords('munros'),
    prepareServices: ({ accessibilityMonitor }) =>
      accessibilityMonitor.setSettings({ isScreenReaderEnabled: true }),
  });
  await pressControl('List options');
  await advanceTime(FOCUS_DELAY_MS);
  return { getFocusedProps: () => services.accessibilityMonitor.focusedViews.at(-1)?.props };
}

/** Android's back button, or VoiceOver's escape gesture. */
function requestBack(overlayLabel: string) {
  return applyChange(() =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent(screen.getByLabelText(overlayLabel), 'accessibilityEscape'),
  );
}

test('a sheet moves screen reader focus to its heading', async () => {
  const { getFocusedProps } = await openListMenu();
  expect(getFocusedProps()).toMatchObject({ role: 'heading' });
});

test('a sheet hides the screen beneath it from a screen reader', async () => {
  await openListMenu();
  expect(screen.queryByRole('button', { name: 'List options' })).toBeNull();
});

test('closing a sheet returns screen reader focus to the control that opened it', async () => {
  const { getFocusedProps } = await openListMenu();
  await pressControl('Close');
  await advanceTime(FOCUS_DELAY_MS);

  expect(getFocusedProps()).toMatchObject({ accessibilityLabel: 'List options' });
});

test("the system's back action closes a sheet and keeps its screen", async () => {
  await openListMenu();
  await requestBack('Munros');

  expect(screen.getByRole('button', { name: 'List options' })).toBeOnTheScreen();
});

test("the system's back action closes only the topmost of two overlays", async () => {
  await openListMenu();
  await pressControl('Start new round');
  await pressControl(/^Start date/);
  await requestBack('Start date');

  expect(screen.getByRole('button', { name: 'Start round' })).toBeOnTheScreen();
});
