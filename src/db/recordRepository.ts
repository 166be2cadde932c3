import type { RecordType, RecordValues } from '@/domain/records/logRecord';

import type { SqlExecutor, SqlParameter } from './database';

/**
 * Parses the `json` column of every row that `sql` selects. The rows cross the driver as one
 * string, which is several times faster than one object per row.
 */
export async function selectJsonValues<Value>(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlParameter[] = [],
): Promise<Value[]> {
  const [row] = await executor.selectRows<{ joinedJson: string | null }>(
    `SELECT group_concat(json) AS joinedJson FROM (${sql})`,
    parameters,
  );
  return JSON.parse(`[${row?.joinedJson ?? ''}]`) as Value[];
}

/** Returns every record of `type` that is not deleted, in order of id. */
export function listRecordValues<Type extends RecordType>(executor: SqlExecutor, type: Type) {
  return selectJsonValues<RecordValues[Type]>(
    executor,
    'SELECT payload AS json FROM records WHERE type = ? AND payload IS NOT NULL ORDER BY id',
    [type],
  );
}

export async function findRecordValue<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
): Promise<RecordValues[Type] | null> {
  const [value] = await selectJsonValues<RecordValues[Type]>(
    executor,
    'SELECT payload AS json FROM records WHERE type = ? AND id = ?',
    [type, id],
  );
  return value ?? null;
}
