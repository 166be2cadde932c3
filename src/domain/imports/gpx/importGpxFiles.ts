import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ALTERNATE_SUMMITS } from '../../catalog/catalog';
import type { Peak } from '../../catalog/types';
import { ImportCancelledError, type ImportFile, type ImportTaskOptions } from '../importFile';
import type { ProposedDay } from '../importProposal';
import { GpxFileError, MAX_GPX_BYTES } from './gpxErrors';
import { parseGpxSlice } from './parseGpxSlice';
import { type LocalVisit, proposeDays, toLocalVisit } from './proposeDays';
import { createSummitGrid, type SummitGrid } from './summitGrid';
import { VisitCollector } from './visitCollector';
import { XmlSlicer } from './xmlSlicer';

const DEFAULT_SLICE_BYTES = 32 * 1024;
const VISITS_PER_YIELD = 100;

export interface GpxImportContext {
  /** Catalogue and custom peaks. */
  peaks: readonly Peak[];
  /** Epoch milliseconds. A later time in a file counts as missing. */
  now: number;
}

export interface GpxImportOptions extends ImportTaskOptions {
  /** The number of bytes processed between two yields. The result does not depend on it. */
  sliceBytes?: number;
}

export interface GpxRefusal {
  fileName: string;
  error: GpxFileError;
}

export interface GpxImportResult {
  days: ProposedDay[];
  refusals: GpxRefusal[];
}

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes <= MAX_GPX_BYTES) return;
  throw new GpxFileError(
    'tooLarge',
    `sizeBytes ${sizeBytes} exceeds MAX_GPX_BYTES ${MAX_GPX_BYTES}`,
  );
}

async function readFileBytes(file: ImportFile): Promise<Uint8Array> {
  assertSizeLimit(file.sizeBytes);
  const bytes = await file.readBytes().catch((error: unknown) => {
    throw new GpxFileError('unreadable', `readBytes of ${file.name} failed: ${String(error)}`);
  });
  // A content provider can report a size of 0 for a file that it streams.
  assertSizeLimit(bytes.length);
  return bytes;
}

async function yieldUnlessCancelled(options: ImportTaskOptions): Promise<void> {
  await options.yieldToEventLoop();
  if (options.signal?.aborted) throw new ImportCancelledError();
}

async function collectVisits(
  bytes: Uint8Array,
  collector: VisitCollector,
  options: GpxImportOptions,
): Promise<LocalVisit[]> {
  // Only markup, numbers and times are read, and these are ASCII in every legacy encoding.
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  const slicer = new XmlSlicer();
  const localVisits: LocalVisit[] = [];
  let offset = 0;
  do {
    await yieldUnlessCancelled(options);
    // Text that cannot be cut yet is scanned again. Doubling the chunk keeps the total linear.
    const chunkBytes = Math.max(options.sliceBytes ?? DEFAULT_SLICE_BYTES, slicer.pendingLength);
    const chunk = bytes.subarray(offset, offset + chunkBytes);
    offset += chunk.length;
    const isLastChunk = offset === bytes.length;
    const xml = slicer.appendChunk(decoder.decode(chunk, { stream: !isLastChunk }), isLastChunk);
    if (xml !== null) parseGpxSlice(xml, collector);
    collector.resolveSegmentTime();
    options.onProgress?.(offset / bytes.length);
  } while (offset < bytes.length);

  for (const visit of collector.visits) {
    localVisits.push(toLocalVisit(visit));
    if (localVisits.length % VISITS_PER_YIELD === 0) await yieldUnlessCancelled(options);
  }
  return localVisits;
}

/**
 * Matches `files` against the peaks and proposes days for review. A refused file contributes
 * nothing and does not stop the others. Rejects with `ImportCancelledError` when cancelled.
 */
export async function importGpxFiles(
  files: readonly ImportFile[],
  { peaks, now }: GpxImportContext,
  options: GpxImportOptions,
): Promise<GpxImportResult> {
  const visitsByFile: LocalVisit[][] = [];
  const refusals: GpxRefusal[] = [];
  let grid: SummitGrid | undefined;

  for (const [fileIndex, file] of files.entries()) {
    const onProgress = (fraction: number) =>
      options.onProgress?.((fileIndex + fraction) / files.length);
    await yieldUnlessCancelled(options);
    try {
      const bytes = await readFileBytes(file);
      grid ??= createSummitGrid(peaks, ALTERNATE_SUMMITS);
      const collector = new VisitCollector(grid, now);
      visitsByFile.push(await collectVisits(bytes, collector, { ...options, onProgress }));
    } catch (error) {
      if (!(error instanceof GpxFileError)) throw error;
      refusals.push({ fileName: file.name, error });
      onProgress(1);
    }
  }
  return { days: proposeDays(visitsByFile), refusals };
}
