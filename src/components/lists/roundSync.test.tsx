import { applyChange, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { createTombstone, createUpsert, type RecordChange } from '@/domain/records/logRecord';
import { buildRoundStart, TEST_NOW } from '@/testing/builders';
import { buildActivationRecords } from '@/testing/recordBuilders';

const buildStartRecord = (id: string, number: number) =>
  createUpsert(
    'roundStart',
    buildRoundStart({ id, listId: 'munros', number, startedOn: `202${number}-01-01` }),
  );

async function openListMenu(roundStarts: RecordChange[]) {
  const { runtime } = await renderApp({
    url: '/lists/munros',
    records: [...buildActivationRecords('munros'), ...roundStarts],
  });
  await pressControl('List options');
  return {
    pullRecord: (record: RecordChange) =>
      applyChange(() =>
        runtime.logStore.commitPulledRecords(
          [{ ...record, updatedAt: TEST_NOW + 1 }],
          async () => {},
        ),
      ),
  };
}

test('closes the confirmation when another phone starts the same round', async () => {
  const { pullRecord } = await openListMenu([]);
  await pressControl('Start new round');
  await pullRecord(buildStartRecord('second', 2));
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('closes the confirmation when another phone removes the same round', async () => {
  const { pullRecord } = await openListMenu([
    buildStartRecord('second', 2),
    buildStartRecord('third', 3),
  ]);
  await pressControl('Remove round 3');
  await pullRecord(createTombstone('roundStart', 'third'));
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
