import { TextInput } from 'react-native';

import { isCalendarDate } from '@/domain/calendarDate';
import type { DatePicker, DatePickerProps } from '@/services/datePicker';

export const FAKE_DATE_INPUT_LABEL = 'YYYY-MM-DD';

function TextDatePicker({ value, onChange }: DatePickerProps) {
  return (
    <TextInput
      aria-label={FAKE_DATE_INPUT_LABEL}
      defaultValue={value}
      onChangeText={(text) => isCalendarDate(text) && onChange(text)}
    />
  );
}

export const fakeDatePicker: DatePicker = { presentation: 'inline', Component: TextDatePicker };
