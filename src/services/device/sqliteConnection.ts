import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/database';

/** The connection of a destroyed Android activity can still be finishing a write. */
const BUSY_TIMEOUT_MS = 5000;

/** Uses only the asynchronous API of expo-sqlite, which keeps queries off the JavaScript thread. */
export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  // Android opens the database again for each new activity. By default both objects would share
  // one native handle, which closes when the first is garbage collected.
  const sqlite = await openDatabaseAsync(databaseName, { useNewConnection: true });
  await sqlite.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await sqlite.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters = []) => sqlite.getAllAsync(sql, [...parameters]),
    close: () => sqlite.closeAsync(),
  };
}
