import { openSqliteConnection } from './sqliteConnection';

const mockDatabase = { execAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

test('does not share its native handle with an earlier connection', async () => {
  await openSqliteConnection('log.db');
  expect(jest.requireMock('expo-sqlite').openDatabaseAsync).toHaveBeenCalledWith('log.db', {
    useNewConnection: true,
  });
});

test('waits for a write on an earlier connection', async () => {
  await openSqliteConnection('log.db');
  expect(mockDatabase.execAsync).toHaveBeenCalledWith('PRAGMA busy_timeout = 5000');
});
