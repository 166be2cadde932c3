import { renderApp } from '@/testing/renderApp';

import { hideAsync } from 'expo-splash-screen';

jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));

beforeEach(() => jest.mocked(hideAsync).mockClear());

test('the splash screen hides for the first route', async () => {
  await renderApp();
  expect(hideAsync).toHaveBeenCalled();
});

test('the splash screen hides when the log fails to open', async () => {
  await renderApp({
    prepareServices: (services) =>
      jest.spyOn(services, 'openSqlConnection').mockRejectedValue(new Error('disk I/O error')),
  });
  expect(hideAsync).toHaveBeenCalled();
});
