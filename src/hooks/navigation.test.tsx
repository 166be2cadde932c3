import { applyChange, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { BEN_LOMOND_ID, BEN_NEVIS_ID } from '@/testing/builders';
import { buildDayRecord } from '@/testing/recordBuilders';

import { openList, openPeak } from './navigation';

test.each([
  ['a peak', () => openPeak(BEN_NEVIS_ID)],
  ['a list', () => openList('munros')],
])('a double tap opens %s once', async (_, openScreen) => {
  await renderApp();
  await applyChange(openScreen);
  await applyChange(openScreen);
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

test('Back passes through a peak that was opened again from its list', async () => {
  await renderApp();
  await applyChange(() => openPeak(BEN_NEVIS_ID));
  await applyChange(() => openList('munros'));
  await applyChange(() => openPeak(BEN_NEVIS_ID));
  await pressControl('Back');
  await pressControl('Back');
  expect(screen.getByRole('heading', { name: 'Ben Nevis' })).toBeOnTheScreen();
});

test.each([
  [`/log-day?peakIds=${BEN_NEVIS_ID}&peakIds=${BEN_LOMOND_ID}`],
  ['/log-day?dayId=stored-day&dayId=other-day'],
  [`/map?peakId=${BEN_NEVIS_ID}&peakId=${BEN_LOMOND_ID}`],
])('the link %s uses the first value of its repeated parameter', async (url) => {
  await renderApp({
    url,
    records: [buildDayRecord({ id: 'stored-day', peakIds: [BEN_NEVIS_ID] })],
  });
  expect(screen.getAllByText('Ben Nevis')[0]).toBeOnTheScreen();
});
