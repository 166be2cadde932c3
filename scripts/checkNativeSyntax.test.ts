import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function runCheck(sourcesByFileName: Record<string, string>) {
  const sourceDirectory = mkdtempSync(join(tmpdir(), 'native-syntax-'));
  try {
    for (const [fileName, source] of Object.entries(sourcesByFileName)) {
      writeFileSync(join(sourceDirectory, fileName), source);
    }
    const nodeArguments = [
      '--import',
      'tsx',
      join(__dirname, 'checkNativeSyntax.ts'),
      sourceDirectory,
    ];
    return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
  } finally {
    rmSync(sourceDirectory, { recursive: true });
  }
}

describe('checkNativeSyntax', () => {
  it('passes valid Swift and Kotlin', () => {
    expect(runCheck({ 'A.swift': 'let count = 1\n', 'A.kt': 'val count = 1\n' }).status).toBe(0);
  });

  it.each([
    ['an unexpected token', 'A.swift', 'let = = 1\n'],
    ['a missing parenthesis', 'A.swift', 'func run() { print(1 }\n'],
    ['an unterminated string', 'A.kt', 'val name = "a\n'],
    ['a missing parenthesis', 'A.kt', 'fun run() { print(1 }\n'],
  ])('fails with the position of %s in %s', (_, fileName, source) => {
    expect(runCheck({ [fileName]: source })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`${fileName}:1:`),
    });
  });

  it('fails when it finds no source file', () => {
    expect(runCheck({}).status).toBe(1);
  });
});
