import {
  advanceTime,
  applyChange,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { INITIAL_RETRY_DELAY_MS } from '@/domain/sync/retryDelay';
import { openTestDevice, putRawBatch } from '@/sync/testing/testDevice';
import { buildDayRecord } from '@/testing/recordBuilders';

import {
  type FakeCloud,
  type FakeCloudStorage,
  type FakeConsentMode,
  SLOW_CLOUD_DELAY_MS,
} from '../../../dev/syncstore.fake';
import { APP_SETTINGS_URL } from '../../../dev/systemLinks.fake';

const CONNECT_LABEL = 'Connect Google Drive';

const openSyncScreen = (options: RenderAppOptions = {}) =>
  renderApp({ url: '/settings/sync', records: [buildDayRecord()], ...options });

function expectStatus(title: string): void {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

describe('status', () => {
  test('shows when the log was last synced', async () => {
    await openSyncScreen();
    expectStatus('Up to date');
    expect(screen.getByText(/^2 Aug 2026, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('counts the changes that wait for the next run', async () => {
    const { runtime } = await openSyncScreen();
    await applyChange(() =>
      runtime.logStore.commitLocalChanges([buildDayRecord(), buildDayRecord()]),
    );
    expectStatus('Waiting to sync');
    expect(screen.getByText('2')).toBeOnTheScreen();
  });

  test('uploads a waiting change on "Sync now"', async () => {
    const { runtime } = await openSyncScreen();
    await applyChange(() => runtime.logStore.commitLocalChanges([buildDayRecord()]));
    await pressControl('Sync now');
    expectStatus('Up to date');
  });

  test('shows a slow run as syncing', async () => {
    await openSyncScreen({ cloudOptions: { mode: 'slow' } });
    expectStatus('Syncing…');
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeBusy();
  });

  test('shows the progress of a restore', async () => {
    const storage: FakeCloudStorage = new Map();
    await openSyncScreen({ cloudOptions: { storage } });
    await openSyncScreen({ records: [], cloudOptions: { storage, mode: 'slow' } });
    await advanceTime(2 * SLOW_CLOUD_DELAY_MS);
    expectStatus('Restoring your log');
    expect(screen.getByRole('progressbar', { name: 'Downloading your log, 0%' })).toBeOnTheScreen();
  });

  test('disables "Sync now" while offline', async () => {
    await openSyncScreen({
      prepareServices: ({ networkMonitor }) => networkMonitor.setOnline(false),
    });
    expectStatus('Offline');
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
  });

  test('shows a failure until the retry succeeds', async () => {
    const { services } = await openSyncScreen({ cloudOptions: { mode: 'failing' } });
    expectStatus('Couldn’t sync');
    services.cloud.setMode('available');
    await advanceTime(INITIAL_RETRY_DELAY_MS);
    expectStatus('Up to date');
  });

  test('announces a new status to the screen reader', async () => {
    const { services } = await openSyncScreen();
    await applyChange(() => services.networkMonitor.setOnline(false));
    expect(services.accessibilityMonitor.announcedMessages.at(-1)).toBe('Offline');
  });

  test('asks for an update when records come from a newer version', async () => {
    const storage: FakeCloudStorage = new Map();
    await putRawBatch(await openTestDevice(storage), '{"formatVersion":2}');
    await openSyncScreen({ cloudOptions: { storage } });
    expect(screen.getByText('Update Cairnbook')).toBeOnTheScreen();
  });

  test('says that iPhones and Android phones do not sync with each other', async () => {
    await openSyncScreen();
    expect(screen.getByText(/^iPhones and Android phones don’t sync/)).toBeOnTheScreen();
  });
});

describe('full cloud', () => {
  test.each([
    ['icloud', 'iCloud is full'],
    ['googleDrive', 'Google Drive is full'],
  ] as const)('names %s and counts the waiting changes', async (providerName, expectedTitle) => {
    await openSyncScreen({ cloudOptions: { providerName, mode: 'full' } });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(/1 change will sync when there is room/)).toBeOnTheScreen();
  });

  test('mentions photos when every record was uploaded', async () => {
    const photoPath = 'photos/summit.jpg';
    const { services } = await openSyncScreen({ records: [buildDayRecord({ photoPath })] });
    await services.photoStore.writePhoto(photoPath, Uint8Array.of(1));
    services.cloud.setMode('full');
    await pressControl('Sync now');
    expect(screen.getByText(/Some photos will follow/)).toBeOnTheScreen();
  });
});

test('leads to the phone settings when iCloud is signed out', async () => {
  const { services } = await openSyncScreen({ cloudOptions: { mode: 'signedOut' } });
  await pressControl('Open phone settings');
  expect(services.systemLinks.openedUrls).toEqual([APP_SETTINGS_URL]);
});

describe('Google Drive', () => {
  const openInvitation = (consentMode: FakeConsentMode = 'grant') =>
    openSyncScreen({
      cloudOptions: { providerName: 'googleDrive', mode: 'signedOut' },
      prepareServices: ({ cloud }) => cloud.setConsentMode(consentMode),
    });

  test('shows an invitation and no warning before the first connection', async () => {
    await openInvitation();
    expectStatus('Keep your log safe');
    expect(screen.queryByText(/Signed out|Paused/)).toBeNull();
  });

  test('syncs after consent', async () => {
    await openInvitation();
    await pressControl(CONNECT_LABEL);
    expectStatus('Up to date');
  });

  test('shows no error after a cancelled prompt', async () => {
    await openInvitation('cancel');
    await pressControl(CONNECT_LABEL);
    expect(screen.getByRole('button', { name: CONNECT_LABEL })).toBeEnabled();
    expect(screen.queryByText(/Couldn’t connect/)).toBeNull();
  });

  test('shows an error after a failed prompt', async () => {
    await openInvitation('fail');
    await pressControl(CONNECT_LABEL);
    expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
  });

  test('shows an error when Drive is unreachable after consent', async () => {
    const { services } = await openInvitation();
    services.cloud.setMode('offline');
    await pressControl(CONNECT_LABEL);
    expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
  });

  test('offers to connect again after the grant is revoked', async () => {
    const { services } = await openSyncScreen({ cloudOptions: { providerName: 'googleDrive' } });
    services.cloud.setMode('signedOut');
    await pressControl('Sync now');
    expect(screen.getByText('Signed out of Google Drive')).toBeOnTheScreen();
    await pressControl(CONNECT_LABEL);
    expectStatus('Up to date');
  });
});

describe.each([
  ['Your cloud account has changed', (cloud: FakeCloud) => cloud.switchAccount('account-2')],
  ['Your cloud copy is missing', (cloud: FakeCloud) => cloud.eraseCloud()],
])('%s', (expectedTitle, changeCloud) => {
  async function openUploadConfirmation() {
    const { services } = await openSyncScreen();
    changeCloud(services.cloud);
    await pressControl('Sync now');
    await pressControl('Upload my log');
    return services.cloudProvider.blobStore;
  }

  test('uploads nothing when the confirmation is cancelled', async () => {
    const blobStore = await openUploadConfirmation();
    await pressControl('Cancel');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(await blobStore.listBlobs()).toEqual([]);
  });

  test('uploads the log after confirmation', async () => {
    const blobStore = await openUploadConfirmation();
    await pressControl('Upload');
    expectStatus('Up to date');
    expect(await blobStore.listBlobs()).toHaveLength(1);
  });
});

describe('Settings', () => {
  test('opens Sync from a row that shows the status', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('Sync, Up to date');
    expectStatus('Up to date');
  });

  test.each([
    ['signedOut', 'Signed out of iCloud'],
    ['full', 'iCloud is full'],
  ] as const)('shows a banner when the cloud is %s', async (mode, expectedTitle) => {
    await openSyncScreen({ url: '/settings', cloudOptions: { mode } });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sync, Paused' })).toBeOnTheScreen();
  });

  test('connects Google Drive with one button', async () => {
    await renderApp({
      url: '/settings',
      cloudOptions: { providerName: 'googleDrive', mode: 'signedOut' },
    });
    await pressControl(CONNECT_LABEL);
    expect(screen.getByRole('button', { name: 'Sync, Up to date' })).toBeOnTheScreen();
  });
});
