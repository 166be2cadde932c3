import {
  addCalendarDays,
  type CalendarDate,
  getCalendarYear,
  toLocalDate,
} from '@/domain/calendarDate';
import type { DayOut, WeatherCondition } from '@/domain/days/dayOut';
import { createUpsert, type RecordChange } from '@/domain/records/logRecord';

import { ALPINE_TRIPS, createWainwrightWalks, MUNRO_WALKS, type SampleWalk } from './sampleWalks';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const GREEN_HILLS_PHOTO_PATH = 'photos/sample-1.jpg';
const SUNSET_PHOTO_PATH = 'photos/sample-2.jpg';
const SNOW_PHOTO_PATH = 'photos/sample-3.jpg';
const AUTUMN_PHOTO_PATH = 'photos/sample-4.jpg';

/** In the order of the images in `samplePhotos.json`. */
export const SAMPLE_PHOTO_PATHS = [
  GREEN_HILLS_PHOTO_PATH,
  SUNSET_PHOTO_PATH,
  SNOW_PHOTO_PATH,
  AUTUMN_PHOTO_PATH,
] as const;

// The timeline, in days before today. The two lists use different weekdays, so no date repeats.
const MUNRO_PERIOD = { firstDaysAgo: 3650, lastDaysAgo: 3 };
const FIRST_ROUND_PERIOD = { firstDaysAgo: 3600, lastDaysAgo: 781 };
const SECOND_ROUND_PERIOD = { firstDaysAgo: 676, lastDaysAgo: 18 };
const SECOND_ROUND_WALK_COUNT = 12;

const MEAN_SUMMIT_TEMPERATURES_C = [-3, -3, -1, 2, 6, 9, 11, 11, 8, 4, 1, -2];
const MILD_CONDITIONS = [
  'clear',
  'clear',
  'cloud',
  'cloud',
  'rain',
  'wind',
  'fog',
  'mixed',
] as const;
const FREEZING_CONDITIONS = ['clear', 'clear', 'snow', 'snow', 'wind', 'cloud', 'fog'] as const;
const COMPANION_GROUPS = [[], [], ['Dad'], ['Dad'], ['Hill club'], ['Mum', 'Dad'], ['The dog']];

const NOTES_BY_CONDITION: Record<WeatherCondition, readonly string[]> = {
  clear: [
    'Could see the sea from the top.',
    'Inversion below us all morning.',
    'Not a breath of wind. Long lunch at the cairn.',
    'Early start, and the summit to ourselves.',
    'Stayed up for the last of the light.',
  ],
  cloud: [
    'Cloud lifted just as we reached the cairn.',
    'Grey but dry. Ravens overhead.',
    'Boggy start, lovely ridge.',
    'Flat light and good legs.',
  ],
  rain: ['Soaked by the first gate.', 'Every stream in spate.', 'New jacket failed the test.'],
  snow: ['Knee-deep drifts near the top.', 'Rime on every fence post.', 'Broke trail all day.'],
  wind: ['Touched the cairn and ran.', 'Lost a hat.', 'Lunch behind a wall, out of the gale.'],
  fog: ['Compass work all day.', 'No view. One to come back for.', 'Found the cairn second try.'],
  mixed: ['Four seasons before lunch.', 'Hail, then a double rainbow.', 'Dodged showers all day.'],
};

interface DatedWalk extends SampleWalk {
  id: string;
  date: CalendarDate;
}

/** Spreads `walks` over the period at irregular whole-week intervals, counted from its end. */
function scheduleWalks(
  idPrefix: string,
  walks: readonly SampleWalk[],
  { firstDaysAgo, lastDaysAgo }: typeof MUNRO_PERIOD,
  today: CalendarDate,
): DatedWalk[] {
  const random = createSeededRandom(walks.length);
  const intervalWeeks = (firstDaysAgo - lastDaysAgo) / 7 / (walks.length - 1);
  return walks.map((walk, walkIndex) => {
    const laterWalkCount = walks.length - 1 - walkIndex;
    const delayWeeks =
      laterWalkCount === 0 ? 0 : random.getInteger(0, Math.floor(intervalWeeks) - 1);
    const weeksAgo = Math.floor(laterWalkCount * intervalWeeks) - delayWeeks;
    const date = addCalendarDays(today, -lastDaysAgo - weeksAgo * 7);
    return { ...walk, id: `sample-${idPrefix}-${walkIndex + 1}`, date };
  });
}

function shuffleWalks(walks: readonly SampleWalk[], seed: number): SampleWalk[] {
  const random = createSeededRandom(seed);
  return walks
    .map((walk) => ({ walk, sortKey: random.getInteger(0, 1e6) }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ walk }) => walk);
}

function selectPhotoPath(temperatureC: number, random: SeededRandom): string {
  if (temperatureC < 0) return random.pickItem([SNOW_PHOTO_PATH, SUNSET_PHOTO_PATH]);
  const daylightPhotoPath = temperatureC < 7 ? AUTUMN_PHOTO_PATH : GREEN_HILLS_PHOTO_PATH;
  return random.getBoolean(0.7) ? daylightPhotoPath : SUNSET_PHOTO_PATH;
}

function createBritishDay(walk: DatedWalk, isLatest: boolean, random: SeededRandom): DayOut {
  const noon = toLocalDate(walk.date);
  const temperatureC =
    (MEAN_SUMMIT_TEMPERATURES_C[noon.getMonth()] ?? 0) + random.getInteger(-3, 3);
  const conditions = temperatureC <= 0 ? FREEZING_CONDITIONS : MILD_CONDITIONS;
  const weatherCondition = isLatest ? 'clear' : random.pickItem<WeatherCondition>(conditions);
  const hasPhoto =
    weatherCondition === 'clear' || (weatherCondition === 'cloud' && random.getBoolean(0.25));
  const weatherNote = random.pickItem(['', ...NOTES_BY_CONDITION[weatherCondition]]);
  return {
    ...walk,
    weatherCondition,
    temperatureC,
    companions: isLatest ? ['Dad'] : random.pickItem(COMPANION_GROUPS),
    photoPath: hasPhoto ? selectPhotoPath(temperatureC, random) : null,
    notes: walk.notes || weatherNote,
    source: 'manual',
    createdAt: noon.getTime(),
  };
}

/** Schedules a trip every second July, on dates that `occupiedDates` leaves free. */
function createAlpineDays(today: CalendarDate, occupiedDates: readonly CalendarDate[]): DayOut[] {
  const random = createSeededRandom(4000);
  return ALPINE_TRIPS.flatMap((walks, tripIndex) => {
    const year = getCalendarYear(today) + 1 - 2 * (ALPINE_TRIPS.length - tripIndex);
    let startDate = `${year}-07-10`;
    const overlapsTrip = (date: CalendarDate) =>
      date >= addCalendarDays(startDate, -1) &&
      date <= addCalendarDays(startDate, walks.length * 2);
    while (occupiedDates.some(overlapsTrip)) startDate = addCalendarDays(startDate, 7);

    return walks.map((walk, walkIndex): DayOut => {
      const date = addCalendarDays(startDate, walkIndex * 2);
      return {
        ...walk,
        id: `sample-alps-${tripIndex + 1}-${walkIndex + 1}`,
        date,
        weatherCondition: 'clear',
        temperatureC: random.getInteger(-9, -2),
        companions: [walks.length === 1 ? 'Guide' : 'Hill club'],
        photoPath: walkIndex === walks.length - 1 ? SNOW_PHOTO_PATH : null,
        source: 'manual',
        createdAt: toLocalDate(date).getTime(),
      };
    });
  });
}

/** Returns a ten-year log that ends three days before `today`. Ids do not depend on `today`. */
export function createSampleLog(today: CalendarDate): RecordChange[] {
  const [highestWalk, ...otherWalks] = createWainwrightWalks();
  const firstRoundWalks = [
    ...shuffleWalks(otherWalks, 1),
    { peakIds: highestWalk?.peakIds ?? [], notes: 'All 214 done. Cake at the last cairn.' },
  ];
  const ridgeWalks = otherWalks.filter((walk) => walk.peakIds.length >= 3);
  const secondRoundWalks = shuffleWalks(ridgeWalks, 2).slice(0, SECOND_ROUND_WALK_COUNT);
  const britishWalks = [
    ...scheduleWalks('wainwrights-1', firstRoundWalks, FIRST_ROUND_PERIOD, today),
    ...scheduleWalks('wainwrights-2', secondRoundWalks, SECOND_ROUND_PERIOD, today),
    ...scheduleWalks('munros', MUNRO_WALKS, MUNRO_PERIOD, today),
  ];

  const random = createSeededRandom(282);
  const latestDate = addCalendarDays(today, -MUNRO_PERIOD.lastDaysAgo);
  const britishDates = britishWalks.map((walk) => walk.date);
  const days = [
    ...britishWalks.map((walk) => createBritishDay(walk, walk.date === latestDate, random)),
    ...createAlpineDays(today, britishDates),
  ];

  const activatedAt = toLocalDate(addCalendarDays(today, -MUNRO_PERIOD.firstDaysAgo)).getTime();
  return [
    ...days.map((day) => createUpsert('dayOut', day)),
    createUpsert('listActivation', { id: 'munros', activatedAt }),
    createUpsert('listActivation', { id: 'wainwrights', activatedAt: activatedAt + 1 }),
    createUpsert('roundStart', {
      id: 'sample-wainwrights-round-2',
      listId: 'wainwrights',
      number: 2,
      startedOn: addCalendarDays(today, -SECOND_ROUND_PERIOD.firstDaysAgo),
      startedAt: null,
    }),
  ];
}
