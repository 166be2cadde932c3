import type { ComponentType } from 'react';

import type { SqlConnection } from '@/db/database';
import type { Clock, IdGenerator } from '@/domain/clock';
import type { OutlineTile } from '@/domain/map/outlineTiles';

import type { AccessibilityMonitor } from './accessibilityMonitor';
import type { Billing } from './billing/billing';
import type { CertificateExporter } from './certificateExporter';
import type { DatePicker } from './datePicker';
import type { DeviceLocale } from './deviceLocale';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { KeyValueStorage } from './keyValueStorage';
import type { LayoutDirection } from './layoutDirection';
import type { TileMapProps } from './map/tileMap';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { PlaceSearch } from './placeSearch/placeSearch';
import type { CloudProvider } from './sync/blobStore';
import type { SyncStore } from './sync/syncStore';
import type { SystemLinks } from './systemLinks';
import type { WidgetPublisher } from './widgetPublisher';

export const DATABASE_NAME = 'cairnbook.db';

/** Everything that the app needs from outside itself. An entry point or a test supplies it. */
export interface Services {
  clock: Clock;
  generateId: IdGenerator;
  openSqlConnection(): Promise<SqlConnection>;
  getDeviceLocale(): DeviceLocale;
  storage: KeyValueStorage;
  accessibilityMonitor: AccessibilityMonitor;
  networkMonitor: NetworkMonitor;
  layoutDirection: LayoutDirection;
  systemLinks: SystemLinks;
  datePicker: DatePicker;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  certificateExporter: CertificateExporter;
  /** Null when this build cannot show map tiles. */
  TileMap: ComponentType<TileMapProps> | null;
  loadOutlineTiles(): Promise<readonly OutlineTile[]>;
  billing: Billing;
  placeSearch: PlaceSearch;
  cloudProvider: CloudProvider;
  syncStore: SyncStore;
  widgetPublisher: WidgetPublisher;
}
