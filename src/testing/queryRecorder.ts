import type { SqlConnection } from '@/db/database';
import type { Services } from '@/services/services';

export interface RecordedQuery {
  sql: string;
  durationMs: number;
}

/** Makes `services` append each SQL statement to `queries`. Call it before launch. */
export function recordQueries(
  services: Pick<Services, 'openSqlConnection'>,
  queries: RecordedQuery[],
): void {
  function recordQuery<Result>(sql: string, runQuery: () => Promise<Result>): Promise<Result> {
    // Node's driver finishes a statement before it returns the promise.
    const startMs = performance.now();
    const result = runQuery();
    queries.push({ sql, durationMs: performance.now() - startMs });
    return result;
  }

  const { openSqlConnection } = services;
  services.openSqlConnection = async (): Promise<SqlConnection> => {
    const { executeScript, runStatement, selectRows, close } = await openSqlConnection();
    return {
      executeScript: (sql) => recordQuery(sql, () => executeScript(sql)),
      runStatement: (sql, parameters) => recordQuery(sql, () => runStatement(sql, parameters)),
      selectRows: (sql, parameters) => recordQuery(sql, () => selectRows(sql, parameters)),
      close,
    };
  };
}
