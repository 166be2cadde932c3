import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DayFormValues } from '@/domain/days/dayForm';
import type { DayOutErrorCode } from '@/domain/days/dayOutSchema';

/** One field of the Log day form. Only the calling component re-renders when it changes. */
export function useDayField<Name extends keyof DayFormValues>(name: Name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<DayFormValues, Name>({ name });
  const errorCode = fieldState.error?.message as DayOutErrorCode | undefined;
  return {
    value: field.value,
    setValue: field.onChange as (value: DayFormValues[Name]) => void,
    errorMessage: errorCode ? t(`dayErrors.${errorCode}`) : null,
  };
}
