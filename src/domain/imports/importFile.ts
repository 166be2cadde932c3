/** A file chosen for import. Its size is known before any byte is read. */
export interface ImportFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Returns a file that reads `file` at most once, so that it outlives a temporary copy. */
export function cacheFileBytes(file: ImportFile): ImportFile {
  let bytesPromise: Promise<Uint8Array> | undefined;
  return {
    name: file.name,
    sizeBytes: file.sizeBytes,
    readBytes: () => (bytesPromise ??= file.readBytes()),
  };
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
