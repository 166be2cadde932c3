import fc from 'fast-check';

import languages from '@/i18n/languages.json';
import { BEN_LOMOND_ID, buildDayOut, TEST_TODAY } from '@/testing/builders';

import { addCalendarDays, MIN_CALENDAR_DATE } from '../../calendarDate';
import { CATALOG_PEAKS, indexPeaks } from '../../catalog/catalog';
import { createCsvExport } from '../../csvExport';
import { type DayOut, WEATHER_CONDITIONS } from '../../days/dayOut';
import { assembleLists } from '../../lists/peakList';
import { importLines, listPeakIds, TEST_OPTIONS } from './testing/csvFiles';

const LANGUAGE_TAGS = Object.keys(languages);
const PEAK_IDS = CATALOG_PEAKS.map(({ id }) => id);

async function exportAndImport(days: DayOut[], languageTag = 'en') {
  const text = await createCsvExport(
    {
      days,
      peaksById: indexPeaks(),
      lists: assembleLists([], [], []),
      languageTag,
      getListTitle: ({ id }) => id,
    },
    TEST_OPTIONS,
  );
  return importLines([text]);
}

function describeAscents(day: Omit<DayOut, 'id' | 'createdAt' | 'source' | 'photoPath'>) {
  const { date, weatherCondition, temperatureC, companions, notes } = day;
  return day.peakIds.map((peakId) =>
    JSON.stringify([date, peakId, weatherCondition, temperatureC, companions, notes]),
  );
}

const textArbitrary = fc.string({
  maxLength: 8,
  unit: fc.oneof(
    fc.constantFrom(...'"\',;=+-@ \t\r\n山\uFEFF', '\r\n', 'none'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
});

const companionArbitrary = textArbitrary
  .map((text) => text.replaceAll(';', '').trim())
  .filter((text) => text !== '');

const dayArbitrary = fc
  .record({
    date: fc.nat(46_000).map((dayCount) => addCalendarDays(MIN_CALENDAR_DATE, dayCount)),
    peakIds: fc.uniqueArray(fc.constantFrom(...PEAK_IDS), { minLength: 1, maxLength: 4 }),
    weatherCondition: fc.constantFrom(null, ...WEATHER_CONDITIONS),
    temperatureC: fc.option(fc.double({ min: -90, max: 60, noNaN: true })),
    companions: fc.array(companionArbitrary, { maxLength: 3 }),
    notes: textArbitrary,
  })
  .map((details) => buildDayOut(details));

describe('export followed by import', () => {
  it('restores every ascent with the details of its day', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(dayArbitrary, { minLength: 1, maxLength: 8 }),
        fc.constantFrom(...LANGUAGE_TAGS),
        async (days, languageTag) => {
          const proposal = await exportAndImport(days, languageTag);

          const ascents = proposal.days.flatMap((day) =>
            describeAscents({
              ...day,
              date: day.date ?? '',
              peakIds: listPeakIds({ days: [day] }),
            }),
          );
          expect(ascents.sort()).toEqual(days.flatMap(describeAscents).sort());
        },
      ),
      { numRuns: 300 },
    );
  });

  it.each(LANGUAGE_TAGS)('restores every catalogue peak in %s', async (languageTag) => {
    const proposal = await exportAndImport([buildDayOut({ peakIds: PEAK_IDS })], languageTag);

    expect(listPeakIds(proposal)).toEqual(PEAK_IDS);
  });

  it('keeps apart two days of one date with different notes', async () => {
    const { days } = await exportAndImport([
      buildDayOut({ notes: 'Morning' }),
      buildDayOut({ notes: 'Evening', peakIds: [BEN_LOMOND_ID] }),
    ]);

    expect(days).toMatchObject([{ notes: 'Morning' }, { notes: 'Evening' }]);
  });

  it('keeps both ascents of a peak logged twice with the same details', async () => {
    expect((await exportAndImport([buildDayOut(), buildDayOut()])).days).toHaveLength(2);
  });

  it.each(['=1+1', "'=1+1", "'tis steep"])('restores the notes %s', async (notes) => {
    expect((await exportAndImport([buildDayOut({ notes })])).days).toMatchObject([{ notes }]);
  });

  it('restores a day logged across the date line', async () => {
    const date = addCalendarDays(TEST_TODAY, 1);

    expect((await exportAndImport([buildDayOut({ date })])).days).toMatchObject([{ date }]);
  });
});
