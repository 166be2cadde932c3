import { ImportFileError } from '../importFile';

export const MAX_GPX_BYTES = 20 * 1024 * 1024;
export const MAX_NESTING_DEPTH = 100;

export type GpxErrorCode = 'tooLarge' | 'unreadable' | 'malformed' | 'notGpx' | 'tooDeep';

export class GpxFileError extends ImportFileError<GpxErrorCode> {}
