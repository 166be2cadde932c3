import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeSqliteConnection } from '../../dev/node/nodeSqliteConnection';
import { NewerDatabaseError, openDatabase } from './openDatabase';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";
const UPDATE_NOTES = "UPDATE notes SET text = text || ' updated'";
const INVALID_MIGRATION = 'DELETE FROM notes; SELECT * FROM missing_table;';

let directoryPath: string;
let databasePath: string;

beforeEach(() => {
  directoryPath = mkdtempSync(join(tmpdir(), 'cairnbook-'));
  databasePath = join(directoryPath, 'log.db');
});

afterEach(() => rmSync(directoryPath, { recursive: true }));

async function queryFile(migrations: string[], sql = 'SELECT text FROM notes') {
  const database = await openDatabase(openNodeSqliteConnection(databasePath), migrations);
  const rows = await database.selectRows(sql);
  await database.close();
  return rows;
}

test('runs each migration once, in order', async () => {
  await queryFile([CREATE_NOTES]);
  await queryFile([CREATE_NOTES, UPDATE_NOTES]);
  expect(await queryFile([CREATE_NOTES, UPDATE_NOTES])).toEqual([{ text: 'first updated' }]);
});

test('enables foreign keys when no migration is pending', async () => {
  const connection = openNodeSqliteConnection();
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  const database = await openDatabase(connection, []);
  expect(await database.selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('leaves the file unchanged when the last pending migration fails', async () => {
  await queryFile([CREATE_NOTES]);
  const expectedBytes = readFileSync(databasePath);
  await expect(queryFile([CREATE_NOTES, UPDATE_NOTES, INVALID_MIGRATION])).rejects.toMatchObject({
    message: expect.stringContaining('missing_table'),
  });
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('leaves a database from a newer version unchanged', async () => {
  await queryFile([CREATE_NOTES, UPDATE_NOTES]);
  const expectedBytes = readFileSync(databasePath);
  await expect(queryFile([CREATE_NOTES])).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});

test('leaves a file that is not a database unchanged', async () => {
  const content = 'not SQLite '.repeat(100);
  writeFileSync(databasePath, content);
  await expect(queryFile([CREATE_NOTES])).rejects.toBeDefined();
  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});

test('closes the connection after a failure', async () => {
  const connection = openNodeSqliteConnection();
  const closeSpy = jest.spyOn(connection, 'close');
  await openDatabase(connection, [INVALID_MIGRATION]).catch(() => undefined);
  expect(closeSpy).toHaveBeenCalledTimes(1);
});

test('reports the original error when closing also fails', async () => {
  const connection = openNodeSqliteConnection();
  await connection.executeScript('PRAGMA user_version = 9');
  jest.spyOn(connection, 'close').mockRejectedValue(new Error('close failed'));
  await expect(openDatabase(connection, [])).rejects.toBeInstanceOf(NewerDatabaseError);
});
