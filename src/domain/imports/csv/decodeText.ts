import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { CsvFileError } from './csvFileError';

const SAMPLE_BYTE_COUNT = 4096;
const MAX_ASCII_BYTE = 0x7f;

/**
 * chardet scans its whole input once per encoding, so it gets a bounded sample. The sample
 * surrounds the first non-ASCII byte, because the bytes before it fit every encoding.
 */
function selectSample(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while (index < bytes.length && (bytes[index] ?? 0) <= MAX_ASCII_BYTE) index++;
  return bytes.subarray(Math.max(0, index - SAMPLE_BYTE_COUNT / 4), index + SAMPLE_BYTE_COUNT);
}

export function decodeText(bytes: Uint8Array): string {
  const label = detect(selectSample(bytes));
  const encoding = label === null ? null : normalizeEncoding(label);
  // The Encoding Standard names the encodings that it refuses to decode "replacement".
  if (encoding === null || encoding === 'replacement') {
    throw new CsvFileError('unsupportedEncoding', `encoding ${label} has no decoder`);
  }
  return legacyHookDecode(bytes, encoding);
}
