// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and the tatweel. The ranges
// exclude kana voicing marks and Indic vowel signs, which distinguish words.
const ACCENT_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf\u05c1\u05c2\u05c7]|[\u064b-\u065f]|\u0640/g;
// The soft hyphen, zero-width characters and direction marks.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f]/g;
// U+05BE and U+05F3 are the Hebrew hyphen and apostrophe; "=" is the folded Japanese double hyphen.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u05be\u05f3.'‘’ʼʻ`´・·=()/]+/;
const VARIANT_LETTER_PATTERN = /[øłđßıςぁ-ゖヶ]/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  ı: 'i',
  ς: 'σ',
  ヶ: 'ケ',
  ゖ: 'ケ',
};

function replaceVariantLetter(letter: string): string {
  return (
    LETTER_REPLACEMENTS[letter] ??
    String.fromCharCode(letter.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET)
  );
}

function foldLetters(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .replace(VARIANT_LETTER_PATTERN, replaceVariantLetter);
}

/** Splits `text` into words without case, accents or the distinction between kana scripts. */
export function splitSearchWords(text: string): string[] {
  return foldLetters(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Returns the form in which two spellings of a name compare equal. */
export function createSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}
