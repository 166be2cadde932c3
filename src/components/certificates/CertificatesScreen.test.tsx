import { applyChange, navigateTo, pressControl } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { createTombstone, createUpsert } from '@/domain/records/logRecord';
import { buildRoundStart } from '@/testing/builders';
import {
  buildAlmostCompleteList,
  buildCompleteList,
  buildDayRecord,
  MOUNT_MARCY_ID,
} from '@/testing/recordBuilders';

import { queryCertificate, renderCertificateApp } from './testing/certificateApp';

const CARD_LABEL = 'Round 1, Adirondack 46, 15 Jun 2024, Holder Name';
const LOCKED_CARD_LABEL = 'Round 1, Adirondack 46, 15 Jun 2024, Pro';
const url = '/certificates';

const queryCard = (name = CARD_LABEL) => screen.queryByRole('button', { name });

async function requestFinalDayDeletion() {
  const app = await renderCertificateApp({ url });
  await navigateTo('/log-day?dayId=final-day');
  await pressControl('Delete day');
  return app;
}

test('says how to earn a certificate when there is none', async () => {
  await renderCertificateApp({ url, records: buildAlmostCompleteList() });
  expect(screen.getByText('No certificates yet')).toBeOnTheScreen();
});

test('opens a certificate from its card', async () => {
  await renderCertificateApp({ url });
  await pressControl(CARD_LABEL);
  expect(queryCertificate()).toBeOnTheScreen();
});

test('issues nothing to a free user, and shows the round as locked', async () => {
  const { readCertificates } = await renderCertificateApp({ url, isPro: false });
  expect(queryCard(LOCKED_CARD_LABEL)).toBeOnTheScreen();
  expect(await readCertificates()).toEqual([]);
});

test('issues a certificate for a round completed before the upgrade', async () => {
  const { services, readCertificates } = await renderCertificateApp({ isPro: false });
  await applyChange(() => services.billing.grantProduct('annual'));
  expect(await readCertificates()).toMatchObject([{ holderName: 'Holder Name' }]);
});

test('issues a certificate for a round completed by an import', async () => {
  const app = await renderCertificateApp({ records: buildAlmostCompleteList() });
  const importedDay = buildDayRecord({ peakIds: [MOUNT_MARCY_ID], source: 'csv' });
  await applyChange(() => app.logStore.commitLocalChanges([importedDay]));
  expect(await app.readCertificates()).toHaveLength(1);
});

test('issues a certificate for a round completed by sync', async () => {
  const app = await renderCertificateApp({ records: buildAlmostCompleteList() });
  const pulledDay = { ...buildDayRecord({ peakIds: [MOUNT_MARCY_ID] }), updatedAt: 1000 };
  await applyChange(() => app.logStore.commitPulledRecords([pulledDay], async () => {}));
  expect(await app.readCertificates()).toHaveLength(1);
});

test('keeps the certificate of an earlier round after a new one starts', async () => {
  const roundStart = createUpsert('roundStart', buildRoundStart({ listId: 'adirondack-46' }));
  await renderCertificateApp({ url, records: [...buildCompleteList(), roundStart] });
  expect(queryCard()).toBeOnTheScreen();
});

test('keeps an existing certificate viewable after a lapse', async () => {
  const { services } = await renderCertificateApp({ url });
  await applyChange(() => services.billing.expireEntitlement());
  await pressControl(CARD_LABEL);
  expect(queryCertificate(/Holder Name/)).toBeOnTheScreen();
});

describe('the certificate of a deleted list', () => {
  async function deleteCompleteList() {
    const list = createUpsert('customList', { id: 'own', title: 'Own', peakIds: [MOUNT_MARCY_ID] });
    const records = [list, buildDayRecord({ peakIds: [MOUNT_MARCY_ID] })];
    const { logStore, readCertificates } = await renderCertificateApp({ url, records });
    expect(await readCertificates()).toHaveLength(1);
    await applyChange(() => logStore.commitLocalChanges([createTombstone('customList', 'own')]));
  }

  test('is not listed', async () => {
    await deleteCompleteList();
    expect(screen.getByText('No certificates yet')).toBeOnTheScreen();
  });

  test('does not open from a link', async () => {
    await deleteCompleteList();
    await navigateTo('/certificate?listId=own&roundNumber=1');
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

test('acceptance 6: warns before deleting the day that completed the round', async () => {
  await requestFinalDayDeletion();
  expect(screen.getByText('This removes a certificate')).toBeOnTheScreen();
});

test('acceptance 6: deleting the day with the final peak removes the certificate', async () => {
  await requestFinalDayDeletion();
  await pressControl('Continue');
  expect(queryCard()).toBeNull();
  expect(screen.getByText('No certificates yet')).toBeOnTheScreen();
});

test('acceptance 6: Undo brings the certificate back', async () => {
  await requestFinalDayDeletion();
  await pressControl('Continue');
  await pressControl('Undo');
  expect(queryCard()).toBeOnTheScreen();
});

test('keeps the record of a certificate whose round reopens', async () => {
  const { readCertificates } = await requestFinalDayDeletion();
  await pressControl('Continue');
  expect(await readCertificates()).toHaveLength(1);
});
