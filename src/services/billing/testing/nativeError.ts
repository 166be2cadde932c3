/** Builds the error with which an Expo module rejects. */
export function buildNativeError(code: string): Error {
  return Object.assign(new Error(`native call rejected with code ${code}`), { code });
}
