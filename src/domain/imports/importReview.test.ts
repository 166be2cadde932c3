import { buildAscentIndex, buildDayOut, TEST_TODAY } from '@/testing/builders';

import type { ProposedDay } from './importProposal';
import {
  changeDayDate,
  createImportReview,
  getDateError,
  type ImportReview,
  moveAscentToDate,
  summarizeReview,
  toDayOutDetails,
  toggleAscent,
  updateLoggedAscents,
} from './importReview';

const LOGGED_DATE = '2024-06-15';
const FIRST_DATE = '2024-07-01';
const SECOND_DATE = '2024-07-02';
const ASCENT_INDEX = buildAscentIndex(
  ['2020-01-01', LOGGED_DATE, '2025-01-01'].map((date) => buildDayOut({ date, peakIds: ['a'] })),
);

function buildProposedDay(date: string | null, peakIds: string[], notes = ''): ProposedDay {
  const ascents = peakIds.map((peakId) => ({ peakId, isSuggested: true, evidence: null }));
  return { date, ascents, weatherCondition: null, temperatureC: null, companions: [], notes };
}

const createReview = (...days: ProposedDay[]) => createImportReview(days, ASCENT_INDEX);
const getFirstAscent = (review: ImportReview) => review.days[0]?.ascents[0];
const listDays = (review: ImportReview) =>
  review.days.map(({ date, ascents }) => [date, ...ascents.map((ascent) => ascent.peakId)]);

describe('selection', () => {
  it('selects a suggested peak that is logged only on other dates', () => {
    const review = createReview(buildProposedDay(FIRST_DATE, ['a']));
    expect(getFirstAscent(review)).toMatchObject({ isSelected: true, isAlreadyLogged: false });
  });

  it('leaves a peak that is not suggested unselected', () => {
    const ascents = [{ peakId: 'b', isSuggested: false, evidence: null }];
    const review = createReview({ ...buildProposedDay(FIRST_DATE, []), ascents });
    expect(getFirstAscent(review)?.isSelected).toBe(false);
  });

  it('marks and unselects a peak already logged on that date', () => {
    const review = createReview(buildProposedDay(LOGGED_DATE, ['a']));
    expect(getFirstAscent(review)).toMatchObject({ isSelected: false, isAlreadyLogged: true });
  });

  it('lets the user select a peak that is already logged', () => {
    const review = toggleAscent(createReview(buildProposedDay(LOGGED_DATE, ['a'])), 0, 'a');
    expect(getFirstAscent(review)?.isSelected).toBe(true);
  });

  it('keeps the identity of the days that a toggle does not change', () => {
    const review = createReview(buildProposedDay(null, ['a']), buildProposedDay(null, ['b']));
    expect(toggleAscent(review, 0, 'a').days[1]).toBe(review.days[1]);
  });
});

describe('updateLoggedAscents', () => {
  it('unselects a peak that was logged after the review opened', () => {
    const review = createImportReview([buildProposedDay(LOGGED_DATE, ['a'])], buildAscentIndex([]));
    expect(getFirstAscent(updateLoggedAscents(review, ASCENT_INDEX))?.isSelected).toBe(false);
  });

  it('keeps a duplicate that the user selected', () => {
    const review = toggleAscent(createReview(buildProposedDay(LOGGED_DATE, ['a'])), 0, 'a');
    expect(getFirstAscent(updateLoggedAscents(review, ASCENT_INDEX))?.isSelected).toBe(true);
  });

  it('does not select a peak that the user saw unselected', () => {
    const review = createReview(buildProposedDay(LOGGED_DATE, ['a']));
    const updatedReview = updateLoggedAscents(review, buildAscentIndex([]));
    expect(getFirstAscent(updatedReview)?.isSelected).toBe(false);
  });
});

describe('changeDayDate', () => {
  it('unselects a peak that is logged on the new date', () => {
    const review = changeDayDate(createReview(buildProposedDay(null, ['a'])), 0, LOGGED_DATE);
    expect(getFirstAscent(review)).toMatchObject({ isSelected: false, isAlreadyLogged: true });
  });

  it('selects a peak that was logged only on the old date', () => {
    const review = changeDayDate(createReview(buildProposedDay(LOGGED_DATE, ['a'])), 0, FIRST_DATE);
    expect(getFirstAscent(review)).toMatchObject({ isSelected: true, isAlreadyLogged: false });
  });

  it('keeps a peak that the user unselected unselected', () => {
    const review = toggleAscent(createReview(buildProposedDay(null, ['a'])), 0, 'a');
    expect(getFirstAscent(changeDayDate(review, 0, FIRST_DATE))?.isSelected).toBe(false);
  });
});

describe('moveAscentToDate', () => {
  it('creates a day for a date that the review lacks', () => {
    const review = createReview(buildProposedDay(FIRST_DATE, ['a', 'b']));
    expect(listDays(moveAscentToDate(review, 0, 'b', SECOND_DATE))).toEqual([
      [FIRST_DATE, 'a'],
      [SECOND_DATE, 'b'],
    ]);
  });

  it('joins the day with that date and removes the emptied day', () => {
    const review = createReview(buildProposedDay(null, ['a']), buildProposedDay(FIRST_DATE, ['b']));
    expect(listDays(moveAscentToDate(review, 0, 'a', FIRST_DATE))).toEqual([
      [FIRST_DATE, 'b', 'a'],
    ]);
  });

  it('does not list a peak twice in one day', () => {
    const review = createReview(buildProposedDay(null, ['a']), buildProposedDay(FIRST_DATE, ['a']));
    expect(listDays(moveAscentToDate(review, 0, 'a', FIRST_DATE))).toEqual([[FIRST_DATE, 'a']]);
  });

  it('keeps the notes of the moved ascent', () => {
    const review = createReview(
      buildProposedDay(null, ['a'], 'Inversion'),
      buildProposedDay(FIRST_DATE, ['b']),
    );
    const { days } = moveAscentToDate(review, 0, 'a', FIRST_DATE);
    expect(days.map((day) => day.notes)).toEqual(['Inversion', '']);
  });

  it('unselects a peak that is logged on the new date', () => {
    const review = createReview(buildProposedDay(null, ['a']));
    expect(getFirstAscent(moveAscentToDate(review, 0, 'a', LOGGED_DATE))?.isSelected).toBe(false);
  });
});

describe('validation', () => {
  it.each([
    [null, 'dateMissing'],
    ['1899-12-31', 'dateTooEarly'],
    ['1900-01-01', null],
    [TEST_TODAY, null],
    ['2026-08-03', 'dateInFuture'],
  ])('gives the date %s the error %s', (date, expectedError) => {
    const { days } = createReview(buildProposedDay(date, ['a']));
    expect(days.map((day) => getDateError(day, TEST_TODAY))).toEqual([expectedError]);
  });

  it('ignores the date of a day with nothing selected', () => {
    const review = createReview(buildProposedDay(null, ['a']), buildProposedDay(FIRST_DATE, ['b']));
    expect(summarizeReview(toggleAscent(review, 0, 'a'), TEST_TODAY).canSave).toBe(true);
  });

  it('cannot save when nothing is selected', () => {
    const review = createReview(buildProposedDay(LOGGED_DATE, ['a']));
    expect(summarizeReview(review, TEST_TODAY).canSave).toBe(false);
  });

  it('summarizes the selection and the invalid days', () => {
    const review = createReview(
      buildProposedDay(LOGGED_DATE, ['a', 'b']),
      buildProposedDay(null, ['a', 'b']),
    );
    expect(summarizeReview(review, TEST_TODAY)).toEqual({
      selectedDayCount: 2,
      selectedAscentCount: 3,
      alreadyLoggedCount: 1,
      invalidDayIds: [1],
      canSave: false,
    });
  });
});

describe('toDayOutDetails', () => {
  it('returns the selected peaks with the details of their day', () => {
    const details = {
      weatherCondition: 'fog',
      temperatureC: -2,
      companions: ['Companion A'],
    } as const;
    const review = createReview({
      ...buildProposedDay(LOGGED_DATE, ['a', 'b'], 'Icy'),
      ...details,
    });
    expect(toDayOutDetails(review, TEST_TODAY)).toEqual([
      { date: LOGGED_DATE, peakIds: ['b'], notes: 'Icy', photoPath: null, ...details },
    ]);
  });

  it('merges days with the same date and details', () => {
    const review = createReview(
      buildProposedDay(FIRST_DATE, ['a']),
      buildProposedDay(FIRST_DATE, ['a', 'b']),
    );
    expect(toDayOutDetails(review, TEST_TODAY)).toMatchObject([{ peakIds: ['a', 'b'] }]);
  });

  it('keeps days with the same date and different notes apart', () => {
    const review = createReview(
      buildProposedDay(FIRST_DATE, ['a'], 'Sunrise'),
      buildProposedDay(FIRST_DATE, ['a'], 'Sunset'),
    );
    expect(toDayOutDetails(review, TEST_TODAY)).toHaveLength(2);
  });

  it('throws instead of dropping a selected day that has no date', () => {
    const review = createReview(buildProposedDay(null, ['a']));
    expect(() => toDayOutDetails(review, TEST_TODAY)).toThrow(RangeError);
  });
});
