export type SqlParameter = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: readonly SqlParameter[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: readonly SqlParameter[]): Promise<Row[]>;
}

/** One SQLite connection, as a driver provides it. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface Database extends SqlConnection {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. Use only `transaction`
   * inside it: a call on the database itself waits for the transaction and deadlocks.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/**
 * Serializes all work on `connection`. SQLite rejects overlapping transactions, and a read during
 * a transaction on the same connection would see uncommitted rows.
 */
export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueueTask(() => connection.selectRows(sql, parameters)),
    close: () => enqueueTask(() => connection.close()),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
