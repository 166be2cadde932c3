import { BEN_NEVIS_ID, buildDayOut, TEST_TODAY } from '@/testing/builders';

import {
  addCompanions,
  applyCompanionText,
  convertDayToForm,
  createDayFormSchema,
  createEmptyDayForm,
  type DayFormValues,
} from './dayForm';

const parseForm = (overrides: Partial<DayFormValues>) =>
  createDayFormSchema(TEST_TODAY).safeParse({
    ...createEmptyDayForm(TEST_TODAY, [BEN_NEVIS_ID]),
    ...overrides,
  });

const listNames = (count: number) => Array.from({ length: count }, (_, index) => `Name ${index}`);

test('a semicolon ends a companion chip and keeps the rest as text', () => {
  expect(applyCompanionText({ chips: [], text: '' }, 'Dad; Hill')).toEqual({
    chips: ['Dad'],
    text: 'Hill',
  });
});

test('does not add a companion that differs only by case', () => {
  expect(addCompanions(['Dad'], ['DAD ', ''])).toEqual(['Dad']);
});

test('reads a blank temperature as none', () => {
  expect(parseForm({ temperatureC: ' ' }).data?.temperatureC).toBeNull();
});

test.each<[string, Partial<DayFormValues>]>([
  ['temperatureInvalid', { temperatureC: 'cold' }],
  ['temperatureInvalid', { temperatureC: '-90.5' }],
  ['tooManyCompanions', { companions: { chips: listNames(20), text: 'One more' } }],
  ['companionTooLong', { companions: { chips: [], text: 'x'.repeat(61) } }],
  ['notesTooLong', { notes: 'x'.repeat(2001) }],
  ['dateTooEarly', { date: '1899-12-31' }],
])('reports %s on the field itself', (expectedCode, overrides) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([
    { message: expectedCode, path: Object.keys(overrides) },
  ]);
});

test('returns the details of a stored day unchanged when nothing is edited', () => {
  const day = buildDayOut({
    temperatureC: -3.5,
    companions: ['Dad', 'Guide'],
    notes: 'Line one\nLine two',
  });
  expect(day).toMatchObject(createDayFormSchema(TEST_TODAY).parse(convertDayToForm(day)));
});
