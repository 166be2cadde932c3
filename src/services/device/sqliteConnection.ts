import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/database';

/** Uses only the asynchronous API of expo-sqlite, which keeps queries off the JavaScript thread. */
export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(databaseName);
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await sqlite.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters = []) => sqlite.getAllAsync(sql, [...parameters]),
    close: () => sqlite.closeAsync(),
  };
}
