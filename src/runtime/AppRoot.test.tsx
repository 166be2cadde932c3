import {
  advanceTime,
  applyChange,
  enterText,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
  type TestServices,
} from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { findRecordValue } from '@/db/recordRepository';
import { PROFILE_ID } from '@/domain/records/logRecord';
import { BEN_NEVIS_ID } from '@/testing/builders';
import { buildActivationRecords } from '@/testing/recordBuilders';

const openOnboarding = () => renderApp({ settings: { hasCompletedOnboarding: false } });

describe('first launch', () => {
  test('leads to Lists, and does not return to onboarding after a restart', async () => {
    const { services } = await openOnboarding();
    await pressControl('Skip');
    await launchApp(services);
    expect(screen.getByRole('heading', { name: 'Choose your first list' })).toBeOnTheScreen();
  });

  test('stores the name for certificates', async () => {
    const { runtime } = await openOnboarding();
    await enterText('Name on certificates', ' Holder Name ');
    await pressControl('Choose my lists');
    const profile = await findRecordValue(runtime.logStore.database, 'profile', PROFILE_ID);
    expect(profile?.holderName).toBe('Holder Name');
  });

  test('overrides the device language', async () => {
    await openOnboarding();
    await pressControl('English');
    await enterText('Search languages', 'french');
    await pressControl('Français, French');
    expect(screen.getByRole('button', { name: 'Choisir mes listes' })).toBeOnTheScreen();
  });

  test('stores a right-to-left language before it changes the layout direction', async () => {
    const { services } = await openOnboarding();
    const storedSettings: (string | null)[] = [];
    services.layoutDirection.applyDirection = async () =>
      void storedSettings.push(await services.storage.getItem('settings'));
    await pressControl('English');
    await enterText('Search languages', 'hebrew');
    await pressControl(/Hebrew/);
    expect(storedSettings).toEqual([expect.stringContaining('"language":"he"')]);
  });
});

describe('failures', () => {
  test('asks for an update when the database is from a newer version', async () => {
    const raiseVersion = async (services: TestServices) =>
      (await services.openSqlConnection()).executeScript('PRAGMA user_version = 999');
    await renderApp({ prepareServices: raiseVersion });
    expect(screen.getByRole('heading', { name: 'Update Cairnbook' })).toBeOnTheScreen();
  });

  test('opens the log on a retry after a failed open', async () => {
    await renderApp({
      prepareServices: (services) =>
        jest
          .spyOn(services, 'openSqlConnection')
          .mockRejectedValueOnce(new Error('disk I/O error')),
    });
    expect(screen.getByRole('heading', { name: 'Your log didn’t open' })).toBeOnTheScreen();
    await pressControl('Try again');
    expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
  });

  test('shows the recovery screen instead of outdated lists when a refresh fails', async () => {
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { logStore } = (await renderApp()).runtime;
    const selectRows = jest
      .spyOn(logStore.database, 'selectRows')
      .mockRejectedValue(new Error('disk I/O error'));
    await applyChange(() => logStore.commitLocalChanges(buildActivationRecords('munros')));
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

    selectRows.mockRestore();
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: /^Munros, Round 1/ })).toBeOnTheScreen();
    errorLog.mockRestore();
  });

  test('recovers from a render error', async () => {
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { runtime } = await renderApp();
    jest
      .spyOn(runtime.logStore.database, 'selectRows')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await navigateTo(`/peaks/${BEN_NEVIS_ID}`);
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

    await pressControl('Try again');
    expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
    errorLog.mockRestore();
  });
});

test('advances today at midnight while the app stays open', async () => {
  const { services } = await renderApp({ url: '/log-day' });
  await applyChange(() => services.clock.setNow(new Date(2026, 7, 3, 0, 1).getTime()));
  await advanceTime(10_000);
  expect(screen.getByRole('button', { name: 'Date, Sunday, 2 August 2026' })).toBeOnTheScreen();
});
