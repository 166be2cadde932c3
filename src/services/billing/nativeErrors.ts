import { BILLING_ERROR_CODES, BillingError } from './billing';

export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function convertToBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  const code = BILLING_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
  return new BillingError(code ?? 'failed', String(error));
}
