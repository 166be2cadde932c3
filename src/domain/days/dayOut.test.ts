import { buildDayOut } from '@/testing/builders';

import { compareDays, createCompanionKey } from './dayOut';

test('orders days by date, then createdAt, then id', () => {
  const expectedDays = [
    buildDayOut({ date: '2020-01-01', createdAt: 9, id: 'd' }),
    buildDayOut({ date: '2020-01-02', createdAt: 1, id: 'c' }),
    buildDayOut({ date: '2020-01-02', createdAt: 2, id: 'a' }),
    buildDayOut({ date: '2020-01-02', createdAt: 2, id: 'b' }),
  ];
  expect([...expectedDays].reverse().sort(compareDays)).toEqual(expectedDays);
});

test.each([
  ['Dad', 'DAD'],
  ['Großvater', 'GROSSVATER'],
  ['Kızım', 'KIZIM'],
  ['İkiz', 'ikiz'],
  ['Père', 'PE\u0300RE'],
])('gives the companions %s and %s one key', (first, second) => {
  expect(createCompanionKey(first)).toBe(createCompanionKey(second));
});

test('keeps companions that differ by an accent distinct', () => {
  expect(createCompanionKey('Papá')).not.toBe(createCompanionKey('Papa'));
});
