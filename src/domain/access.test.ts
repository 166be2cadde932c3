import { buildList } from '@/testing/builders';

import {
  assertAccess,
  findMissingFeature,
  type GatedAction,
  PRO_FEATURES,
  ProRequiredError,
} from './access';
import type { PeakList } from './lists/peakList';

const first = buildList({ id: 'first', activatedAt: 1, peakIds: ['writable', 'shared'] });
const second = buildList({ id: 'second', activatedAt: 2, peakIds: ['writable'] });
const third = buildList({ id: 'third', activatedAt: 3, peakIds: ['read-only', 'shared'] });
const fourth = buildList({ id: 'fourth', activatedAt: 4, peakIds: ['read-only'] });
const inactive = buildList({ id: 'inactive', activatedAt: null, peakIds: ['inactive-only'] });
const allLists = [fourth, inactive, third, second, first];

const checkFreeAccess = (action: GatedAction, lists: PeakList[] = allLists) =>
  findMissingFeature(action, { isPro: false, lists });
const listWritableIds = (lists: PeakList[]) =>
  lists
    .filter((list) => list.activatedAt !== null)
    .filter(({ id }) => checkFreeAccess({ type: 'writeToList', listId: id }, lists) === null)
    .map((list) => list.id);

describe('without Pro', () => {
  const activation: GatedAction = { type: 'activateList', listId: 'inactive' };

  test('allows a second active list', () => {
    expect(checkFreeAccess(activation, [first, inactive])).toBeNull();
  });

  test('refuses a third active list', () => {
    expect(checkFreeAccess(activation, [first, second, inactive])).toBe('moreLists');
  });

  test('keeps the two lists activated first writable', () => {
    expect(listWritableIds(allLists)).toEqual(['second', 'first']);
  });

  test('makes the next list writable when one is deactivated', () => {
    const lists = [{ ...first, activatedAt: null }, second, third, fourth];
    expect(listWritableIds(lists)).toEqual(['second', 'third']);
  });

  test('refuses a write from a read-only list', () => {
    expect(checkFreeAccess({ type: 'writeToList', listId: 'third' })).toBe('readOnlyList');
  });

  test.each(['writable', 'shared', 'inactive-only', 'unlisted'])(
    'allows logging the peak %s',
    (peakId) => {
      expect(checkFreeAccess({ type: 'logDay', peakIds: [peakId] })).toBeNull();
    },
  );

  test('refuses a day with a peak that is only on read-only lists', () => {
    expect(checkFreeAccess({ type: 'logDay', peakIds: ['writable', 'read-only'] })).toBe(
      'readOnlyList',
    );
  });

  test.each(PRO_FEATURES)('refuses the feature %s', (feature) => {
    expect(checkFreeAccess({ type: 'useFeature', feature })).toBe(feature);
  });
});

test.each<GatedAction>([
  { type: 'activateList', listId: 'inactive' },
  { type: 'writeToList', listId: 'fourth' },
  { type: 'logDay', peakIds: ['read-only'] },
  { type: 'useFeature', feature: 'gpxImport' },
])('Pro allows $type', (action) => {
  expect(() => assertAccess(action, { isPro: true, lists: allLists })).not.toThrow();
});

test('assertAccess throws an error that names the missing feature', () => {
  expect(() =>
    assertAccess({ type: 'useFeature', feature: 'widgets' }, { isPro: false, lists: [] }),
  ).toThrow(new ProRequiredError('widgets'));
});
