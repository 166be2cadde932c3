import { navigateTo, pressControl } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { createUpsert } from '@/domain/records/logRecord';
import { buildRoundStart } from '@/testing/builders';
import { buildCompleteList, buildDayRecord, getListPeakIds } from '@/testing/recordBuilders';

import { renderCertificateApp } from './testing/certificateApp';

test('warns before an edit that takes the final peak out of a round', async () => {
  await renderCertificateApp();
  await navigateTo('/log-day?dayId=final-day');
  await pressControl('Add Mount Skylight');
  await pressControl('Remove Mount Marcy');
  await pressControl('Save day');
  expect(screen.getByText('This removes a certificate')).toBeOnTheScreen();
});

test('does not warn about an edit that keeps the round complete', async () => {
  await renderCertificateApp();
  await navigateTo('/log-day?dayId=final-day');
  await pressControl('Rain');
  await pressControl('Save day');
  expect(screen.getByText('Day saved')).toBeOnTheScreen();
});

test('says that removing a complete round removes its certificate', async () => {
  await renderCertificateApp({
    url: '/lists/adirondack-46',
    records: [
      ...buildCompleteList(),
      createUpsert('roundStart', buildRoundStart({ listId: 'adirondack-46' })),
      buildDayRecord({ date: '2025-06-01', peakIds: getListPeakIds('adirondack-46') }),
    ],
  });
  await pressControl('List options');
  await pressControl('Remove round 2');
  expect(screen.getByText(/^Its certificate is removed too/)).toBeOnTheScreen();
});
