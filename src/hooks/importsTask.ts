import { useEffect, useRef, useState } from 'react';

import type { ImportTaskOptions } from '@/domain/imports/importFile';
import type { PickedFile } from '@/services/filePicker';

import { yieldToEventLoop } from './yieldToEventLoop';

export type ImportTaskState<Result> =
  | { status: 'idle' }
  /** The system's picker is open, or is copying the files. */
  | { status: 'opening' }
  | { status: 'reading'; percent: number }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; result: Result };

export function deleteCopies(files: readonly PickedFile[]): void {
  for (const file of files) {
    try {
      file.deleteCopy();
    } catch {
      // A copy that remains costs only storage, so it must not fail the import.
    }
  }
}

/** Opens files and reads them with progress. Temporary copies are deleted however it ends. */
export function useImportTask<Result>(
  readFiles: (files: [PickedFile, ...PickedFile[]], options: ImportTaskOptions) => Promise<Result>,
) {
  const [state, setState] = useState<ImportTaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startTask(openFiles: () => Promise<PickedFile[]>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    const updateState: typeof setState = (update) => {
      if (!signal.aborted) setState(update);
    };
    function reportProgress(fraction: number) {
      const percent = Math.floor(fraction * 100);
      updateState((current) =>
        current.status === 'reading' && current.percent === percent
          ? current
          : { status: 'reading', percent },
      );
    }

    let files: PickedFile[] = [];
    try {
      updateState({ status: 'opening' });
      files = await openFiles();
      const [firstFile, ...otherFiles] = files;
      if (!firstFile) return updateState({ status: 'idle' });
      reportProgress(0);
      const options = { yieldToEventLoop, onProgress: reportProgress, signal };
      updateState({ status: 'done', result: await readFiles([firstFile, ...otherFiles], options) });
    } catch (error) {
      updateState({ status: 'failed', error });
    } finally {
      deleteCopies(files);
      if (controllerRef.current === controller) controllerRef.current = null;
    }
  }

  /** Cancels a running task, or drops the result of a finished one. */
  function resetTask(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }

  return { state, startTask, resetTask };
}
