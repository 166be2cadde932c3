import { applyTimeout } from '../timeout';
import { BillingError } from './billing';

export const STORE_TIMEOUT_MS = 15_000;

/** Rejects with the code `timeout` after `STORE_TIMEOUT_MS`. `request` itself keeps running. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return applyTimeout(
    request,
    STORE_TIMEOUT_MS,
    () => new BillingError('timeout', `request exceeded STORE_TIMEOUT_MS ${STORE_TIMEOUT_MS}`),
  );
}
