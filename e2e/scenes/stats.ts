import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import type { RecordChange } from '@/domain/records/logRecord';
import { buildDayRecord } from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

/** Builds `yearCount` years up to 2025, with uneven counts and many ranges and companions. */
function buildLongLog(yearCount: number): RecordChange[] {
  const peakIds = CATALOG_PEAKS.map((peak) => peak.id);
  return Array.from({ length: yearCount }, (_, yearIndex) =>
    Array.from({ length: 1 + ((yearIndex * yearIndex) % 13) }, (_, dayIndex) => {
      const startIndex = (yearIndex * 31 + dayIndex * 149) % (peakIds.length - 3);
      return buildDayRecord({
        date: `${2025 - yearIndex}-06-${10 + dayIndex}`,
        peakIds: peakIds.slice(startIndex, startIndex + 3),
        companions: ['Tuesday evening hillwalking and climbing club', `Guide ${startIndex}`],
      });
    }),
  ).flat();
}

async function openProStats(app: PreviewApp, records?: readonly RecordChange[]) {
  await app.applyControl('pro', 'annual');
  await (records ? app.commitRecords(records) : app.applyControl('log', 'sample'));
  await app.navigateTo('/stats');
}

function scrollToHeading(app: PreviewApp, name: string) {
  return app.page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

export default {
  'stats-empty': (app) => app.navigateTo('/stats'),
  async 'stats-locked'(app) {
    await app.applyControl('log', 'sample');
    await app.navigateTo('/stats');
  },
  async 'stats-pro'(app) {
    await openProStats(app);
    await scrollToHeading(app, app.t('stats.years'));
  },
  async 'stats-one-year'(app) {
    await openProStats(app, [buildDayRecord()]);
    await scrollToHeading(app, app.t('stats.years'));
  },
  async 'stats-sixty-years'(app) {
    await openProStats(app, buildLongLog(60));
    await scrollToHeading(app, app.t('stats.years'));
  },
  async 'stats-all-companions'(app) {
    await openProStats(app, buildLongLog(5));
    await app.pressControl(matchText(app.t('stats.companions')));
  },
} satisfies Scenes;
