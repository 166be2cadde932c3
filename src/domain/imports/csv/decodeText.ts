import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { CsvFileError } from './csvFileError';

const MAX_ASCII_BYTE = 0x7f;
const LINE_FEED_BYTE = 0x0a;
const LEADING_BYTE_COUNT = 512;
const MIN_TRAILING_BYTE_COUNT = 2048;
const MAX_TRAILING_BYTE_COUNT = 8192;
/** chardet is certain of UTF-8 from four multi-byte characters, and a log can have just one. */
const SAMPLE_REPEAT_COUNT = 4;

/**
 * chardet scans its whole input once per encoding, so it gets a bounded sample. The sample
 * surrounds the first non-ASCII byte, because the bytes before it fit every encoding.
 */
function createSample(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while (index < bytes.length && (bytes[index] ?? 0) <= MAX_ASCII_BYTE) index++;
  const startIndex = Math.max(0, index - LEADING_BYTE_COUNT);
  const region = bytes.subarray(startIndex, index + MAX_TRAILING_BYTE_COUNT);
  // Ending at a line feed keeps the last character whole.
  const endIndex = region.indexOf(LINE_FEED_BYTE, index - startIndex + MIN_TRAILING_BYTE_COUNT);
  const excerpt = endIndex === -1 ? region : region.subarray(0, endIndex);

  const sample = new Uint8Array(excerpt.length * SAMPLE_REPEAT_COUNT);
  for (let offset = 0; offset < sample.length; offset += excerpt.length)
    sample.set(excerpt, offset);
  return sample;
}

export function decodeText(bytes: Uint8Array): string {
  const label = detect(createSample(bytes));
  const encoding = label === null ? null : normalizeEncoding(label);
  // The Encoding Standard names the encodings that it refuses to decode "replacement".
  if (encoding === null || encoding === 'replacement') {
    throw new CsvFileError('unsupportedEncoding', `encoding ${label} has no decoder`);
  }
  return legacyHookDecode(bytes, encoding);
}
