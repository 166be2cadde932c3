import { applyChange, renderApp } from '@/testing/renderApp';

import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { showSnackbar } from '@/store/snackbarStore';
import { PALETTES } from '@/theme/colors';
import { GAP, GUTTER } from '@/theme/sizes';

import { Snackbar } from './Snackbar';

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

test('the snackbar stays above the keyboard', async () => {
  await renderApp({ url: '/search' });
  await applyChange(() => showSnackbar({ message: 'Day saved' }));

  const [container] = screen
    .UNSAFE_getByType(Snackbar)
    .findAllByProps({ pointerEvents: 'box-none' });
  expect(container?.props.style).toEqual({ bottom: KEYBOARD_HEIGHT + GAP });
});

test('the highlight behind selected text is translucent on Android', async () => {
  await renderApp({ url: '/search' });

  const { primary } = PALETTES.light;
  const expectedColor = Platform.OS === 'android' ? `${primary}4D` : primary;
  expect(screen.getByDisplayValue('')).toHaveProp('selectionColor', expectedColor);
});
