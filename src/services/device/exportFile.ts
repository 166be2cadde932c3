import { Directory, File, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY_NAME = 'exports';
const FALLBACK_BASE_NAME = 'Cairnbook';
// At most 4 bytes each in UTF-8, which leaves room for the extension in a 255-byte file name.
const MAX_BASE_NAME_CODE_POINTS = 60;
// Path separators, characters that file systems or URI parsers reserve, control characters, and
// the bidirectional controls that can disguise an extension.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|%#^`[\]{}\p{Cc}\u200F\u202A-\u202E\u2066-\u2069]/gu;

/** Turns the user's `title` into one visible file name. Letters of every script are kept. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...safeTitle]
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(/[. ]+$/, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}

/**
 * Returns a file in the cache directory that does not exist yet. It is not deleted after sharing,
 * because on Android the receiving app reads it after the share sheet has closed.
 */
export function prepareExportFile(title: string, extension: string): File {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true });
  const file = new File(exportDirectory, createFileName(title, extension));
  if (file.exists) file.delete();
  return file;
}
