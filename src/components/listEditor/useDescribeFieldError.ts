import { useTranslation } from 'react-i18next';

import type { CustomListErrorCode } from '@/domain/lists/customListSchema';
import {
  MAX_CUSTOM_LIST_MEMBER_COUNT,
  MAX_CUSTOM_LIST_TITLE_LENGTH,
  MAX_CUSTOM_PEAK_HEIGHT_M,
  MAX_CUSTOM_PEAK_NAME_LENGTH,
} from '@/domain/lists/customPeak';
import { useFormatter } from '@/hooks/runtime';

/** Returns a function that translates a `CustomListErrorCode`, the message of a field's error. */
export function useDescribeFieldError() {
  const { t } = useTranslation();
  const { formatHeight } = useFormatter();

  return (code: string | undefined): string | null => {
    switch (code as CustomListErrorCode | undefined) {
      case undefined:
        return null;
      case 'nameRequired':
        return t('listEditor.errors.nameRequired');
      case 'titleTooLong':
        return t('listEditor.errors.nameTooLong', { count: MAX_CUSTOM_LIST_TITLE_LENGTH });
      case 'peakNameTooLong':
        return t('listEditor.errors.nameTooLong', { count: MAX_CUSTOM_PEAK_NAME_LENGTH });
      case 'peaksRequired':
        return t('dayErrors.peaksRequired');
      case 'tooManyPeaks':
        return t('listEditor.errors.tooManyPeaks', { count: MAX_CUSTOM_LIST_MEMBER_COUNT });
      case 'latitudeInvalid':
        return t('customPeak.errors.latitude');
      case 'longitudeInvalid':
        return t('customPeak.errors.longitude');
      case 'heightInvalid':
        return t('customPeak.errors.height', { max: formatHeight(MAX_CUSTOM_PEAK_HEIGHT_M) });
    }
  };
}
