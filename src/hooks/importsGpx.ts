import { useEffect, useEffectEvent } from 'react';

import { importGpxFiles } from '@/domain/imports/gpx/importGpxFiles';
import type { FilePicker } from '@/services/filePicker';
import { takeIncomingUri, useImportStore } from '@/store/importStore';

import { useIsPro } from './entitlement';
import { deleteCopies, useImportTask } from './importsTask';
import { useVisiblePeaks } from './peakSearch';
import { useServices } from './runtime';

function discardIncomingFile(filePicker: FilePicker): void {
  const uri = takeIncomingUri();
  if (uri === null) return;
  // A file that cannot be opened has no copy to delete.
  filePicker.openIncomingFile(uri).then(
    (file) => deleteCopies([file]),
    () => undefined,
  );
}

/** Reads picked files, and a file from another app once the user has Pro and no review is open. */
export function useGpxImport() {
  const { filePicker, clock } = useServices();
  const peaks = useVisiblePeaks();
  const isPro = useIsPro();
  const incomingUri = useImportStore((store) => store.incomingUri);
  const { state, startTask, resetTask } = useImportTask(async (files, options) => ({
    ...(await importGpxFiles(files, { peaks, now: clock.getNow() }, options)),
    fileNames: files.map(({ name }) => name),
  }));
  const hasReview = state.status === 'done' && state.result.days.length > 0;
  const isBusy = state.status === 'opening' || state.status === 'reading';

  const importIncomingFile = useEffectEvent(() => {
    const uri = takeIncomingUri();
    if (uri !== null) void startTask(async () => [await filePicker.openIncomingFile(uri)]);
  });
  useEffect(() => {
    if (incomingUri !== null && isPro && !hasReview && !isBusy) importIncomingFile();
  }, [incomingUri, isPro, hasReview, isBusy]);
  useEffect(() => () => discardIncomingFile(filePicker), [filePicker]);

  return {
    state,
    hasReview,
    /** Another app handed over a file that would replace the open review. */
    hasPendingFile: hasReview && incomingUri !== null,
    discardPendingFile: () => discardIncomingFile(filePicker),
    pickFiles: () => void startTask(() => filePicker.pickFiles({ allowsMultiple: true })),
    resetImport: resetTask,
  };
}
