import { buildAscentIndex, buildDayOut } from '@/testing/builders';

import { listRecentCompanions } from './recentCompanions';

const ascents = buildAscentIndex([
  buildDayOut({ date: '2020-01-01', companions: ['dad', 'Guide'] }),
  buildDayOut({ date: '2021-01-01', companions: ['Hill club', 'Dad'] }),
]);

test('lists each companion once, latest day first, in the latest spelling', () => {
  expect(listRecentCompanions(ascents, [], 5)).toEqual(['Hill club', 'Dad', 'Guide']);
});

test('omits excludedCompanions whatever their case', () => {
  expect(listRecentCompanions(ascents, ['DAD'], 5)).toEqual(['Hill club', 'Guide']);
});

test('returns at most maxResultCount companions', () => {
  expect(listRecentCompanions(ascents, [], 1)).toEqual(['Hill club']);
});
