import { advanceTime, applyChange, enterText, pressControl, renderApp } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { listDayOuts } from '@/db/dayOutRepository';
import { BEN_LOMOND_ID, BEN_NEVIS_ID, MATTERHORN_ID } from '@/testing/builders';
import { buildDayRecord } from '@/testing/recordBuilders';

import {
  buildCustomList,
  CUSTOM_LIST_ID,
  CUSTOM_LIST_PEAK_IDS,
  CUSTOM_PEAK,
  FULL_LIST_PEAK_IDS,
} from './testing/customListRecords';
import { addMatterhorn, openNewList, openStoredList } from './testing/openEditor';

const getMemberRows = () => screen.getAllByRole('button', { name: /Position \d+ of/ });
const buildCompleteCustomList = () => [
  ...buildCustomList(),
  buildDayRecord({ peakIds: CUSTOM_LIST_PEAK_IDS }),
];

async function fillNewList() {
  const app = await openNewList();
  await enterText('List name', ' Horns ');
  await addMatterhorn();
  return app;
}

describe('a new list', () => {
  test('takes several peaks from one search', async () => {
    const { readLists } = await openNewList();
    await enterText('List name', ' Bens ');
    await pressControl('Add peaks');
    await enterText('Peak name', 'Ben Nevis');
    await pressControl(/^Ben Nevis/);
    await enterText('Peak name', 'Ben Lomond');
    await pressControl(/^Ben Lomond.*974 m/);
    await pressControl('Done');
    await pressControl('Save list');
    expect(await readLists()).toMatchObject([
      { title: 'Bens', peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] },
    ]);
  });

  test('is activated and opened', async () => {
    await fillNewList();
    await pressControl('Save list');
    await pressControl('List options');
    expect(screen.getByText('Deactivate list')).toBeOnTheScreen();
  });

  test('needs a name and a peak', async () => {
    await openNewList();
    await pressControl('Save list');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one peak')).toBeOnTheScreen();
  });

  test('is created once by a double tap', async () => {
    const { readLists } = await fillNewList();
    const saveButton = screen.getByRole('button', { name: 'Save list' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(await readLists()).toHaveLength(1);
  });

  test('can be saved again after a failed save', async () => {
    const { runtime, readLists } = await fillNewList();
    jest.spyOn(runtime.logStore, 'commitLocalChanges').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressControl('Save list');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    await pressControl('Save list');
    expect(await readLists()).toMatchObject([{ title: 'Horns', peakIds: [MATTERHORN_ID] }]);
  });

  test('asks before its input is discarded', async () => {
    await fillNewList();
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByDisplayValue(' Horns ')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test.each([
    ['Move up', [BEN_LOMOND_ID, BEN_NEVIS_ID, CUSTOM_PEAK.id]],
    ['Move down', [BEN_NEVIS_ID, CUSTOM_PEAK.id, BEN_LOMOND_ID]],
    ['To the top', [BEN_LOMOND_ID, BEN_NEVIS_ID, CUSTOM_PEAK.id]],
    ['To the end', [BEN_NEVIS_ID, CUSTOM_PEAK.id, BEN_LOMOND_ID]],
  ])('"%s" reorders the list', async (label, expectedPeakIds) => {
    const { readLists } = await openStoredList();
    await pressControl(/^Ben Lomond/);
    await pressControl(label);
    await pressControl('Close');
    await pressControl('Save list');
    expect(await readLists()).toMatchObject([{ peakIds: expectedPeakIds }]);
  });

  test('a screen reader action moves a member and announces its position', async () => {
    const { services } = await openStoredList();
    fireEvent(screen.getByRole('button', { name: /^Ben Nevis/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await advanceTime();
    expect(getMemberRows()[1]).toHaveAccessibleName(/^Ben Nevis/);
    expect(services.accessibilityMonitor.announcedMessages).toContain('Position 2 of 3');
  });

  test('a member can be removed', async () => {
    const { readLists } = await openStoredList();
    await pressControl(/^Ben Nevis/);
    await pressControl('Remove from list');
    await pressControl('Save list');
    expect(await readLists()).toMatchObject([{ peakIds: [BEN_LOMOND_ID, CUSTOM_PEAK.id] }]);
  });

  test('a member that has not synced yet survives a save', async () => {
    const peakIds = [BEN_NEVIS_ID, 'unsynced-peak'];
    const { readLists } = await openStoredList({ records: buildCustomList(peakIds) });
    await enterText('List name', 'Renamed');
    await pressControl('Save list');
    expect(await readLists()).toMatchObject([{ title: 'Renamed', peakIds }]);
  });

  test('the search adds no member beyond 500', async () => {
    await openStoredList({ records: buildCustomList(FULL_LIST_PEAK_IDS.slice(1)) });
    await pressControl('Add peaks');
    await enterText('Peak name', 'Matterhorn');
    await pressControl(/^Matterhorn, Pennine/);
    await enterText('Peak name', 'Scafell Pike');
    await pressControl(/^Scafell Pike/);
    expect(screen.getByRole('checkbox', { name: /^Scafell Pike/ })).not.toBeChecked();
    expect(screen.getByText('A list can have up to 500 peaks')).toBeOnTheScreen();
  });

  test('a list of 500 renders only some of its rows', async () => {
    await openStoredList({ records: buildCustomList(FULL_LIST_PEAK_IDS) });
    expect(getMemberRows().length).toBeLessThan(100);
  });

  test('typing the name re-renders no row', async () => {
    await openStoredList();
    // A row creates this handler on each render.
    const getHandlers = () => getMemberRows().map((row) => row.props.onAccessibilityAction);
    const initialHandlers = getHandlers();
    await enterText('List name', 'Family hills 1');
    await enterText('List name', 'Family hills 12');
    expect(getHandlers()).toEqual(initialHandlers);
  });

  test('adding a member to a completed list warns about its certificate first', async () => {
    const { readLists } = await openStoredList({ records: buildCompleteCustomList() });
    await addMatterhorn();
    await pressControl('Save list');
    expect(screen.getByText('This removes a certificate')).toBeOnTheScreen();
    expect((await readLists())[0]?.peakIds).not.toContain(MATTERHORN_ID);
    await pressControl('Continue');
    expect((await readLists())[0]?.peakIds).toContain(MATTERHORN_ID);
  });
});

describe('completion', () => {
  async function removeLastUnclimbedMember() {
    const day = buildDayRecord({ peakIds: [BEN_LOMOND_ID, CUSTOM_PEAK.id] });
    await openStoredList({ records: [...buildCustomList(), day] });
    await pressControl(/^Ben Nevis/);
    await pressControl('Remove from list');
    await pressControl('Save list');
  }

  test('removing the last unclimbed member leads to the completion moment', async () => {
    await removeLastUnclimbedMember();
    expect(screen.getByRole('button', { name: 'View certificate' })).toBeOnTheScreen();
  });

  test('the completion moment returns to the list', async () => {
    await removeLastUnclimbedMember();
    await pressControl('Done');
    expect(screen.getByRole('button', { name: 'List options' })).toBeOnTheScreen();
  });

  test('a new list of climbed peaks leads to the completion moment', async () => {
    await openNewList({ records: [buildDayRecord({ peakIds: [MATTERHORN_ID] })] });
    await enterText('List name', 'Horns');
    await addMatterhorn();
    await pressControl('Save list');
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('renaming a complete list does not repeat the completion moment', async () => {
    await openStoredList({ records: buildCompleteCustomList() });
    await enterText('List name', 'Renamed');
    await pressControl('Save list');
    expect(screen.getByRole('button', { name: 'List options' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('waits for confirmation', async () => {
    const { readLists } = await openStoredList();
    await pressControl('Delete list');
    await pressControl('Cancel');
    expect(await readLists()).toHaveLength(1);
  });

  test('says that a certificate goes with a completed list', async () => {
    await openStoredList({ records: buildCompleteCustomList() });
    await pressControl('Delete list');
    expect(screen.getByText(/^Every certificate for this list/)).toBeOnTheScreen();
  });

  test('removes the list and keeps its days out', async () => {
    const { runtime, readLists } = await openStoredList({ records: buildCompleteCustomList() });
    await pressControl('Delete list');
    await pressControl('Delete list');
    expect(await readLists()).toEqual([]);
    expect(await listDayOuts(runtime.logStore.database)).toHaveLength(1);
  });

  test('returns to Lists, even from a changed form', async () => {
    await openStoredList();
    await enterText('List name', 'Changed');
    await pressControl('Delete list');
    await pressControl('Delete list');
    expect(screen.getByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
  });
});

describe('access', () => {
  async function fillNewListAndLapse() {
    const app = await fillNewList();
    await applyChange(app.services.billing.expireEntitlement);
    return app;
  }

  test.each(['/edit-list', `/edit-list?listId=${CUSTOM_LIST_ID}`])(
    'a link to %s is locked without Pro',
    async (url) => {
      await renderApp({ url, records: buildCustomList() });
      expect(screen.getByRole('button', { name: 'See Cairnbook Pro' })).toBeOnTheScreen();
      expect(screen.queryByLabelText('List name')).toBeNull();
    },
  );

  test('a built-in list cannot be edited', async () => {
    await renderApp({ url: '/edit-list?listId=munros', isPro: true });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  test('a lapse keeps the input of an open form', async () => {
    await fillNewListAndLapse();
    expect(screen.getByDisplayValue(' Horns ')).toBeOnTheScreen();
  });

  test('a save after a lapse waits until Pro is renewed', async () => {
    const { services, readLists } = await fillNewListAndLapse();
    await pressControl('Save list');
    expect(await readLists()).toEqual([]);
    await applyChange(() => services.billing.grantProduct('annual'));
    await advanceTime();
    expect(await readLists()).toMatchObject([{ title: 'Horns' }]);
  });
});
