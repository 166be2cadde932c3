import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

test('a double tap on "Choose my lists" leaves nothing beneath Lists', async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false } });
  const button = screen.getByRole('button', { name: 'Choose my lists' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  await pressControl('Back');
  expect(router.canGoBack()).toBe(false);
});
