import { pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3', scheme: 'cairnbook' } },
}));

test('shows the version of the app', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('About');
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test('says that the interface is model-translated', async () => {
  await renderApp({ url: '/settings/about' });
  expect(screen.getByText(/made by an AI model/)).toBeOnTheScreen();
});

test('keeps the required credit lines untranslated', async () => {
  await renderApp({ url: '/settings/about', settings: { language: 'fr' } });
  expect(screen.getByText(/^Contains Ordnance Survey data © Crown copyright/)).toBeOnTheScreen();
  expect(screen.getAllByText('© OpenStreetMap contributors')).toHaveLength(2);
});

test('opens the source of a credit', async () => {
  const { services } = await renderApp({ url: '/settings/about' });
  await pressControl(/^GeoNames/);
  expect(services.systemLinks.openedUrls).toEqual(['https://www.geonames.org']);
});

test('shows the address of a link that fails to open', async () => {
  const { services } = await renderApp({ url: '/settings/about' });
  jest.spyOn(services.systemLinks, 'openUrl').mockRejectedValue(new Error('no URL handler'));
  await pressControl('Terms of use');
  expect(screen.getByText('Couldn’t open https://example.com/terms')).toBeOnTheScreen();
});
