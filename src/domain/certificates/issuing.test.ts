import { listRecordValues } from '@/db/recordRepository';
import {
  BEN_NEVIS_ID,
  buildAscentIndex,
  buildDayOut,
  buildList,
  TEST_TODAY,
} from '@/testing/builders';
import { openTestLogStore } from '@/testing/openTestLogStore';

import { type Certificate, createUpsert } from '../records/logRecord';
import { listCompletedRounds } from './completedRounds';
import { createMissingCertificates } from './issuing';

const COMPLETED_ROUNDS = listCompletedRounds(
  [buildList({ peakIds: [BEN_NEVIS_ID] })],
  buildAscentIndex([buildDayOut()]),
);

function buildCertificate(holderName: string): Certificate {
  return {
    id: 'test-list:1',
    listId: 'test-list',
    roundNumber: 1,
    holderName,
    issuedOn: '2025-01-01',
  };
}

function issueCertificates(holderName: string, certificates: Certificate[] = []) {
  return createMissingCertificates(COMPLETED_ROUNDS, {
    certificates,
    holderName,
    today: TEST_TODAY,
  });
}

test('issues a certificate in the holder name, dated today', () => {
  expect(issueCertificates('Holder Name')).toMatchObject([
    { value: { id: 'test-list:1', holderName: 'Holder Name', issuedOn: TEST_TODAY } },
  ]);
});

test('leaves a named certificate alone when the holder name changes', () => {
  expect(issueCertificates('Other Name', [buildCertificate('Holder Name')])).toEqual([]);
});

test('does not issue a nameless certificate twice', () => {
  expect(issueCertificates('', [buildCertificate('')])).toEqual([]);
});

test('adds the holder name to a nameless certificate and keeps its issue date', () => {
  expect(issueCertificates('Holder Name', [buildCertificate('')])).toMatchObject([
    { value: buildCertificate('Holder Name') },
  ]);
});

test.each([
  ['named', 'Holder Name', ''],
  ['nameless', '', 'Holder Name'],
])('keeps the name when the %s issue is stored first', async (_, localName, pulledName) => {
  const logStore = await openTestLogStore();
  await logStore.commitLocalChanges(issueCertificates(localName));
  await logStore.commitPulledRecords(issueCertificates(pulledName), async () => {});
  expect(await listRecordValues(logStore.database, 'certificate')).toMatchObject([
    { holderName: 'Holder Name' },
  ]);
});

test('keeps a corrected name when a partly restored device issues the certificate again', async () => {
  const logStore = await openTestLogStore();
  await logStore.commitLocalChanges([createUpsert('certificate', buildCertificate('Holder Name'))]);
  await logStore.commitPulledRecords(issueCertificates('Moarg'), async () => {});
  expect(await listRecordValues(logStore.database, 'certificate')).toMatchObject([
    { holderName: 'Holder Name' },
  ]);
});
