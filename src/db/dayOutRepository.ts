import { type AscentIndex, createAscentIndex } from '@/domain/days/ascentIndex';
import type { DayOut, DaySummary } from '@/domain/days/dayOut';

import type { SqlExecutor } from './database';
import { selectJsonValues } from './recordRepository';

/** Selects the record of each row in `day_outs`, for `selectJsonValues`. */
export const SELECT_DAY_OUTS = `
  SELECT records.payload AS json FROM day_outs
  CROSS JOIN records ON records.type = 'dayOut' AND records.id = day_outs.id`;

const OLDEST_FIRST = 'ORDER BY day_outs.date, day_outs.created_at, day_outs.id';

export async function readAscentIndex(executor: SqlExecutor): Promise<AscentIndex> {
  const sql = `SELECT summary AS json FROM day_outs ${OLDEST_FIRST}`;
  return createAscentIndex(await selectJsonValues<DaySummary>(executor, sql));
}

/** Returns the whole log, oldest first. */
export function listDayOuts(executor: SqlExecutor): Promise<DayOut[]> {
  return selectJsonValues(executor, `${SELECT_DAY_OUTS} ${OLDEST_FIRST}`);
}

/** Returns the days on which `peakId` was climbed, oldest first. */
export function listPeakDayOuts(executor: SqlExecutor, peakId: string): Promise<DayOut[]> {
  return selectJsonValues(
    executor,
    `${SELECT_DAY_OUTS}
     WHERE day_outs.id IN (SELECT day_out_id FROM ascents WHERE peak_id = ?) ${OLDEST_FIRST}`,
    [peakId],
  );
}

export function listReferencedPhotoPaths(executor: SqlExecutor): Promise<string[]> {
  return selectJsonValues(
    executor,
    'SELECT DISTINCT json_quote(photo_path) AS json FROM day_outs WHERE photo_path IS NOT NULL',
  );
}
