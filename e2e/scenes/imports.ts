import {
  CARN_MOR_DEARG_ID,
  LOWLAND_GPX,
  RIDGE_GPX,
  TRUNCATED_GPX,
  UNDATED_GPX,
  UNTIDY_CSV,
} from '@/components/imports/testing/sampleFiles';
import { buildDayRecord } from '@/testing/recordBuilders';

import { matchText, type PreviewApp } from '../support/previewApp';
import type { Scenes } from '../support/scenes';

/** Presses `pickLabel` and answers the browser's file dialog with files in Windows-1252. */
export async function chooseFiles(
  app: PreviewApp,
  pickLabel: string,
  textsByFileName: Record<string, string>,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl(pickLabel),
  ]);
  await fileChooser.setFiles(
    Object.entries(textsByFileName).map(([name, text]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text, 'latin1'),
    })),
  );
  await app.waitUntilSettled();
}

async function openGpxImport(app: PreviewApp) {
  await app.applyControl('pro', 'annual');
  await app.navigateTo('/import/gpx');
}

async function importGpx(app: PreviewApp, textsByFileName: Record<string, string>, text: string) {
  await openGpxImport(app);
  await chooseFiles(app, app.t('imports.gpx.pick'), textsByFileName);
  await app.page.getByText(text).first().waitFor();
}

const openGpxReview = (app: PreviewApp) =>
  importGpx(app, { 'ben-nevis.gpx': RIDGE_GPX }, app.t('imports.review.title'));

async function importCsv(app: PreviewApp, text: string) {
  await app.navigateTo('/import/csv');
  await chooseFiles(app, app.t('imports.csv.pick'), { 'my-hills.csv': text });
}

async function openColumns(app: PreviewApp) {
  await importCsv(app, UNTIDY_CSV);
  await app.findControl(matchText(app.t('imports.columns.dayFirst'))).waitFor();
}

async function openDoubtfulRows(app: PreviewApp) {
  await openColumns(app);
  await app.pressControl(matchText(app.t('imports.columns.dayFirst')));
  await app.pressControl(app.t('imports.continue'));
}

async function openCsvReview(app: PreviewApp) {
  await openDoubtfulRows(app);
  await app.pressControl(app.t('imports.rows.skipAll'));
  await app.page.getByRole('heading', { name: app.t('imports.review.title') }).waitFor();
}

export default {
  'import-gpx-start': openGpxImport,
  async 'import-gpx-progress'(app) {
    await openGpxImport(app);
    await app.page.evaluate(() => {
      const file = { name: 'walk.gpx', sizeBytes: 1, deleteCopy() {} };
      cairnbookDev.fakes.filePicker.setFiles([
        { ...file, readBytes: async () => new Uint8Array() },
        { ...file, readBytes: () => new Promise(() => {}) },
      ]);
    });
    await app.pressControl(app.t('imports.gpx.pick'));
    await app.page.getByText(app.t('imports.percentRead', { percent: 50 })).waitFor();
  },
  'import-gpx-no-summits': (app) =>
    importGpx(
      app,
      { 'canal.gpx': LOWLAND_GPX, 'ridge.gpx': TRUNCATED_GPX },
      app.t('imports.gpx.noSummitsTitle'),
    ),
  'import-gpx-review': openGpxReview,
  async 'import-gpx-review-problems'(app) {
    await app.commitRecords([buildDayRecord({ peakIds: [CARN_MOR_DEARG_ID] })]);
    await importGpx(
      app,
      { 'ben-nevis.gpx': RIDGE_GPX, 'ben-lomond.gpx': UNDATED_GPX, 'ridge.gpx': TRUNCATED_GPX },
      app.t('imports.review.title'),
    );
  },
  async 'import-gpx-change-date'(app) {
    await openGpxReview(app);
    await app.pressControl(matchText(app.t('imports.review.changeDate')));
  },
  async 'import-csv-refused'(app) {
    await importCsv(app, 'Date,Peak\n2024-06-15,"Ben Nevis');
    await app.page.getByRole('heading', { name: app.t('imports.failed') }).waitFor();
  },
  'import-csv-columns': openColumns,
  async 'import-csv-encoding'(app) {
    await openColumns(app);
    await app.pressControl(/WINDOWS-|SHIFT_JIS|EUC-KR|GB18030|BIG5/);
  },
  'import-csv-rows': openDoubtfulRows,
  async 'import-csv-correction'(app) {
    await importCsv(app, 'Date,Peak\n1998,Ben Hope');
    await app.pressControl(app.t('imports.continue'));
    await app.pressControl(matchText(app.t('imports.rows.correct')));
  },
  'import-csv-review': openCsvReview,
  async 'import-csv-skipped'(app) {
    await openCsvReview(app);
    await app.pressControl(matchText(app.t('imports.reports.skipped')));
  },
} satisfies Scenes;
