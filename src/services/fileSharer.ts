export interface TextFile {
  fileName: string;
  mimeType: 'text/csv';
  /** Written as UTF-8, with any leading byte order mark kept. */
  text: string;
}

export interface FileSharer {
  /** Writes `file` and opens the share sheet. Rejects when the write fails. */
  shareTextFile(file: TextFile): Promise<void>;
}
