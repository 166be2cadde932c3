import { useRef, useState } from 'react';

import { ProRequiredError } from '@/domain/access';
import { openPaywall } from '@/hooks/access';

import { useDescribeWriteError } from './useWriteErrorHandler';

/**
 * The write that ends a form. `runWrite` ignores a second tap, retries after the Paywall on
 * `ProRequiredError`, and reports any other failure in `errorMessage`.
 */
export function useGuardedWrite() {
  const describeWriteError = useDescribeWriteError();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  // Like isWriting, it stays set after a successful write, until the form unmounts.
  const hasStartedWrite = useRef(false);

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (hasStartedWrite.current) return;
    hasStartedWrite.current = true;
    setIsWriting(true);
    setErrorMessage(null);
    try {
      await write();
    } catch (error) {
      hasStartedWrite.current = false;
      setIsWriting(false);
      if (error instanceof ProRequiredError) openPaywall(error.feature, () => void runWrite(write));
      else setErrorMessage(describeWriteError(error));
    }
  }

  return { runWrite, isWriting, errorMessage };
}
