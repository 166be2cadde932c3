import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { collectClassNames } from './collectClassNames';
import { findUnsupportedClasses } from './findUnsupportedClasses';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

function readSourceClassNames(): string[] {
  const classNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('.test.tsx'))
    .flatMap((path) => collectClassNames(readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')));
  return [...new Set(classNames)];
}

test('every class in src/ compiles to a native style', async () => {
  const classNames = readSourceClassNames();

  expect(classNames).toContain('flex-1');
  expect(await findUnsupportedClasses(classNames)).toEqual([]);
});

test.each([
  ['works only in a browser', 'grid'],
  ['loses a declaration on a phone', 'truncate'],
  ['is not in the theme', 'bg-red-500'],
  ['remounts a view when it is added', 'scale-95'],
])('a class that %s is unsupported', async (_description, className) => {
  expect(await findUnsupportedClasses(['flex-1', className])).toEqual([className]);
});

test('classes are collected from both branches of a condition, but not from the condition', () => {
  const sourceText = "<View className={`p-1 ${tone === 'warm' ? 'p-2' : 'p-3'} text-${size}`} />";

  expect(collectClassNames(sourceText)).toEqual(['p-1', 'p-2', 'p-3']);
});

test('classes are collected from a lookup table', () => {
  const sourceText = "const ALIGNMENT_CLASSES = { start: 'text-left', end: 'text-right' } as const";

  expect(collectClassNames(sourceText)).toEqual(['text-left', 'text-right']);
});
