import { pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

test('describes each of the four connections', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Privacy');
  for (const name of ['Your cloud', 'Purchases', 'Online map', 'Place search']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('says that deleted notes stay in the cloud', async () => {
  await renderApp({ url: '/settings/privacy' });
  expect(screen.getByText(/including deleted days and notes, stay there/)).toBeOnTheScreen();
});

test('opens the published policy', async () => {
  const { services } = await renderApp({ url: '/settings/privacy' });
  await pressControl('Full privacy policy');
  expect(services.systemLinks.openedUrls).toEqual([services.systemLinks.privacyUrl]);
});

test('has no policy link in a build without a privacyUrl', async () => {
  await renderApp({
    url: '/settings/privacy',
    prepareServices: ({ systemLinks }) => Object.assign(systemLinks, { privacyUrl: null }),
  });
  expect(screen.queryByRole('link')).toBeNull();
});
