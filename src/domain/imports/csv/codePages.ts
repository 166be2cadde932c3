const DEFAULT_CODE_PAGE = 'windows-1252';

/** The encodings in which a spreadsheet on Windows saves CSV, with the languages that use each. */
const LANGUAGE_TAGS_BY_CODE_PAGE: Record<string, readonly string[]> = {
  [DEFAULT_CODE_PAGE]: [],
  'windows-1250': ['bs', 'cs', 'hr', 'hu', 'pl', 'ro', 'sk', 'sl', 'sq'],
  'windows-1251': ['bg', 'ru', 'sr', 'uk'],
  'windows-1253': ['el'],
  'windows-1254': ['tr'],
  'windows-1255': ['he'],
  'windows-1256': ['ar', 'fa'],
  'windows-1257': ['et', 'lt', 'lv'],
  'windows-1258': ['vi'],
  'windows-874': ['th'],
  shift_jis: ['ja'],
  'euc-kr': ['ko'],
  gb18030: ['zh-Hans'],
  big5: ['zh-Hant'],
};

export const LATIN_ENCODINGS = [
  'windows-1250',
  'windows-1252',
  'windows-1254',
  'windows-1257',
  'windows-1258',
  'iso-8859-2',
];

export const SELECTABLE_ENCODINGS = [
  ...Object.keys(LANGUAGE_TAGS_BY_CODE_PAGE),
  'iso-8859-2',
  'koi8-r',
  'euc-jp',
  'macintosh',
];

export function getWindowsCodePage(languageTag: string): string {
  const entry = Object.entries(LANGUAGE_TAGS_BY_CODE_PAGE).find(([, languageTags]) =>
    languageTags.includes(languageTag),
  );
  return entry?.[0] ?? DEFAULT_CODE_PAGE;
}
