import { createDatabase, type Database, type SqlConnection } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds supportedVersion ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

async function migrateDatabase(database: Database, migrations: readonly string[]): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  await database.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
  );
  if (storedVersion === migrations.length) return;

  // One transaction for all steps, so that a failure leaves the stored version intact.
  await database.runTransaction(async (transaction) => {
    for (const migration of migrations.slice(storedVersion)) {
      await transaction.executeScript(migration);
    }
    await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Brings the schema up to date. On failure it closes `connection` and leaves the data unchanged. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  try {
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    // A failure to close must not replace the error that explains why opening failed.
    await database.close().catch(() => undefined);
    throw error;
  }
}
