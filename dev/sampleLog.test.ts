import { addCalendarDays } from '@/domain/calendarDate';
import { indexPeaks, resolvePeaks } from '@/domain/catalog/catalog';
import { dayOutDetailsSchema } from '@/domain/days/dayOutSchema';
import { calculateDistanceM } from '@/domain/geography';
import { assembleLists, selectActiveLists } from '@/domain/lists/peakList';
import { calculateListProgress } from '@/domain/rounds/rounds';
import { buildAscentIndex } from '@/testing/builders';

import { createSampleLog, SAMPLE_PHOTO_PATHS } from './sampleLog';
import samplePhotos from './samplePhotos.json';

const peaksById = indexPeaks();

describe.each(['2026-08-02', '2027-01-01', '2028-02-29'])('the sample log on %s', (today) => {
  const changes = createSampleLog(today);
  const days = changes.flatMap(({ type, value }) => (type === 'dayOut' && value) || []);
  const lists = assembleLists(
    [],
    changes.flatMap(({ type, value }) => (type === 'listActivation' && value) || []),
    changes.flatMap(({ type, value }) => (type === 'roundStart' && value) || []),
  );

  test('contains only valid days', () => {
    expect(days.filter((day) => !dayOutDetailsSchema.safeParse(day).success)).toEqual([]);
  });

  test('refers only to catalogue peaks', () => {
    expect(days.flatMap((day) => day.peakIds).filter((id) => !peaksById.has(id))).toEqual([]);
  });

  test('keeps consecutive summits within 7 km', () => {
    const distancesM = days.flatMap((day) =>
      resolvePeaks(day.peakIds, peaksById).map((peak, index, peaks) =>
        calculateDistanceM(peak, peaks[index - 1] ?? peak),
      ),
    );
    expect(Math.max(...distancesM)).toBeLessThan(7000);
  });

  test('repeats no date', () => {
    expect(new Set(days.map((day) => day.date)).size).toBe(days.length);
  });

  test('ends three days before today with a photo', () => {
    expect(buildAscentIndex(days).days.at(-1)).toMatchObject({
      date: addCalendarDays(today, -3),
      photoPath: expect.any(String),
    });
  });

  test('has the Munros in round 1 and the Wainwrights in round 2', () => {
    const roundStates = selectActiveLists(lists).map((list) => [
      list.id,
      calculateListProgress(list, buildAscentIndex(days)).rounds.map((round) => round.state),
    ]);
    expect(roundStates).toEqual([
      ['munros', ['open']],
      ['wainwrights', ['complete', 'open']],
    ]);
  });
});

test('uses the same ids on any date', () => {
  const listIds = (today: string) => createSampleLog(today).map((change) => change.id);
  expect(listIds('2030-05-05')).toEqual(listIds('2026-08-02'));
});

test('has an image for each photo path', () => {
  expect(samplePhotos).toHaveLength(SAMPLE_PHOTO_PATHS.length);
});
