import type { FilePicker, PickedFile } from '@/services/filePicker';

interface FakeFilePicker extends FilePicker {
  /** Sets the files that the next pick returns. An incoming URI opens the first. */
  setFiles(files: PickedFile[]): void;
}

/** Calls `pickRealFiles` when no files are set. */
export function createFakeFilePicker(
  pickRealFiles: FilePicker['pickFiles'] = async () => [],
): FakeFilePicker {
  let files: PickedFile[] = [];
  return {
    pickFiles: async (options) => (files.length > 0 ? files.splice(0) : pickRealFiles(options)),
    async openIncomingFile(uri) {
      const [file] = files;
      if (!file) throw new Error(`uri ${uri} cannot be opened`);
      return file;
    },
    setFiles(nextFiles) {
      files = [...nextFiles];
    },
  };
}
