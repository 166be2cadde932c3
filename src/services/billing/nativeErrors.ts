import { hasErrorCode } from '../errorCode';
import { BILLING_ERROR_CODES, BillingError } from './billing';

export function convertToBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  const code = BILLING_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return new BillingError(code ?? 'failed', String(error));
}
