import {
  advanceTime,
  applyChange,
  chooseDate,
  navigateTo,
  pressControl,
  renderApp,
  type TestServices,
} from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import type { PickedFile } from '@/services/filePicker';
import { BEN_LOMOND_ID, BEN_NEVIS_ID } from '@/testing/builders';
import { buildDayRecord } from '@/testing/recordBuilders';

import { redirectSystemPath } from '../../../app/+native-intent';
import { buildPickedFile, renderImport } from './testing/renderImport';
import {
  CARN_MOR_DEARG_ID,
  LOWLAND_GPX,
  RIDGE_GPX,
  TRUNCATED_GPX,
  UNDATED_GPX,
} from './testing/sampleFiles';

const importGpx = (...contents: string[]) =>
  renderImport(
    'gpx',
    contents.map((content, index) => buildPickedFile(content, `walk-${index + 1}.gpx`)),
  );

test('acceptance 9: a track past two summits is reviewed and saved as one day', async () => {
  const { readDays } = await importGpx(RIDGE_GPX);
  expect(screen.getByRole('checkbox', { name: /09:52 · 40 m from the summit/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Ben Nevis, 12:31/ })).toBeChecked();
  expect(await readDays()).toEqual([]);

  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([
    { date: '2024-06-15', peakIds: [CARN_MOR_DEARG_ID, BEN_NEVIS_ID], source: 'gpx' },
  ]);
  expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
});

test('saves a near miss once it is ticked', async () => {
  const { readDays } = await importGpx(RIDGE_GPX);
  await pressControl(/Passed 180 m away/);
  await pressControl('Add 1 day');
  expect((await readDays())[0]?.peakIds).toHaveLength(3);
});

test('importing a file twice adds nothing', async () => {
  const { services } = await importGpx(RIDGE_GPX);
  await pressControl('Add 1 day');
  await navigateTo('/import/gpx');
  services.filePicker.setFiles([buildPickedFile(RIDGE_GPX)]);
  await pressControl('Choose files');

  expect(screen.getByRole('checkbox', { name: /^Ben Nevis.*Already in/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Add 0 days' })).toBeDisabled();
});

describe('a day that syncs while the review is open', () => {
  async function saveAfterSync(peakIds: string[]) {
    const { runtime, readDays } = await importGpx(RIDGE_GPX);
    const pulledDay = { ...buildDayRecord({ date: '2024-06-15', peakIds }), updatedAt: 1000 };
    await applyChange(() => runtime.logStore.commitPulledRecords([pulledDay], async () => {}));
    await pressControl('Add 1 day');
    return (await readDays()).filter(({ source }) => source === 'gpx');
  }

  test('is not duplicated', async () => {
    expect(await saveAfterSync([BEN_NEVIS_ID])).toMatchObject([{ peakIds: [CARN_MOR_DEARG_ID] }]);
  });

  test('can leave nothing to add', async () => {
    expect(await saveAfterSync([BEN_NEVIS_ID, CARN_MOR_DEARG_ID])).toEqual([]);
    expect(screen.getByText(/^Nothing/)).toBeOnTheScreen();
  });
});

test('a double tap saves once', async () => {
  const { readDays } = await importGpx(RIDGE_GPX);
  const addButton = screen.getByRole('button', { name: 'Add 1 day' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await advanceTime();
  expect(await readDays()).toHaveLength(1);
});

test('Undo deletes the imported days', async () => {
  const { readDays } = await importGpx(RIDGE_GPX);
  await pressControl('Add 1 day');
  await pressControl('Undo');
  expect(await readDays()).toEqual([]);
});

test('a track without times is saved only once it has a date', async () => {
  const { readDays } = await importGpx(UNDATED_GPX);
  expect(screen.getByRole('button', { name: 'Add 1 day' })).toBeDisabled();

  await pressControl('No date, Change date');
  await chooseDate(/^Date/, '2019-05-04');
  await pressControl('Save');
  await pressControl('Add 1 day');
  expect(await readDays()).toMatchObject([{ date: '2019-05-04', peakIds: [BEN_LOMOND_ID] }]);
});

test('moves one peak to another date', async () => {
  const { readDays } = await importGpx(RIDGE_GPX);
  await pressControl(/Change date/);
  await chooseDate(/^Date/, '2024-06-16');
  await pressControl('Only Ben Nevis');
  await pressControl('Save');
  await pressControl('Add 2 days');
  expect(await readDays()).toMatchObject([
    { date: '2024-06-15', peakIds: [CARN_MOR_DEARG_ID] },
    { date: '2024-06-16', peakIds: [BEN_NEVIS_ID] },
  ]);
});

test('names a refused file and its cause beside the review of the others', async () => {
  await importGpx(TRUNCATED_GPX, RIDGE_GPX);
  expect(screen.getByText('walk-1.gpx')).toBeOnTheScreen();
  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 day' })).toBeEnabled();
});

test('says when a valid track has no known summit', async () => {
  await importGpx(LOWLAND_GPX);
  expect(screen.getByText('No known summits')).toBeOnTheScreen();
});

test('deletes the copies of accepted and refused files', async () => {
  const files = [buildPickedFile(RIDGE_GPX), buildPickedFile(TRUNCATED_GPX)];
  await renderImport('gpx', files);
  for (const file of files) expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test('Cancel stops reading and deletes the copies', async () => {
  const slowFile: PickedFile = {
    ...buildPickedFile(RIDGE_GPX),
    readBytes: () => new Promise((resolve) => setTimeout(resolve, 2000, Buffer.from(RIDGE_GPX))),
  };
  const lastFile = buildPickedFile(RIDGE_GPX);
  await renderImport('gpx', [buildPickedFile(RIDGE_GPX), slowFile, lastFile]);
  expect(screen.getByRole('progressbar', { name: '33% read' })).toBeOnTheScreen();

  await pressControl('Cancel');
  await advanceTime(2000);
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
  expect(lastFile.readBytes).not.toHaveBeenCalled();
  expect(lastFile.deleteCopy).toHaveBeenCalled();
});

test('leaving the review asks first', async () => {
  await importGpx(RIDGE_GPX);
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByRole('button', { name: 'Add 1 day' })).toBeOnTheScreen();
});

test('a write that fails part-way stores nothing and keeps the review for another try', async () => {
  const { runtime, readDays } = await importGpx(RIDGE_GPX);
  const { database } = runtime.logStore;
  await database.runStatement(
    `CREATE TRIGGER fail_write BEFORE INSERT ON outbox
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  await pressControl('Add 1 day');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(await readDays()).toEqual([]);

  await database.runStatement('DROP TRIGGER fail_write');
  await pressControl('Add 1 day');
  expect(await readDays()).toHaveLength(1);
});

test('a lapse during the review opens the Paywall instead of saving', async () => {
  const { services, runtime, readDays } = await importGpx(RIDGE_GPX);
  services.billing.expireEntitlement();
  await applyChange(() => runtime.entitlementController.refreshEntitlement());
  await pressControl('Add 1 day');
  expect(screen.getByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
  expect(await readDays()).toEqual([]);
});

describe('a file opened from another app', () => {
  const INCOMING_URI = 'content://downloads/document/raw%3A%2Fmy%20walk.gpx';

  async function openIncomingFile(services: TestServices, content = RIDGE_GPX) {
    const file = buildPickedFile(content);
    services.filePicker.setFiles([file]);
    let href = '';
    await applyChange(() => (href = redirectSystemPath({ path: INCOMING_URI })));
    await navigateTo(href);
    await advanceTime();
    return file;
  }

  test('is reviewed at once with Pro', async () => {
    const { services } = await renderApp({ isPro: true });
    const openFile = jest.spyOn(services.filePicker, 'openIncomingFile');
    await openIncomingFile(services);
    expect(openFile).toHaveBeenCalledWith(INCOMING_URI);
    expect(screen.getByRole('button', { name: 'Add 1 day' })).toBeOnTheScreen();
  });

  test('waits unread without Pro, and is reviewed after a purchase', async () => {
    const file = await openIncomingFile((await renderApp()).services);
    expect(file.readBytes).not.toHaveBeenCalled();

    await pressControl('See Cairnbook Pro');
    await pressControl(/^Subscribe/);
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Add 1 day' })).toBeOnTheScreen();
  });

  test('has its copy deleted when the user leaves without Pro', async () => {
    const file = await openIncomingFile((await renderApp()).services);
    await pressControl('Back');
    expect(file.deleteCopy).toHaveBeenCalled();
  });

  test('replaces an open review only after a question', async () => {
    const { services } = await importGpx(RIDGE_GPX);
    const file = await openIncomingFile(services, UNDATED_GPX);
    expect(file.readBytes).not.toHaveBeenCalled();

    await pressControl('Discard');
    expect(screen.getByRole('checkbox', { name: /^Ben Lomond/ })).toBeOnTheScreen();
  });

  test('is the only kind of URL that is redirected', () => {
    expect(redirectSystemPath({ path: 'cairnbook://journal' })).toBe('cairnbook://journal');
  });
});
