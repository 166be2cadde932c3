import type { SqlConnection } from '@/db/database';
import type { Clock } from '@/domain/clock';
import type { Services } from '@/services/services';

import { createFakeAccessibilityMonitor } from './accessibilityMonitor.fake';
import { createFakeBilling, type FakeBillingState } from './billing.fake';
import { createFakeCertificateExporter } from './certificateExporter.fake';
import { fakeDatePicker } from './datePicker.fake';
import { createFakeFilePicker } from './filePicker.fake';
import { createFakeFileSharer } from './fileSharer.fake';
import { createFakeKeyValueStorage } from './keyValueStorage.fake';
import { createFakeNetworkMonitor } from './networkMonitor.fake';
import { createFakePhotoPicker } from './photoPicker.fake';
import { createFakePhotoStore } from './photoStore.fake';
import { createFakePlaceSearch } from './placeSearch.fake';
import { createFakeCloud, type FakeCloudOptions } from './syncstore.fake';
import { createFakeSystemLinks } from './systemLinks.fake';
import { createFakeWidgetPublisher } from './widgetPublisher.fake';

interface FakeServicesOptions<AnyClock extends Clock> {
  clock: AnyClock;
  openSqlConnection(): Promise<SqlConnection>;
  billingState?: Partial<FakeBillingState>;
  cloudOptions?: FakeCloudOptions;
}

export type FakeServices<AnyClock extends Clock = Clock> = ReturnType<
  typeof createFakeServices<AnyClock>
>;

/** Returns `Services` in which each member keeps the type of its fake, and so its switches. */
export function createFakeServices<AnyClock extends Clock>({
  clock,
  openSqlConnection,
  billingState,
  cloudOptions,
}: FakeServicesOptions<AnyClock>) {
  const networkMonitor = createFakeNetworkMonitor();
  const cloud = createFakeCloud(cloudOptions);
  let idCount = 0;
  const services = {
    clock,
    generateId: () => `id-${clock.getNow()}-${++idCount}`,
    openSqlConnection,
    getDeviceLocale: (): ReturnType<Services['getDeviceLocale']> => ({
      languageTags: ['en-GB'],
      regionCode: 'GB',
    }),
    storage: createFakeKeyValueStorage(),
    accessibilityMonitor: createFakeAccessibilityMonitor(),
    networkMonitor,
    layoutDirection: { applyDirection: async () => {} } as Services['layoutDirection'],
    systemLinks: createFakeSystemLinks(),
    datePicker: fakeDatePicker,
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    certificateExporter: createFakeCertificateExporter(),
    TileMap: null as Services['TileMap'],
    loadOutlineTiles: (async () => []) as Services['loadOutlineTiles'],
    billing: createFakeBilling({ clock, initialState: billingState }),
    placeSearch: createFakePlaceSearch(networkMonitor),
    cloudProvider: cloud.provider,
    syncStore: cloud.syncStore,
    widgetPublisher: createFakeWidgetPublisher(),
  } satisfies Services;
  return { ...services, cloud };
}
