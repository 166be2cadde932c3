import { indexPeaks } from '@/domain/catalog/catalog';
import type { PeakList } from '@/domain/lists/peakList';
import { createFormatter } from '@/i18n/createFormatter';
import { createTranslator } from '@/i18n/createTranslator';
import {
  BEN_LOMOND_ID,
  BEN_NEVIS_ID,
  buildAscentIndex,
  buildDayOut,
  buildList,
  buildRoundStart,
} from '@/testing/builders';

import { createProgressContent } from './widgetContent';

const { t } = createTranslator('en');
const formatter = createFormatter({ t, languageTag: 'en', regionCode: 'GB', heightUnit: 'm' });
const peaksById = indexPeaks();
const list = buildList({ id: 'bens', title: 'Bens', peakIds: [BEN_NEVIS_ID, BEN_LOMOND_ID] });

function createContent(widgetList: PeakList | null, peakIdsByDay: string[][]) {
  const days = peakIdsByDay.map((peakIds, index) =>
    buildDayOut({ id: `day-${index}`, date: '2020-06-01', peakIds }),
  );
  const ascents = buildAscentIndex(days);
  return createProgressContent({ t, formatter, list: widgetList, ascents, peaksById });
}

test('describes the progress of a list', () => {
  expect(createContent(list, [[BEN_NEVIS_ID]])).toMatchObject({
    title: 'Bens',
    count: '1',
    countSuffix: '/2',
    filledFraction: 0.5,
    accessibilityLabel: 'Bens, Round 1, 1 of 2 climbed, 1 to go',
    url: 'cairnbook://lists/bens',
  });
});

test('says when the round is complete', () => {
  expect(createContent(list, [[BEN_NEVIS_ID, BEN_LOMOND_ID]]).detail).toBe('Complete');
});

test('counts only the current round', () => {
  const roundStarts = [buildRoundStart({ listId: list.id, number: 2, startedOn: '2021-01-01' })];
  expect(createContent({ ...list, roundStarts }, [[BEN_NEVIS_ID]])).toMatchObject({
    caption: 'Round 2',
    count: '0',
  });
});

test('counts a repeated peak once in the total', () => {
  expect(createContent(null, [[BEN_NEVIS_ID], [BEN_NEVIS_ID]])).toMatchObject({
    count: '1',
    detail: '2 days out',
  });
});

test('draws an unfilled skyline for an empty log', () => {
  const content = createContent(null, []);
  expect(content.filledFraction).toBe(0);
  expect(content.mountains).not.toHaveLength(0);
});
