/** Rejects with the result of `createError` after `timeoutMs`. `request` itself keeps running. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(createError()), timeoutMs);
    request.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
