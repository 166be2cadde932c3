import { Paths } from 'expo-file-system';

/** Empties the in-memory file system that jest-expo provides. */
export function clearFileSystem(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}
