import { advanceTime, applyChange, navigateTo, pressControl, renderApp } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { FOCUS_DELAY_MS } from '@/components/ui/Overlay';
import * as pinsModule from '@/domain/map/pins';
import { createUpsert } from '@/domain/records/logRecord';
import { BEN_LOMOND_ID, BEN_NEVIS_ID, buildRoundStart, MATTERHORN_ID } from '@/testing/builders';
import { buildActivationRecords, buildDayRecord, MOUNT_MARCY_ID } from '@/testing/recordBuilders';

import { countPins, getPin, queryPin } from './testing/mapQueries';

const MARCY_DAY = buildDayRecord({ date: '2020-07-01', peakIds: [MOUNT_MARCY_ID] });
const ADIRONDACK_LOG = [...buildActivationRecords('adirondack-46'), MARCY_DAY];

function activatePin(name: string | RegExp) {
  return applyChange(() =>
    fireEvent(getPin(name), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('the pins', () => {
  it('acceptance 12: a climbed pin is announced as "<name>, climbed, <date>"', async () => {
    await renderApp({
      url: '/map',
      records: [...buildActivationRecords('munros'), buildDayRecord({ date: '2025-06-14' })],
      prepareServices: ({ accessibilityMonitor }) =>
        accessibilityMonitor.setSettings({ isScreenReaderEnabled: true }),
    });
    expect(getPin('Ben Nevis, climbed, 14 June 2025')).toBeOnTheScreen();
  });

  it('shows every peak of the active list', async () => {
    await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    expect(countPins()).toBe(46);
  });

  it('turns a pin green when its peak is logged from the card', async () => {
    await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await activatePin('Algonquin Peak, not climbed');
    await pressControl('Log a day');
    await pressControl('Save day');
    expect(getPin('Algonquin Peak, climbed, 2 August 2026')).toBeOnTheScreen();
  });

  it('expands a count badge into its pins', async () => {
    await renderApp({
      url: '/map',
      records: [...buildActivationRecords('adirondack-46', 'munros'), MARCY_DAY],
    });
    await activatePin('46 peaks around Mount Marcy, climbed: 1. Zoom in');
    expect(countPins()).toBe(46);
  });

  it('offers to choose a list when there are no pins', async () => {
    await renderApp({ url: '/map' });
    await pressControl('Choose a list');
    expect(screen.getByRole('heading', { name: 'Add list' })).toBeOnTheScreen();
  });

  it('selects no pins while the tab is hidden', async () => {
    const { runtime } = await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await navigateTo('/journal');
    const selectPins = jest.spyOn(pinsModule, 'selectPins');
    await applyChange(() =>
      runtime.logStore.commitLocalChanges([buildDayRecord({ peakIds: [BEN_LOMOND_ID] })]),
    );
    expect(selectPins).not.toHaveBeenCalled();
    await navigateTo('/map');
    expect(selectPins).toHaveBeenCalled();
  });
});

describe('the filter', () => {
  const roundStart = buildRoundStart({ listId: 'adirondack-46', startedOn: '2025-01-01' });
  const secondRoundLog = [...ADIRONDACK_LOG, createUpsert('roundStart', roundStart)];

  it('fits the map to the chosen list', async () => {
    await renderApp({ url: '/map', records: buildActivationRecords('adirondack-46', 'alps-4000') });
    await pressControl('Alpine 4000ers');
    expect(countPins()).toBe(82);
  });

  it('has no round control in round 1', async () => {
    await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await pressControl('Adirondack 46');
    expect(screen.queryByRole('radio', { name: 'This round' })).toBeNull();
  });

  it('shows the current round by default', async () => {
    await renderApp({ url: '/map', records: secondRoundLog });
    await pressControl('Adirondack 46');
    expect(getPin('Mount Marcy, not climbed')).toBeOnTheScreen();
  });

  it('shows earlier rounds for all time', async () => {
    await renderApp({ url: '/map', records: secondRoundLog });
    await pressControl('Adirondack 46');
    await pressControl('All time');
    expect(getPin('Mount Marcy, climbed, 1 July 2020')).toBeOnTheScreen();
  });

  it('returns to all lists when the chosen list is deactivated', async () => {
    const { runtime } = await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await pressControl('Adirondack 46');
    const deactivation = createUpsert('listActivation', { id: 'adirondack-46', activatedAt: null });
    await applyChange(() => runtime.logStore.commitLocalChanges([deactivation]));
    expect(screen.getByRole('radio', { name: 'All lists' })).toBeChecked();
  });
});

describe('the peak card', () => {
  it('leads to Peak detail', async () => {
    await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await activatePin(/^Mount Marcy/);
    await pressControl('View peak');
    expect(screen.getByRole('button', { name: 'Log a day here' })).toBeOnTheScreen();
  });

  it('returns screen reader focus to its pin when it closes', async () => {
    const { services } = await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await activatePin('Algonquin Peak, not climbed');
    await pressControl('Close');
    await advanceTime(FOCUS_DELAY_MS);
    expect(services.accessibilityMonitor.focusedViews.at(-1)?.props['aria-label']).toBe(
      'Algonquin Peak, not climbed',
    );
  });

  it('opens from a row of the list of pins', async () => {
    await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await pressControl(/show the peaks as a list/);
    await pressControl(/^Mount Marcy, climbed/);
    expect(screen.getByText('Climbed 1 Jul 2020')).toBeOnTheScreen();
  });
});

describe('/map?peakId=', () => {
  it('opens at a peak that is on no active list', async () => {
    await renderApp({ url: `/map?peakId=${MATTERHORN_ID}`, records: ADIRONDACK_LOG });
    expect(getPin('Matterhorn, not climbed')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /Matterhorn/ })).toBeOnTheScreen();
  });

  it('opens from Peak detail', async () => {
    await renderApp({ url: '/map', records: ADIRONDACK_LOG });
    await navigateTo(`/peaks/${BEN_NEVIS_ID}`);
    await pressControl('Show on map');
    expect(getPin('Ben Nevis, not climbed')).toBeOnTheScreen();
  });

  it('opens at the same peak a second time', async () => {
    await renderApp({ url: `/map?peakId=${MATTERHORN_ID}` });
    await pressControl('Close');
    await navigateTo(`/map?peakId=${MATTERHORN_ID}`);
    expect(screen.getByRole('heading', { name: /Matterhorn/ })).toBeOnTheScreen();
  });

  it('drops the linked peak when a list is chosen', async () => {
    await renderApp({ url: `/map?peakId=${MATTERHORN_ID}`, records: ADIRONDACK_LOG });
    await pressControl('Adirondack 46');
    expect([queryPin(/^Matterhorn/), countPins()]).toEqual([null, 46]);
  });

  it('ignores an unknown peak', async () => {
    await renderApp({ url: '/map?peakId=unknown', records: ADIRONDACK_LOG });
    expect(countPins()).toBe(46);
  });
});
