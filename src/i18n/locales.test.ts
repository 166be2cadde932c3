import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGE_TAGS } from './languages';
import { loadMessages } from './messages';
import {
  findPlaceholderMismatches,
  findUntranslatedKeys,
  listSourceMessages,
  PLURAL_SUFFIX_PATTERN,
  readMessages,
} from './testing/localeChecks';

const REPOSITORY_ROOT = join(__dirname, '../..');

describe.each(LANGUAGE_TAGS)('locale %s', (languageTag) => {
  test('has every key in each of its plural categories, and no other key', () => {
    expect([...readMessages(languageTag).keys()].sort()).toEqual(
      [...listSourceMessages(languageTag).keys()].sort(),
    );
  });

  test('has the placeholders of the English text', () => {
    expect(findPlaceholderMismatches(languageTag)).toEqual([]);
  });

  test('is the file that the app loads for it', () => {
    expect(loadMessages(languageTag)).toBe(jest.requireActual(`./locales/${languageTag}.json`));
  });

  test('has no empty text', () => {
    expect([...readMessages(languageTag)].filter(([, text]) => text === '')).toEqual([]);
  });
});

test.each(LANGUAGE_TAGS.filter((languageTag) => languageTag !== 'en'))(
  'locale %s leaves no English phrase in place',
  (languageTag) => {
    expect(findUntranslatedKeys(languageTag)).toEqual([]);
  },
);

function readProductionSource(): string {
  return ['src', 'plugins']
    .flatMap((directory) =>
      readdirSync(join(REPOSITORY_ROOT, directory), { recursive: true, encoding: 'utf8' }).map(
        (path) => join(REPOSITORY_ROOT, directory, path),
      ),
    )
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|testing/.test(path))
    .concat(join(REPOSITORY_ROOT, 'app.config.ts'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

test('every key is used, by name or through a template', () => {
  const source = readProductionSource();
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template = '']) =>
      new RegExp(
        `^${template
          .split(/\$\{.*?\}/)
          .map((part) => part.replace(/\W/g, '\\$&'))
          .join('[\\w-]+')}$`,
      ),
  );
  const unusedKeys = [...readMessages('en').keys()]
    .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter(
      (key) =>
        !new RegExp(`\\b${key}\\b(?!\\.)`).test(source) &&
        !templatePatterns.some((pattern) => pattern.test(key)),
    );
  expect(unusedKeys).toEqual([]);
});
