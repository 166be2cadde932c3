import { buildList, buildRoundStart } from '@/testing/builders';

import { assembleLists, collectPeakIds, selectActiveLists } from './peakList';

test('starts with nine inactive lists', () => {
  expect(assembleLists([], [], []).map((list) => list.activatedAt)).toEqual(Array(9).fill(null));
});

test('appends a custom list with its activation', () => {
  const customList = { id: 'custom', title: 'Local hills', peakIds: ['a'] };
  expect(assembleLists([customList], [{ id: 'custom', activatedAt: 5 }], []).at(-1)).toEqual({
    ...customList,
    kind: 'custom',
    activatedAt: 5,
    roundStarts: [],
  });
});

test('keeps the rounds of a deactivated list', () => {
  const roundStart = buildRoundStart({ listId: 'munros' });
  const lists = assembleLists([], [{ id: 'munros', activatedAt: null }], [roundStart]);
  expect(lists.filter((list) => list.roundStarts.length > 0)).toMatchObject([
    { id: 'munros', roundStarts: [roundStart] },
  ]);
});

test('ignores the activation of a deleted custom list', () => {
  expect(selectActiveLists(assembleLists([], [{ id: 'deleted', activatedAt: 1 }], []))).toEqual([]);
});

test('selects active lists in order of activation', () => {
  const lists = [2, null, 1].map((activatedAt) => buildList({ activatedAt }));
  expect(selectActiveLists(lists).map((list) => list.activatedAt)).toEqual([1, 2]);
});

test('collects a peak on two lists once', () => {
  const lists = [buildList({ peakIds: ['a', 'b'] }), buildList({ peakIds: ['b', 'c'] })];
  expect([...collectPeakIds(lists)]).toEqual(['a', 'b', 'c']);
});
