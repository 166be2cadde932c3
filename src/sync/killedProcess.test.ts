import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listDayOuts } from '@/db/dayOutRepository';
import { readSyncSummary } from '@/db/syncRepository';
import { openTestLogStore } from '@/testing/openTestLogStore';

const WRITER_PATH = join(__dirname, 'testing/writeDaysUntilKilled.ts');

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'cairnbook-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Kills a writer once it has reported `commitCount` commits. Resolves to every reported id. */
function runWriterUntilKilled(databasePath: string, firstDayIndex: number, commitCount: number) {
  const writerArguments = ['--import', 'tsx', WRITER_PATH, databasePath, String(firstDayIndex)];
  const writer = spawn(process.execPath, writerArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  const listReportedIds = () => output.split('\n').slice(0, -1);
  writer.stdout.on('data', (chunk) => {
    output += chunk;
    if (listReportedIds().length >= commitCount) writer.kill('SIGKILL');
  });
  return new Promise<string[]>((resolve, reject) => {
    writer.on('close', (exitCode, signal) => {
      if (signal === 'SIGKILL') resolve(listReportedIds());
      else reject(new Error(`writer ended with exitCode ${exitCode} before it was killed`));
    });
  });
}

test('a process killed during writes leaves a database file with every committed day', async () => {
  const databasePath = join(directory, 'log.db');
  const committedIds: string[] = [];
  let storedDayCount = 0;

  for (const commitCount of [1, 20, 150]) {
    committedIds.push(...(await runWriterUntilKilled(databasePath, storedDayCount, commitCount)));

    const { database } = await openTestLogStore({ databasePath });
    const storedIds = (await listDayOuts(database)).map(({ id }) => id);
    storedDayCount = storedIds.length;
    expect(storedIds).toEqual(expect.arrayContaining(committedIds));
    expect(await readSyncSummary(database)).toMatchObject({ pendingChangeCount: storedDayCount });
    expect(await database.selectRows('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
    await database.close();
  }
});
