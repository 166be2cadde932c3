import { BEN_NEVIS_ID, buildPeak, MATTERHORN_ID, TEST_TODAY } from '@/testing/builders';

import { importLines, listIssueReasons, listPeakIds } from './testing/csvFiles';

function importPeak(name: string, height = '', hillNumber = '') {
  return importLines([
    'Date;Peak;Height;Hill number',
    `2024-06-15;${name};${height};${hillNumber}`,
  ]);
}

describe('matchPeak', () => {
  it.each([
    ['CERVIN', MATTERHORN_ID],
    ['ben-nevis', BEN_NEVIS_ID],
    ['Mt. Elbert', 'co-mount-elbert'],
  ])('resolves the name %s', async (name, expectedPeakId) => {
    expect(listPeakIds(await importPeak(name))).toEqual([expectedPeakId]);
  });

  it.each(['966', '966,4 m', '3169', '3,169 ft', "3 169'"])(
    'chooses between namesakes by the height %s',
    async (height) => {
      expect(listPeakIds(await importPeak('Ben More', height))).toEqual(['dobih-1301']);
    },
  );

  it('prefers the hill number to the name', async () => {
    expect(listPeakIds(await importPeak('Ben Lomond', '', '278'))).toEqual([BEN_NEVIS_ID]);
  });

  it('offers both peaks that a rounded height fits', async () => {
    const { doubtfulRows } = await importPeak('Carn nan Gobhar', '992');

    expect(doubtfulRows[0]?.candidatePeaks.map(({ id }) => id)).toEqual(['dobih-895', 'dobih-936']);
  });

  it('suggests the peaks named by a part of an unknown name', async () => {
    const { doubtfulRows } = await importPeak('Ben Nevis (by the arete)');

    expect(doubtfulRows[0]?.candidatePeaks.map(({ id }) => id)).toEqual([BEN_NEVIS_ID]);
  });

  it.each([
    ['peakMissing', '', '', ''],
    ['peakUnknown', 'Unlisted Test Hill', '', ''],
    ['peakUnknown', 'Ben Nevis', '', '99999'],
    ['peakAmbiguous', 'Carn Dearg', '', ''],
    ['heightMismatch', 'Ben Nevis', '300', ''],
    ['heightInvalid', 'Ben Nevis', 'high', ''],
  ])('reports %s for name %j, height %j and number %j', async (reason, name, height, number) => {
    expect(listIssueReasons(await importPeak(name, height, number))).toEqual([reason]);
  });

  it('chooses between peaks of the same name and height by the lists column', async () => {
    const peaks = [buildPeak({ id: 'east' }), buildPeak({ id: 'west' })];
    const lists = [{ title: 'Home hills', peakIds: ['west'] }];

    const proposal = await importLines(
      ['date,peak,height,lists', '2024-06-15,Test Peak,1000,Home hills'],
      {},
      { peaks, lists, today: TEST_TODAY },
    );

    expect(listPeakIds(proposal)).toEqual(['west']);
  });
});
