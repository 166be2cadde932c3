import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../fileSharer';
import { prepareExportFile } from './exportFile';

export function createFileSharer(): FileSharer {
  return {
    async shareTextFile({ fileName, mimeType, text }) {
      const file = prepareExportFile(fileName.replace(/\.csv$/, ''), 'csv');
      // Bytes, because a native string conversion can drop the leading byte order mark.
      file.write(new TextEncoder().encode(text));
      await shareAsync(file.uri, { mimeType, UTI: 'public.comma-separated-values-text' });
    },
  };
}
