import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LanguageTag } from '../languages';
import { loadPluralRules } from '../pluralRules';

interface MessageTree {
  [key: string]: string | MessageTree;
}

export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
const SAMPLE_COUNTS = Array.from({ length: 202 }, (_, count) => count);

function flattenMessages(tree: MessageTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

export function readMessages(languageTag: LanguageTag): Map<string, string> {
  const json = readFileSync(join(__dirname, `../locales/${languageTag}.json`), 'utf8');
  return new Map(flattenMessages(JSON.parse(json)));
}

function createPluralRules(languageTag: LanguageTag): Intl.PluralRules {
  return new Intl.PluralRules(loadPluralRules(languageTag));
}

/** Returns the English text for each key that `languageTag` needs, with its own plural categories. */
export function listSourceMessages(languageTag: LanguageTag): Map<string, string> {
  const { pluralCategories } = createPluralRules(languageTag).resolvedOptions();
  return new Map(
    [...readMessages('en')].flatMap(([key, text]): [string, string][] => {
      if (!PLURAL_SUFFIX_PATTERN.test(key)) return [[key, text]];
      if (!key.endsWith('_other')) return [];
      return pluralCategories.map((category) => [key.replace(/other$/, category), text]);
    }),
  );
}

/** Returns the keys whose placeholders differ from the English text's. */
export function findPlaceholderMismatches(languageTag: LanguageTag): string[] {
  const rules = createPluralRules(languageTag);
  const sourceMessages = listSourceMessages(languageTag);

  function listPlaceholders(key: string, text: string): string {
    // A category that holds a single count, such as the Arabic dual, can spell it as a word.
    const category = PLURAL_SUFFIX_PATTERN.exec(key)?.[1];
    const isSingleCount =
      SAMPLE_COUNTS.filter((count) => rules.select(count) === category).length === 1;
    const placeholders = [...new Set(text.match(PLACEHOLDER_PATTERN))];
    return placeholders
      .filter((placeholder) => !(isSingleCount && placeholder === COUNT_PLACEHOLDER))
      .sort()
      .join();
  }

  return [...readMessages(languageTag)]
    .filter(
      ([key, text]) =>
        listPlaceholders(key, text) !== listPlaceholders(key, sourceMessages.get(key) ?? text),
    )
    .map(([key]) => key);
}

/** Returns the keys of sentences and phrases of three or more words that are still in English. */
export function findUntranslatedKeys(languageTag: LanguageTag): string[] {
  const sourceMessages = listSourceMessages(languageTag);
  const countWords = (text: string) =>
    text.replace(PLACEHOLDER_PATTERN, '').match(/[a-z]{2,}/gi)?.length ?? 0;
  return [...readMessages(languageTag)]
    .filter(([key, text]) => text === sourceMessages.get(key) && countWords(text) >= 3)
    .map(([key]) => key);
}
