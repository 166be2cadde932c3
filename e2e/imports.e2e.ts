import assert from 'node:assert/strict';

import { addCalendarDays } from '@/domain/calendarDate';

import { chooseFiles } from './scenes/imports';
import { testJourney } from './support/testBrowser';

const ROW_COUNT = 6000;
const MAX_RENDERED_ROW_COUNT = 50;
const PEAK_NAMES = ['Ben Nevis', 'Ben Lomond', 'Schiehallion'];

function buildLongLog(): string {
  const lines = Array.from({ length: ROW_COUNT }, (_, index) => {
    const date = addCalendarDays('1990-01-01', Math.floor(index / PEAK_NAMES.length));
    return `${date};${PEAK_NAMES[index % PEAK_NAMES.length]};Crème brûlée`;
  });
  return ['Date;Hill;Notes', ...lines, '2001-05-12;Ben More;'].join('\r\n');
}

testJourney('a spreadsheet of 6,000 ascents is resolved, reviewed and saved', async (app) => {
  await app.pressControl('Skip');
  await app.pressControl('Journal');
  await app.pressControl('Import CSV');
  await chooseFiles(app, 'Choose a file', { 'my-hills.csv': buildLongLog() });
  await app.pressControl('Continue');
  await app.pressControl(/^Ben More, .*966 m/);
  await app.pressControl('Continue');

  await app.page.getByText('6,001 ascents · 2,001 days out').waitFor();
  await app.pressControl(/^Ben Nevis/);
  await app.page.getByText('6,000 ascents · 2,001 days out').waitFor();
  assert.ok((await app.page.getByRole('checkbox').count()) < MAX_RENDERED_ROW_COUNT);

  await app.pressControl('Add 2,001 days');
  await app.page.getByText('2,001 days added').first().waitFor();
  await app.restartApp();
  await app.navigateTo('/journal');
  await app.findControl(/Ben Nevis, Ben Lomond, Schiehallion, Crème brûlée/).waitFor();
});
