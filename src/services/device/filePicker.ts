import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePicker, PickedFile } from '../filePicker';

const INCOMING_URI_PATTERN = /^(file|content):/;

function createPickedFile(file: File, options: { name: string; isCopy: boolean }): PickedFile {
  return {
    name: options.name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    deleteCopy() {
      if (options.isCopy && file.exists) file.delete();
    },
  };
}

/** On iOS, `/var` is a symbolic link to `/private/var`, and the system reports both forms. */
function normalizeDirectoryUri(directory: Directory): string {
  return directory.uri.replace('file:///private/', 'file:///').replace(/\/$/, '');
}

/** iOS copies a file that another app opens with this one into `Documents/Inbox`. */
function isInboxFile(file: File): boolean {
  const inboxDirectory = new Directory(Paths.document, 'Inbox');
  return (
    file.uri.startsWith('file:') &&
    normalizeDirectoryUri(file.parentDirectory) === normalizeDirectoryUri(inboxDirectory)
  );
}

export function createFilePicker(): FilePicker {
  return {
    async pickFiles({ allowsMultiple }) {
      // A narrower type disables .gpx files in the pickers of both platforms.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      return (assets ?? []).map(({ uri, name }) =>
        createPickedFile(new File(uri), { name, isCopy: true }),
      );
    },

    async openIncomingFile(uri) {
      if (!INCOMING_URI_PATTERN.test(uri)) {
        throw new Error(`uri ${uri} does not match ${INCOMING_URI_PATTERN}`);
      }
      const file = new File(uri);
      if (!file.exists) throw new Error(`uri ${uri} does not exist or is not readable`);
      return createPickedFile(file, { name: file.name, isCopy: isInboxFile(file) });
    },
  };
}
