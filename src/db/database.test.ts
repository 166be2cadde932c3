import { openNodeSqliteConnection } from '../../dev/node/nodeSqliteConnection';
import { createDatabase, type Database, type SqlExecutor } from './database';

let database: Database;

beforeEach(async () => {
  database = createDatabase(openNodeSqliteConnection());
  await database.executeScript('CREATE TABLE items (value INTEGER)');
});

afterEach(() => database.close());

const insertItem = (executor: SqlExecutor, value: number) =>
  executor.runStatement('INSERT INTO items VALUES (?)', [value]);
const selectItems = () => database.selectRows('SELECT value FROM items');

const runFailingTransaction = () =>
  database.runTransaction(async (transaction) => {
    await insertItem(transaction, 1);
    throw new Error('operation failed');
  });

test('returns the result of a transaction', async () => {
  expect(await database.runTransaction(async () => 7)).toBe(7);
});

test('rolls back a transaction that rejects', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('operation failed');
  expect(await selectItems()).toEqual([]);
});

test('hides uncommitted rows from a concurrent read', async () => {
  const [, rows] = await Promise.all([runFailingTransaction().catch(() => null), selectItems()]);
  expect(rows).toEqual([]);
});

test('commits a transaction queued behind a failing one', async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.runTransaction((transaction) => insertItem(transaction, 2)),
  ]);
  expect(await selectItems()).toEqual([{ value: 2 }]);
});

test('reports a full disk, after which SQLite has already rolled back', async () => {
  await database.executeScript('PRAGMA max_page_count = 2');
  const result = database.runTransaction((transaction) =>
    transaction.runStatement('INSERT INTO items VALUES (zeroblob(100000))'),
  );
  await expect(result).rejects.toMatchObject({ message: expect.stringContaining('full') });
});
