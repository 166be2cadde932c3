import { buildPeak } from '@/testing/builders';

import { ALTERNATE_SUMMITS, CATALOG_PEAKS } from '../../catalog/catalog';
import {
  buildGpx,
  buildImportFile,
  buildPoint,
  buildTrack,
  EAST_PEAK,
  importContent,
  importFiles,
  listSuggestions,
} from './testing/gpxBuilders';

const MORNING = '2024-06-15T09:00:00Z';
const AFTERNOON = '2024-06-15T14:00:00Z';

async function importElements(...elements: string[]) {
  const { days, refusals } = await importContent(buildGpx(...elements));
  expect(refusals).toEqual([]);
  return days;
}

const importTrack = (...points: string[]) => importElements(buildTrack(...points));

async function listTrackDates(...points: string[]) {
  return (await importTrack(...points)).map((day) => day.date);
}

describe('distance', () => {
  it.each([
    [99, 'summit', true],
    [101, 'nearMiss', false],
    [299, 'nearMiss', false],
  ])('lists a peak %d m away as %s', async (distanceM, kind, isSuggested) => {
    const [day] = await importTrack(buildPoint({ distanceM }));
    expect(day?.ascents).toMatchObject([
      { isSuggested, evidence: { kind, distanceM: expect.closeTo(distanceM) } },
    ]);
  });

  it('returns no day and no refusal when every peak is over 300 m away', async () => {
    expect(await importTrack(buildPoint({ distanceM: 301 }))).toEqual([]);
  });

  it('counts an alternate summit as its peak', async () => {
    const points = ALTERNATE_SUMMITS.map((near) => buildPoint({ near }));
    const { days } = await importContent(buildGpx(buildTrack(...points)), { peaks: CATALOG_PEAKS });
    expect(listSuggestions(days)[0]?.peakIds).toEqual(
      expect.arrayContaining(ALTERNATE_SUMMITS.map((summit) => summit.peakId)),
    );
  });

  it.each([
    ['the antimeridian', { lat: -16.8, lon: 179.9998 }, { lat: -16.8, lon: -179.9998 }],
    ['the pole', { lat: -89.9998, lon: 0 }, { lat: -89.9998, lon: 170 }],
  ])('matches a custom peak across %s', async (_, position, near) => {
    const peaks = [buildPeak({ id: 'custom', isCustom: true, ...position })];
    const { days } = await importContent(buildGpx(buildTrack(buildPoint({ near }))), { peaks });
    expect(listSuggestions(days)).toEqual([{ date: null, peakIds: ['custom'] }]);
  });

  it.each(['lat="north" lon="0"', 'lat="" lon=""', 'lon="0"', 'lat="0" lon="360"'])(
    'skips a point with %s',
    async (attributes) => {
      const peaks = [buildPeak({ lat: 0, lon: 0 })];
      const result = await importContent(buildGpx(`<wpt ${attributes}/>`), { peaks });
      expect(result).toEqual({ days: [], refusals: [] });
    },
  );

  it('reads coordinates with a decimal comma', async () => {
    expect(await importElements('<wpt lat="56,5" lon="-4,5"/>')).toHaveLength(1);
  });
});

describe('waypoints and routes', () => {
  const route = `<rte>${buildPoint({ kind: 'rtept' })}</rte>`;

  it('suggests a peak at a waypoint', async () => {
    const days = await importElements(buildPoint({ kind: 'wpt', time: MORNING }));
    expect(listSuggestions(days)).toEqual([{ date: '2024-06-15', peakIds: ['west'] }]);
  });

  it('lists a peak on a planned route without suggesting it', async () => {
    const [day] = await importElements(route);
    expect(day?.ascents).toMatchObject([
      { isSuggested: false, evidence: { kind: 'plannedRoute' } },
    ]);
  });

  it('omits the planned route to a peak that the track reached', async () => {
    const days = await importElements(route, buildTrack(buildPoint({ time: MORNING })));
    expect(days).toMatchObject([{ ascents: [{ evidence: { kind: 'summit' } }] }]);
  });

  it('omits an untimed waypoint on a summit that the timed track reached', async () => {
    const track = buildTrack(buildPoint({ time: MORNING }));
    expect(await importElements(buildPoint({ kind: 'wpt' }), track)).toHaveLength(1);
  });
});

describe('dates', () => {
  it('dates a visit that spans midnight by its closest point', async () => {
    const days = await importTrack(
      buildPoint({ distanceM: 200, time: '2024-06-15T22:40:00Z' }),
      buildPoint({ distanceM: 60, time: '2024-06-15T22:55:00Z' }),
      buildPoint({ distanceM: 5, time: '2024-06-15T23:05:00Z' }),
    );
    expect(days).toMatchObject([
      { date: '2024-06-16', ascents: [{ evidence: { localTime: '00:05' } }] },
    ]);
  });

  it('lists a summit on both dates when it is revisited from a camp 200 m away', async () => {
    const dates = await listTrackDates(
      buildPoint({ time: '2024-06-15T22:00:00Z' }),
      buildPoint({ distanceM: 200, time: '2024-06-16T00:00:00Z' }),
      buildPoint({ time: '2024-06-16T02:00:00Z' }),
    );
    expect(dates).toEqual(['2024-06-15', '2024-06-16']);
  });

  it('lists a summit on both dates when consecutive points are a day apart', async () => {
    const nextDayPoint = buildPoint({ time: '2024-06-16T09:00:00Z' });
    expect(await listTrackDates(buildPoint({ time: MORNING }), nextDayPoint)).toHaveLength(2);
  });

  it('lists a summit once when it is visited twice on one date', async () => {
    const days = await importTrack(
      buildPoint({ distanceM: 50, time: MORNING }),
      buildPoint({ distanceM: 10, time: AFTERNOON }),
    );
    expect(days).toMatchObject([{ ascents: [{ evidence: { localTime: '15:00' } }] }]);
  });

  it('gives an untimed point the previous usable time in its segment', async () => {
    const dates = await listTrackDates(
      buildPoint({ distanceM: 2000, time: MORNING }),
      buildPoint({ distanceM: 1000, time: '1970-01-01T00:00:00Z' }),
      buildPoint(),
    );
    expect(dates).toEqual(['2024-06-15']);
  });

  it('does not carry a time into the next segment', async () => {
    const timedPoint = buildPoint({ distanceM: 2000, time: MORNING });
    expect(await listTrackDates(timedPoint, '</trkseg><trkseg>', buildPoint())).toEqual([null]);
  });

  it('puts the untimed matches of a file in one day', async () => {
    const days = await importTrack(buildPoint(), buildPoint({ near: EAST_PEAK }));
    expect(listSuggestions(days)).toEqual([{ date: null, peakIds: ['west', 'east'] }]);
  });
});

describe('several files', () => {
  const importPointFiles = (...points: string[]) =>
    importFiles(points.map((point) => buildImportFile(buildGpx(buildTrack(point)))));

  it('merges days with the same date, in the order climbed', async () => {
    const { days } = await importPointFiles(
      buildPoint({ time: AFTERNOON }),
      buildPoint({ near: EAST_PEAK, time: MORNING }),
    );
    expect(listSuggestions(days)).toEqual([{ date: '2024-06-15', peakIds: ['east', 'west'] }]);
  });

  it('keeps the undated days of different files apart', async () => {
    const { days } = await importPointFiles(buildPoint(), buildPoint({ near: EAST_PEAK }));
    expect(days.map((day) => day.date)).toEqual([null, null]);
  });
});
