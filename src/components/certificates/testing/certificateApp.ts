import { renderApp, type RenderAppOptions } from '@/testing/renderApp';

import { screen } from '@testing-library/react-native';

import { findRecordValue, listRecordValues } from '@/db/recordRepository';
import { createUpsert, PROFILE_ID } from '@/domain/records/logRecord';
import { buildCompleteList } from '@/testing/recordBuilders';

export const CERTIFICATE_URL = '/certificate?listId=adirondack-46&roundNumber=1';

export const buildProfileRecord = (holderName: string) =>
  createUpsert('profile', { id: PROFILE_ID, holderName });

/** Renders the app on Pro, with a holder name and the Adirondack 46 complete, unless overridden. */
export async function renderCertificateApp({
  holderName = 'Holder Name',
  records = buildCompleteList(),
  ...options
}: RenderAppOptions & { holderName?: string } = {}) {
  const { services, runtime } = await renderApp({
    isPro: true,
    records: [...records, buildProfileRecord(holderName)],
    ...options,
  });
  const { logStore } = runtime;
  return {
    services,
    logStore,
    readCertificates: () => listRecordValues(logStore.database, 'certificate'),
    readProfile: () => findRecordValue(logStore.database, 'profile', PROFILE_ID),
  };
}

/** Finds the certificate whose text alternative matches `name`. */
export const queryCertificate = (name: string | RegExp = /^Certificate of completion/) =>
  screen.queryByRole('img', { name });
