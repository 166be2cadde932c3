import { applyChange, pressControl, renderApp } from '@/testing/renderApp';

import { listDayOuts } from '@/db/dayOutRepository';
import type { DayOut } from '@/domain/days/dayOut';
import { TEST_NOW } from '@/testing/builders';
import { buildDayRecord } from '@/testing/recordBuilders';

const DAY_ID = 'stored-day';

/** Opens the form of a day, then pulls a version of that day with `changes`. */
async function openFormAndPull(changes: Partial<DayOut>) {
  const { runtime } = await renderApp({
    url: `/log-day?dayId=${DAY_ID}`,
    records: [buildDayRecord({ id: DAY_ID })],
  });
  const pulledRecord = { ...buildDayRecord({ id: DAY_ID, ...changes }), updatedAt: TEST_NOW + 1 };
  await applyChange(() => runtime.logStore.commitPulledRecords([pulledRecord], async () => {}));
  return { readDays: () => listDayOuts(runtime.logStore.database) };
}

test('Undo restores the version that was deleted, not the one that the form showed', async () => {
  const { readDays } = await openFormAndPull({ notes: 'From the other phone' });
  await pressControl('Delete day');
  await pressControl('Undo');
  expect(await readDays()).toMatchObject([{ notes: 'From the other phone' }]);
});
