import {
  advanceTime,
  applyChange,
  enterText,
  navigateTo,
  pressControl,
  renderApp,
} from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FOCUS_DELAY_MS } from './Overlay';

async function openLanguagePicker() {
  const app = await renderApp({ url: '/settings' });
  await pressControl(/^Language/);
  return app;
}

test('a link to another screen shows that screen instead of the open overlay', async () => {
  await openLanguagePicker();
  await navigateTo('/add-list');

  expect(screen.queryByLabelText('Search languages')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('an overlay returns with its text when its screen does', async () => {
  await openLanguagePicker();
  await enterText('Search languages', 'welsh');
  await navigateTo('/add-list');
  await applyChange(() => router.back());

  expect(screen.getByLabelText('Search languages')).toHaveDisplayValue('welsh');
});

test('a full-screen overlay takes screen reader focus', async () => {
  const { services } = await openLanguagePicker();
  await advanceTime(FOCUS_DELAY_MS);

  expect(services.accessibilityMonitor.focusedViews).toHaveLength(1);
});
