import { pressControl, renderApp, type RenderAppOptions } from '@/testing/renderApp';

import { listDayOuts } from '@/db/dayOutRepository';
import type { ImportSource } from '@/domain/imports/importedDays';
import type { PickedFile } from '@/services/filePicker';

const PICK_LABELS = { gpx: 'Choose files', csv: 'Choose a file' };

export function buildPickedFile(content: string | Uint8Array, name = 'file'): PickedFile {
  const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(),
  };
}

/** Opens the route of `source` and picks `files`. GPX import starts with Pro. */
export async function renderImport(
  source: ImportSource,
  files: PickedFile[],
  options: RenderAppOptions = {},
) {
  const app = await renderApp({ url: `/import/${source}`, isPro: source === 'gpx', ...options });
  app.services.filePicker.setFiles(files);
  await pressControl(PICK_LABELS[source]);
  return { ...app, readDays: () => listDayOuts(app.runtime.logStore.database) };
}
