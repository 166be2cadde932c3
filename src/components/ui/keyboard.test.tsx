import { renderApp } from '@/testing/renderApp';

import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PALETTES } from '@/theme/colors';
import { GUTTER } from '@/theme/sizes';

const KEYBOARD_HEIGHT = 300;

jest
  .requireMock('react-native-keyboard-controller')
  .useKeyboardState.mockImplementation((select: (state: object) => unknown) =>
    select({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );

test('the last search result can scroll above the keyboard', async () => {
  await renderApp({ url: '/search' });

  const { contentContainerStyle } = screen.UNSAFE_getByType(FlashList).props;
  expect(contentContainerStyle.paddingBottom).toBe(KEYBOARD_HEIGHT + GUTTER);
});

test('the highlight behind selected text is translucent on Android', async () => {
  await renderApp({ url: '/search' });

  const { primary } = PALETTES.light;
  const expectedColor = Platform.OS === 'android' ? `${primary}4D` : primary;
  expect(screen.getByDisplayValue('')).toHaveProp('selectionColor', expectedColor);
});
