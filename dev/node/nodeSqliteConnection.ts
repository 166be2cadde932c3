import { DatabaseSync } from '@photostructure/sqlite';

import type { SqlConnection } from '@/db/database';

/** Opens real SQLite under Node, for tests, benchmarks and scripts. */
export function openNodeSqliteConnection(databasePath = ':memory:'): SqlConnection {
  const sqlite = new DatabaseSync(databasePath);
  return {
    executeScript: async (sql) => sqlite.exec(sql),
    runStatement: async (sql, parameters = []) => {
      sqlite.prepare(sql).run(...parameters);
    },
    selectRows: async (sql, parameters = []) => sqlite.prepare(sql).all(...parameters),
    close: async () => sqlite.close(),
  };
}
