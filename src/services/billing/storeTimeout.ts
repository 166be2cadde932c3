import { BillingError } from './billing';

export const STORE_TIMEOUT_MS = 15_000;

/** Rejects with the code `timeout` after `STORE_TIMEOUT_MS`. `request` itself keeps running. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BillingError('timeout', `no answer within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
