import { ImportCancelledError, type ImportTaskOptions } from '../importFile';

/** Yields to the event loop, then rejects with `ImportCancelledError` if `signal` is aborted. */
export async function yieldOrCancel(options: ImportTaskOptions): Promise<void> {
  await options.yieldToEventLoop();
  if (options.signal?.aborted) throw new ImportCancelledError();
}

/** Calls `visitItem` for each of `items`, yielding after every `sliceLength` items. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  sliceLength: number,
  visitItem: (item: Item) => void,
  options: ImportTaskOptions,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += sliceLength) {
    items.slice(startIndex, startIndex + sliceLength).forEach(visitItem);
    options.onProgress?.(Math.min(1, (startIndex + sliceLength) / items.length));
    await yieldOrCancel(options);
  }
}
