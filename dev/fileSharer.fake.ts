import type { FileSharer, TextFile } from '@/services/fileSharer';

interface FakeFileSharer extends FileSharer {
  sharedFiles: TextFile[];
  setFailing(isFailing: boolean): void;
}

export function createFakeFileSharer(onShare?: (file: TextFile) => void): FakeFileSharer {
  const sharedFiles: TextFile[] = [];
  let isFailing = false;
  return {
    sharedFiles,
    async shareTextFile(file) {
      if (isFailing) throw new Error('ENOSPC: no space left on device');
      sharedFiles.push(file);
      onShare?.(file);
    },
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
