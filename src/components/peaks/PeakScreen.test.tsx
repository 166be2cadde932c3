import { enterText, pressControl, renderApp } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { MATTERHORN_ID } from '@/testing/builders';
import { buildDayRecord } from '@/testing/recordBuilders';

const MATTERHORN_URL = `/peaks/${MATTERHORN_ID}`;

test('acceptance 1: on a French device the Matterhorn is Cervin, with its German and Japanese names', async () => {
  await renderApp({
    settings: { hasCompletedOnboarding: false },
    prepareServices(services) {
      services.getDeviceLocale = () => ({ languageTags: ['fr-FR'], regionCode: 'FR' });
    },
  });
  await pressControl('Choisir mes listes');
  await pressControl(/^4000 des Alpes/);
  await pressControl('Rechercher');
  await enterText('Rechercher dans la liste', 'Matterhorn');
  await pressControl(/^Cervin, non gravi/);

  expect(screen.getByRole('heading', { name: 'Cervin' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Allemand, Matterhorn')).toBeOnTheScreen();
  expect(screen.getByLabelText('Japonais, マッターホルン')).toBeOnTheScreen();
});

test('shows the height, range, coordinates and list of a peak', async () => {
  await renderApp({ url: MATTERHORN_URL });
  for (const text of ['4,478 m', 'Pennine Alps', '45.9764° N', '7.6586° E', 'Alpine 4000ers']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('says that the app gives no route or safety information', async () => {
  await renderApp({ url: MATTERHORN_URL });
  expect(screen.getByText(/no route, navigation or safety information/)).toBeOnTheScreen();
});

test('opens the day of an ascent', async () => {
  await renderApp({
    url: MATTERHORN_URL,
    records: [buildDayRecord({ peakIds: [MATTERHORN_ID], notes: 'Not a breath of wind' })],
  });
  await pressControl('15 June 2024');
  expect(screen.getByDisplayValue('Not a breath of wind')).toBeOnTheScreen();
});

test('reaches a peak that is on no list through search', async () => {
  await renderApp();
  await pressControl('Find a peak');
  await enterText('Peak name', 'everest');
  await pressControl(/^Mount Everest/);
  expect(screen.getByRole('heading', { name: 'Mount Everest' })).toBeOnTheScreen();
});

test('tells peaks of the same name apart by range and height in search', async () => {
  await renderApp({ url: '/search' });
  await enterText('Peak name', 'ben more');
  expect(
    screen.getByRole('button', { name: 'Ben More, Mull and Nearby Islands, 966 m' }),
  ).toBeOnTheScreen();
});

test('shows a way back for an unknown peak', async () => {
  await renderApp({ url: '/peaks/unknown' });
  await pressControl('Go to Lists');
  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});
