import { advanceTime, pressControl, renderApp } from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';

import { BEN_LOMOND_ID, BEN_NEVIS_ID, MATTERHORN_ID } from '@/testing/builders';
import { buildDayRecord } from '@/testing/recordBuilders';

const TWO_DAY_LOG = [
  buildDayRecord({ date: '2025-08-21', peakIds: [MATTERHORN_ID], notes: '=1+1' }),
  buildDayRecord({
    date: '2024-06-15',
    peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID],
    weatherCondition: 'snow',
    temperatureC: -3.5,
    companions: ['Dad', '山岳会'],
  }),
];

async function openSettings() {
  return (await renderApp({ url: '/settings', records: TWO_DAY_LOG })).services.fileSharer;
}

test('acceptance 8: the export shares a file with a header row and one row per ascent', async () => {
  const fileSharer = await openSettings();
  await pressControl('Export CSV');
  const expectedLines = [
    '\uFEFFdate,peak,height_m,lists,weather,temperature_c,companions,notes',
    '2024-06-15,Ben Nevis,1344.5,Munros,snow,-3.5,Dad;山岳会,',
    '2024-06-15,Ben Lomond,973.7,Munros,snow,-3.5,Dad;山岳会,',
    `2025-08-21,Matterhorn,4478,Alpine 4000ers,,,,"'=1+1"`,
    '',
  ];
  expect(fileSharer.sharedFiles).toEqual([
    {
      fileName: 'cairnbook-2026-08-02.csv',
      mimeType: 'text/csv',
      text: expectedLines.join('\r\n'),
    },
  ]);
});

test('exports names in the interface language and heights in metres', async () => {
  const { services } = await renderApp({
    url: '/settings',
    records: TWO_DAY_LOG,
    settings: { language: 'fr', units: 'ft' },
  });
  await pressControl('Exporter en CSV');
  expect(services.fileSharer.sharedFiles[0]?.text).toContain('2025-08-21,Cervin,4478,');
});

test('says that an empty log has nothing to export', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressControl('Export CSV');
  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  expect(services.fileSharer.sharedFiles).toEqual([]);
});

test('disables the row while the file is being prepared', async () => {
  const fileSharer = await openSettings();
  jest.spyOn(fileSharer, 'shareTextFile').mockReturnValue(new Promise(() => {}));
  await pressControl('Export CSV');
  expect(screen.getByRole('button', { name: 'Export CSV, Preparing your file…' })).toBeDisabled();
});

test('shares one file when the row is pressed twice quickly', async () => {
  const fileSharer = await openSettings();
  const row = screen.getByRole('button', { name: 'Export CSV' });
  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();
  expect(fileSharer.sharedFiles).toHaveLength(1);
});

test('explains a failed write and offers a retry', async () => {
  const fileSharer = await openSettings();
  fileSharer.setFailing(true);
  await pressControl('Export CSV');
  expect(screen.getByText(/^Couldn’t export your log/)).toBeOnTheScreen();

  fileSharer.setFailing(false);
  await pressControl('Try again');
  expect(fileSharer.sharedFiles).toHaveLength(1);
});
