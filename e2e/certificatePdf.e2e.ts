import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { createUpsert, MAX_HOLDER_NAME_LENGTH, PROFILE_ID } from '@/domain/records/logRecord';
import { buildDayRecord, getListPeakIds } from '@/testing/recordBuilders';

import type { PreviewApp } from './support/previewApp';
import { browserLaunch, testJourney } from './support/testBrowser';

/** The printed files are kept here for a person to look at. */
const OUTPUT_DIRECTORY = join(__dirname, '../output/certificates');
const LONG_TITLE =
  'Every summit that we could see from the kitchen window of the old hut at Zermatt';
const HOLDER_NAMES = {
  latin: 'Holder Name',
  markup: '<b>& "Holder’s Name" </p><script>',
  long: 'Very Long Holder Name with a Double-Barrelled Surname and Middle Names Included',
  unbroken: 'W'.repeat(MAX_HOLDER_NAME_LENGTH),
  japanese: '名前見本'.repeat(MAX_HOLDER_NAME_LENGTH / 4),
  arabic: 'اسم حامل الشهادة (مثال)',
  hindi: 'प्रमाणपत्र धारक',
};

async function openCertificate(app: PreviewApp, title: string): Promise<void> {
  const peakIds = getListPeakIds('wainwrights');
  await app.pressControl('Skip');
  await app.applyControl('pro', 'annual');
  await app.commitRecords([
    createUpsert('profile', { id: PROFILE_ID, holderName: HOLDER_NAMES.latin }),
    createUpsert('customList', { id: 'fells', title, peakIds }),
    buildDayRecord({ date: '2019-05-04', peakIds: peakIds.slice(1) }),
    buildDayRecord({ date: '2024-09-27', peakIds: peakIds.slice(0, 1) }),
  ]);
  await app.navigateTo('/certificate?listId=fells&roundNumber=1');
}

async function downloadAfterPress(app: PreviewApp, controlName: string): Promise<Buffer> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressControl(controlName),
  ]);
  return readFileSync(await download.path());
}

/** Opens the HTML that a phone would print, in a page that has no network. */
async function openSharedHtml(app: PreviewApp): Promise<Page> {
  const html = await downloadAfterPress(app, 'Share PDF');
  const page = await (await browserLaunch).newPage({ offline: true });
  await page.setContent(html.toString());
  await page.evaluate(() => document.fonts.ready);
  return page;
}

/** Returns the PDF as text, in which Chromium leaves the page and font dictionaries uncompressed. */
async function printPdf(page: Page, fileName: string): Promise<string> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const pdf = await page.pdf({ format: 'A4', path: join(OUTPUT_DIRECTORY, `${fileName}.pdf`) });
  return pdf.toString('latin1');
}

const countPages = (pdf: string) => pdf.match(/\/Type \/Page\b/g)?.length;

function isTextInsideItsArea(page: Page): Promise<boolean> {
  return page
    .locator('section')
    .evaluate(
      (area) => area.scrollHeight <= area.clientHeight && area.scrollWidth <= area.clientWidth,
    );
}

testJourney('a certificate prints on one page in its embedded fonts', async (app) => {
  await openCertificate(app, 'Lakeland fells');
  const pdf = await printPdf(await openSharedHtml(app), 'certificate');

  assert.equal(countPages(pdf), 1);
  assert.match(pdf, /\/FontName \/\w+\+Fraunces/);
  assert.match(pdf, /\/FontName \/\w+\+IBMPlexMono/);
});

testJourney('any holder name prints whole on one page, under the longest title', async (app) => {
  await openCertificate(app, LONG_TITLE);
  for (const [caseName, holderName] of Object.entries(HOLDER_NAMES)) {
    await app.pressControl('Edit name');
    await app.enterText('Name on certificates', holderName);
    await app.pressControl('Save');
    const page = await openSharedHtml(app);

    assert.equal(await page.getByText(holderName, { exact: true }).count(), 1, caseName);
    assert.ok(await isTextInsideItsArea(page), `${caseName} overflows the text area`);
    assert.equal(countPages(await printPdf(page, caseName)), 1, caseName);
    await page.close();
  }
});

testJourney('a certificate is shared as an image in the proportions of A4', async (app) => {
  await openCertificate(app, 'Lakeland fells');
  await app.pressControl('Image');
  const png = await downloadAfterPress(app, 'Share image');

  const [widthOffset, heightOffset] = [16, 20];
  assert.deepEqual([png.readUInt32BE(widthOffset), png.readUInt32BE(heightOffset)], [1240, 1754]);
});
