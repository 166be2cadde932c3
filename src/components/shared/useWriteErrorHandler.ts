import { useTranslation } from 'react-i18next';

import { ProRequiredError } from '@/domain/access';
import { openPaywall } from '@/hooks/access';
import { showSnackbar } from '@/store/snackbarStore';

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|enough space/i;

/** Returns a function that explains a failed write in the user's words. */
export function useDescribeWriteError() {
  const { t } = useTranslation();
  return (error: unknown) =>
    DISK_FULL_PATTERN.test(String(error)) ? t('writeError.diskFull') : t('writeError.unknown');
}

/** Returns the `onError` of a mutation that has no form of its own to show the error in. */
export function useWriteErrorHandler() {
  const describeWriteError = useDescribeWriteError();
  return (error: unknown) => {
    if (error instanceof ProRequiredError) openPaywall(error.feature);
    else showSnackbar({ message: describeWriteError(error) });
  };
}
