import { indexPeaks } from '@/domain/catalog/catalog';
import type { PeaksById } from '@/domain/catalog/types';
import { assembleLists, type PeakList } from '@/domain/lists/peakList';
import { convertCustomPeak } from '@/domain/lists/customPeak';

import type { SqlExecutor } from './database';
import { listRecordValues } from './recordRepository';

export async function readLists(executor: SqlExecutor): Promise<PeakList[]> {
  const [customLists, activations, roundStarts] = await Promise.all([
    listRecordValues(executor, 'customList'),
    listRecordValues(executor, 'listActivation'),
    listRecordValues(executor, 'roundStart'),
  ]);
  return assembleLists(customLists, activations, roundStarts);
}

/** Returns the catalogue and every custom peak, hidden ones included. */
export async function readPeaks(executor: SqlExecutor): Promise<PeaksById> {
  const customPeaks = await listRecordValues(executor, 'customPeak');
  return indexPeaks(customPeaks.map(convertCustomPeak));
}
