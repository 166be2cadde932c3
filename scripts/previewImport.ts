// Usage: npm run -s import:preview -- FILE
// Prints, as JSON, what importing a GPX or CSV file into an empty log would select.
import { open, readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { toCalendarDate } from '@/domain/calendarDate';
import { CATALOG_PEAKS } from '@/domain/catalog/catalog';
import { previewCsvFile } from '@/domain/imports/csv/previewCsv';
import { importGpxFiles } from '@/domain/imports/gpx/importGpxFiles';
import { type ImportFile, ImportFileError } from '@/domain/imports/importFile';
import type { ProposedDay } from '@/domain/imports/importProposal';

const HEAD_BYTES = 4096;

async function isXmlFile(path: string): Promise<boolean> {
  const fileHandle = await open(path);
  try {
    const { buffer, bytesRead } = await fileHandle.read(new Uint8Array(HEAD_BYTES));
    return legacyHookDecode(buffer.subarray(0, bytesRead)).trimStart().startsWith('<');
  } finally {
    await fileHandle.close();
  }
}

function listSelectedDays(days: readonly ProposedDay[]) {
  return days
    .map(({ date, ascents }) => ({
      date,
      peakIds: ascents.flatMap((ascent) => (ascent.isSuggested ? ascent.peakId : [])).sort(),
    }))
    .filter((day) => day.peakIds.length > 0);
}

async function previewFile(path: string) {
  const file: ImportFile = {
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    readBytes: () => readFile(path),
  };
  const now = Date.now();
  if (await isXmlFile(path)) {
    const { days, refusals } = await importGpxFiles(
      [file],
      { peaks: CATALOG_PEAKS, now },
      { yieldToEventLoop: () => Promise.resolve() },
    );
    if (refusals[0]) throw refusals[0].error;
    return { days: listSelectedDays(days) };
  }
  const context = { peaks: CATALOG_PEAKS, today: toCalendarDate(now) };
  const { days, unresolvedRowCount } = await previewCsvFile(file, context);
  return { days: listSelectedDays(days), unresolvedRowCount };
}

async function printPreview(pathArgument: string): Promise<void> {
  try {
    // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '.', pathArgument);
    console.log(JSON.stringify(await previewFile(path)));
  } catch (error) {
    const isFileSystemError = error instanceof Error && 'syscall' in error;
    if (!(error instanceof ImportFileError) && !isFileSystemError) throw error;
    const code = error instanceof ImportFileError ? error.code : 'unreadable';
    console.log(JSON.stringify({ error: code }));
    console.error(error.message);
    process.exitCode = 1;
  }
}

const [pathArgument] = process.argv.slice(2);
if (pathArgument) {
  void printPreview(pathArgument);
} else {
  console.error('Usage: npm run -s import:preview -- FILE');
  process.exitCode = 2;
}
