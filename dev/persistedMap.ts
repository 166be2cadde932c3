import type { SqlConnection } from '@/db/database';

interface TextCodec<Value> {
  encode(value: Value): string;
  decode(text: string): Value;
}

/** Opens a Map that writes through to `tableName`, so that a fake keeps its data across restarts. */
export async function openPersistedMap<Value>(
  connection: SqlConnection,
  tableName: string,
  { encode, decode }: TextCodec<Value>,
): Promise<Map<string, Value>> {
  await connection.executeScript(
    `CREATE TABLE IF NOT EXISTS ${tableName} (key TEXT PRIMARY KEY, value TEXT)`,
  );
  const rows = await connection.selectRows<{ key: string; value: string }>(
    `SELECT key, value FROM ${tableName}`,
  );
  const map = new Map(rows.map(({ key, value }) => [key, decode(value)]));

  return Object.assign(map, {
    set(key: string, value: Value) {
      void connection.runStatement(`REPLACE INTO ${tableName} VALUES (?, ?)`, [key, encode(value)]);
      return Map.prototype.set.call(map, key, value);
    },
    delete(key: string) {
      void connection.runStatement(`DELETE FROM ${tableName} WHERE key = ?`, [key]);
      return Map.prototype.delete.call(map, key);
    },
  });
}
