import { advanceTime, applyChange, enterText, pressControl, renderApp } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { buildActivationRecords } from '@/testing/recordBuilders';

import type { FakeCloudStorage } from '../../dev/syncstore.fake';
import { COMMIT_SYNC_DELAY_MS } from './syncController';

let storage: FakeCloudStorage;

beforeEach(() => {
  storage = new Map();
});

const renderSettings = () =>
  renderApp({ url: '/settings', isPro: true, cloudOptions: { storage } });

async function listBlobNamesAfterSync(): Promise<string[]> {
  await advanceTime(COMMIT_SYNC_DELAY_MS);
  return [...storage.values()].flatMap((blobs) => [...blobs.keys()]);
}

test('uploads the holder name', async () => {
  await renderSettings();
  await pressControl(/^Name on certificates/);
  await applyChange(() => fireEvent.changeText(screen.getByDisplayValue(''), 'Holder Name'));
  await pressControl('Save');
  expect(await listBlobNamesAfterSync()).toHaveLength(1);
});

test('does not upload the entitlement', async () => {
  await renderSettings();
  expect(await listBlobNamesAfterSync()).toEqual([]);
});

test('does not upload the units', async () => {
  await renderSettings();
  await pressControl('Feet');
  expect(await listBlobNamesAfterSync()).toEqual([]);
});

test('does not upload the language', async () => {
  await renderSettings();
  await pressControl('Language, English');
  await enterText('Search languages', 'french');
  await pressControl(/^Français/);
  expect(await listBlobNamesAfterSync()).toEqual([]);
});

test('does not upload the widget choice', async () => {
  const records = buildActivationRecords('munros');
  await renderApp({ url: '/settings/widget', isPro: true, records, cloudOptions: { storage } });
  const expectedBlobNames = await listBlobNamesAfterSync();
  await pressControl('Munros');
  expect(await listBlobNamesAfterSync()).toEqual(expectedBlobNames);
});
