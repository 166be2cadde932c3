import { applyChange, navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { BEN_NEVIS_ID } from '@/testing/builders';
import { buildActivationRecords, buildDayRecord } from '@/testing/recordBuilders';

/** Opens `href` above Ben Nevis, and blocks the database until `releaseDatabase` is called. */
async function openWithBusyDatabase(href: string) {
  const { runtime } = await renderApp({
    url: `/peaks/${BEN_NEVIS_ID}`,
    records: [...buildActivationRecords('munros'), buildDayRecord({ id: 'stored-day' })],
  });
  await navigateTo(href);
  let endTransaction = () => {};
  void runtime.logStore.database.runTransaction(
    () => new Promise<void>((resolve) => (endTransaction = resolve)),
  );
  return { releaseDatabase: () => applyChange(() => endTransaction()) };
}

test.each([
  ['saving a day', `/log-day?peakIds=${BEN_NEVIS_ID}`, ['Save day', 'Close']],
  ['deleting a day', '/log-day?dayId=stored-day', ['Delete day', 'Close']],
  ['deactivating a list', '/lists/munros', ['List options', /^Deactivate list/, 'Back']],
])('%s does not go back again after the user has left', async (_, href, controlNames) => {
  const { releaseDatabase } = await openWithBusyDatabase(href);
  for (const controlName of controlNames) await pressControl(controlName);
  await releaseDatabase();
  expect(screen.getByRole('heading', { name: 'Ben Nevis' })).toBeOnTheScreen();
});
