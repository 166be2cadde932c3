import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FailureScreen } from './FailureScreen';

/** Replaces the app with a recovery screen after a render error or a failed read. */
export function RecoveryBoundary({ children }: PropsWithChildren) {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={reset}
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen reason="renderError" onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
