import type { ImportFile } from '@/domain/imports/importFile';

export interface PickedFile extends ImportFile {
  /** Deletes the app's temporary copy, if there is one. Never touches the user's original. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** Offers files of every type. Returns an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Opens a `file:` or `content:` URI that another app handed over. */
  openIncomingFile(uri: string): Promise<PickedFile>;
}
