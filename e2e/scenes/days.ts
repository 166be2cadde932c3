import { BEN_NEVIS_ID, MATTERHORN_ID } from '@/testing/builders';
import {
  buildActivationRecords,
  buildCompleteList,
  buildDayRecord,
} from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

const DAY = {
  id: 'day',
  weatherCondition: 'snow',
  temperatureC: -4,
  companions: ['Dad', 'Hill club'],
  photoPath: 'photos/sample-2.jpg',
  notes: 'Snow on the plateau, and nobody else on top.',
} as const;

async function openWithSample(app: PreviewApp, href: string) {
  await app.applyControl('log', 'sample');
  await app.navigateTo(href);
}

async function openStoredDay(app: PreviewApp) {
  await app.commitRecords([buildDayRecord(DAY)]);
  await openWithSample(app, '/journal');
  await app.navigateTo('/log-day?dayId=day');
}

const openNewDay = (app: PreviewApp) => openWithSample(app, `/log-day?peakIds=${BEN_NEVIS_ID}`);

async function openPeakPicker(app: PreviewApp, query: string) {
  await openNewDay(app);
  await app.pressControl(app.t('logDay.addPeak'));
  await app.enterText(app.t('peakSearch.placeholder'), query);
}

export default {
  'peak-climbed': (app) => openWithSample(app, `/peaks/${MATTERHORN_ID}`),
  'peak-unclimbed': (app) => app.navigateTo('/peaks/dobih-2'),
  'peak-search-empty': (app) => app.navigateTo('/search'),
  async 'peak-search'(app) {
    await openWithSample(app, '/search');
    await app.enterText(app.t('peakSearch.placeholder'), 'carn dearg');
  },
  'log-day-new': openNewDay,
  'log-day-edit': openStoredDay,
  'log-day-empty': (app) => app.navigateTo('/log-day'),
  'log-day-peak-picker': (app) => openPeakPicker(app, 'ben'),
  'log-day-peak-picker-no-match': (app) => openPeakPicker(app, 'zzz'),
  async 'log-day-date'(app) {
    await openNewDay(app);
    await app.pressControl(matchText(app.t('common.today')));
  },
  async 'log-day-photo'(app) {
    await openStoredDay(app);
    await app.pressControl(app.t('photo.title'));
  },
  async 'log-day-saved'(app) {
    await app.commitRecords(buildActivationRecords('munros'));
    await app.navigateTo(`/log-day?peakIds=${BEN_NEVIS_ID}`);
    await app.pressControl(app.t('logDay.save'));
  },
  async 'log-day-saved-another'(app) {
    await openNewDay(app);
    await app.pressControl(app.t('logDay.saveAndAdd'));
  },
  async 'log-day-save-failed'(app) {
    await app.navigateTo(`/log-day?peakIds=${BEN_NEVIS_ID}`);
    await app.page.evaluate(() => {
      cairnbookDev.runtime.logStore.commitLocalChanges = () =>
        Promise.reject(new Error('database or disk is full'));
    });
    await app.pressControl(app.t('logDay.save'));
  },
  async 'log-day-certificate-warning'(app) {
    await app.applyControl('pro', 'annual');
    await app.commitRecords(buildCompleteList());
    await app.waitUntilSettled();
    await app.navigateTo('/log-day?dayId=final-day');
    await app.pressControl(app.t('logDay.delete'));
    await app.page.getByRole('dialog').waitFor();
  },
  async 'log-day-errors'(app) {
    await app.navigateTo('/log-day');
    await app.enterText(app.t('logDay.temperature'), '99');
    await app.pressControl(matchText(app.t('common.today')));
    await app.enterText(app.t('logDay.date'), '2099-01-01');
    await app.pressControl(app.t('common.done'));
  },
  async 'log-day-photo-denied'(app) {
    await app.applyControl('photoAccess', 'denied');
    await openNewDay(app);
    await app.pressControl(app.t('photo.add'));
  },
  async 'log-day-discard'(app) {
    await openNewDay(app);
    await app.pressControl(app.t('weather.cloud'));
    await app.pressControl(app.t('common.close'));
  },
  async 'log-day-deleted'(app) {
    await openStoredDay(app);
    await app.pressControl(app.t('logDay.delete'));
  },
  journal: (app) => openWithSample(app, '/journal'),
  'journal-empty': (app) => app.navigateTo('/journal'),
  async 'journal-no-match'(app) {
    await openWithSample(app, '/journal');
    await app.enterText(app.t('journal.search'), 'Kilimanjaro');
  },
  photo: (app) => openWithSample(app, '/photo?photoPath=photos/sample-1.jpg'),
  'photo-missing': (app) => app.navigateTo('/photo?photoPath=photos/missing.jpg'),
} satisfies Scenes;
