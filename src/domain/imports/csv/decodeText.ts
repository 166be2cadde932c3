import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { getWindowsCodePage, LATIN_ENCODINGS } from './codePages';
import { CsvFileError } from './csvFileError';
import type { DecodingOptions, LegacyEncoding } from './types';

const MAX_ASCII_BYTE = 0x7f;
const LINE_FEED_BYTE = 0x0a;
const LEADING_BYTE_COUNT = 512;
const MIN_TRAILING_BYTE_COUNT = 2048;
const MAX_TRAILING_BYTE_COUNT = 8192;
/** chardet is certain of UTF-8 from four multi-byte characters, and a log can have just one. */
const SAMPLE_REPEAT_COUNT = 4;
/** The confidence that chardet gives to bytes that are merely valid in an encoding. */
const BASELINE_CONFIDENCE = 10;
const EXCERPT_LEADING_BYTE_COUNT = 16;
const EXCERPT_TRAILING_BYTE_COUNT = 32;
const CELL_BOUNDARY_PATTERN = /[\r\n\t,;|"]/;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Returns `bytes.length` when every byte is ASCII. */
function findNonAsciiIndex(bytes: Uint8Array): number {
  let index = 0;
  while (index < bytes.length && (bytes[index] ?? 0) <= MAX_ASCII_BYTE) index++;
  return index;
}

/**
 * chardet scans its whole input once per encoding, so it gets a bounded sample. The sample
 * surrounds the first non-ASCII byte, because the bytes before it fit every encoding.
 */
function createSample(bytes: Uint8Array, index: number): Uint8Array {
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

/**
 * chardet tells Latin encodings apart by letter frequencies, which in a log are those of the peak
 * names. The code page of `languageTag` replaces such a guess, and a guess without evidence.
 */
function detectEncoding(sample: Uint8Array, languageTag = 'en'): string {
  const [match] = analyse(sample);
  const encoding = match ? normalizeEncoding(match.name) : null;
  // The Encoding Standard names the encodings that it refuses to decode "replacement".
  if (!match || encoding === null || encoding === 'replacement') {
    throw new CsvFileError('unsupportedEncoding', `encoding ${match?.name} has no decoder`);
  }
  const isUncertain = LATIN_ENCODINGS.includes(encoding) || match.confidence <= BASELINE_CONFIDENCE;
  return isUncertain ? getWindowsCodePage(languageTag) : encoding;
}

/** `legacyEncoding` is null for Unicode and for ASCII, which leave nothing to choose. */
export function decodeText(
  bytes: Uint8Array,
  options: DecodingOptions,
): { text: string; legacyEncoding: LegacyEncoding | null } {
  const index = findNonAsciiIndex(bytes);
  const name = options.encoding ?? detectEncoding(createSample(bytes, index), options.languageTag);
  const text = legacyHookDecode(bytes, name);
  if (index === bytes.length || name.startsWith('utf-')) return { text, legacyEncoding: null };

  const excerptBytes = bytes.slice(
    Math.max(0, index - EXCERPT_LEADING_BYTE_COUNT),
    index + EXCERPT_TRAILING_BYTE_COUNT,
  );
  return { text, legacyEncoding: { name, excerptBytes } };
}

/** Returns the first non-ASCII cell of `excerptBytes`, without a truncated last character. */
export function decodeExcerpt(excerptBytes: Uint8Array, encoding: string): string {
  const text = legacyHookDecode(excerptBytes, encoding).replace(/\uFFFD$/, '');
  const cell = text.split(CELL_BOUNDARY_PATTERN).find((part) => NON_ASCII_PATTERN.test(part));
  return (cell ?? text).trim();
}
