/** A file chosen for import. Its size is known before any byte is read. */
export interface ImportFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface ImportTaskOptions {
  /** Awaited between slices of work, so that the JavaScript thread stays responsive. */
  yieldToEventLoop(): Promise<void>;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Checked after each yield. Once aborted, the import rejects with `ImportCancelledError`. */
  signal?: { readonly aborted: boolean };
}

export class ImportCancelledError extends Error {
  constructor() {
    super('import cancelled through signal');
    this.name = 'ImportCancelledError';
  }
}

/** Refuses a whole file. The interface translates `code` into a message that names the cause. */
export class ImportFileError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
  ) {
    super(message);
    this.name = 'ImportFileError';
  }
}
