import {
  advanceTime,
  chooseDate,
  enterText,
  launchApp,
  pressControl,
  renderApp,
} from '@/testing/renderApp';

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listDayOuts } from '@/db/dayOutRepository';
import { BEN_NEVIS_ID, TEST_TODAY } from '@/testing/builders';
import { buildActivationRecords } from '@/testing/recordBuilders';

async function openForm() {
  const app = await renderApp({
    url: `/peaks/${BEN_NEVIS_ID}`,
    records: buildActivationRecords('munros'),
  });
  await pressControl('Log a day here');
  return { ...app, readDays: () => listDayOuts(app.runtime.logStore.database) };
}

test('logs a day from a peak in two taps', async () => {
  const { readDays } = await openForm();
  await pressControl('Save day');
  expect(await readDays()).toMatchObject([
    { date: TEST_TODAY, peakIds: [BEN_NEVIS_ID], source: 'manual' },
  ]);
});

test('says what a saved day added to a list', async () => {
  await openForm();
  await pressControl('Save day');
  expect(screen.getByText('Munros: 1 new peak, 1/282')).toBeOnTheScreen();
});

test('keeps a saved day after a restart', async () => {
  const { services } = await openForm();
  await pressControl('Save day');
  await launchApp(services);
  expect(
    screen.getByRole('button', { name: /Munros, Round 1, 1 of 282 climbed/ }),
  ).toBeOnTheScreen();
});

test('acceptance 7: a date in the future shows an error and disables Save', async () => {
  await openForm();
  await chooseDate(/^Date/, '2026-08-03');
  expect(screen.getByText("Date can't be in the future")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save day' })).toBeDisabled();
});

test('asks for a peak when Save is pressed without one', async () => {
  await renderApp({ url: '/log-day' });
  await pressControl('Save day');
  expect(screen.getByText('Add at least one peak')).toBeOnTheScreen();
});

test('creates one day when Save is pressed twice quickly', async () => {
  const { readDays } = await openForm();
  const saveButton = screen.getByRole('button', { name: 'Save day' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  expect(await readDays()).toHaveLength(1);
});

test('adds a peak found by its name in another language', async () => {
  const { readDays } = await openForm();
  await pressControl('Add a peak, in any language');
  await enterText('Peak name', 'cervino');
  await pressControl(/^Matterhorn, Cervino/);
  await pressControl('Save day');
  expect(await readDays()).toMatchObject([{ peakIds: [BEN_NEVIS_ID, 'alps-matterhorn'] }]);
});

test('suggests a neighbouring peak', async () => {
  await openForm();
  await pressControl('Add Carn Mor Dearg');
  expect(screen.getByRole('button', { name: 'Remove Carn Mor Dearg' })).toBeOnTheScreen();
});

test('saves the weather with a negative decimal temperature', async () => {
  const { readDays } = await openForm();
  await pressControl('Snow');
  await enterText('Temperature in °C', '-3,5');
  await pressControl('Save day');
  expect(await readDays()).toMatchObject([{ weatherCondition: 'snow', temperatureC: -3.5 }]);
});

test('the temperature keeps its minus sign on the left in any layout direction', async () => {
  await openForm();
  expect(screen.getByLabelText('Temperature in °C')).toHaveStyle({
    direction: 'ltr',
    writingDirection: 'ltr',
  });
});

test('asks for the temperature with a keyboard that has a minus sign', async () => {
  await openForm();
  const expectedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Temperature in °C')).toHaveProp('keyboardType', expectedKeyboard);
});

test('saves both a companion chip and the text still in the input', async () => {
  const { readDays } = await openForm();
  await enterText('Add a companion', 'Dad;Hill club');
  await pressControl('Save day');
  expect(await readDays()).toMatchObject([{ companions: ['Dad', 'Hill club'] }]);
});

test('opens an empty form on the same date after "Save and add another"', async () => {
  await openForm();
  await chooseDate(/^Date/, '1998-05-02');
  await pressControl('Save and add another');
  expect(screen.getByText('Saturday, 2 May 1998')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove Ben Nevis' })).toBeNull();
});

test('asks before leaving a changed form', async () => {
  await openForm();
  await enterText('Notes', 'Windy on top');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByDisplayValue('Windy on top')).toBeOnTheScreen();
});

test('leaves a changed form once the user discards it', async () => {
  await openForm();
  await enterText('Notes', 'Windy on top');
  await pressControl('Close');
  await pressControl('Discard');
  expect(screen.getByRole('button', { name: 'Log a day here' })).toBeOnTheScreen();
});

test('leaves a changed form without a question after saving it', async () => {
  await openForm();
  await enterText('Notes', 'Windy on top');
  await pressControl('Save day');
  expect(screen.getByRole('button', { name: 'Log a day here' })).toBeOnTheScreen();
});

test('keeps the form and names the cause when the disk is full', async () => {
  const { runtime } = await openForm();
  jest
    .spyOn(runtime.logStore, 'commitLocalChanges')
    .mockRejectedValue(new Error('database or disk is full'));
  await enterText('Notes', 'Windy on top');
  await pressControl('Save day');
  expect(screen.getByText(/your phone is out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Windy on top')).toBeOnTheScreen();
});
