import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { MIN_CALENDAR_DATE, toCalendarDate, toLocalDate } from '@/domain/calendarDate';

import type { DatePickerProps } from '../datePicker';

const MINIMUM_DATE = toLocalDate(MIN_CALENDAR_DATE);
// The iOS calendar has a fixed size.
const CALENDAR_STYLE = { alignSelf: 'center' } as const;

function InlineDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      style={CALENDAR_STYLE}
      accessibilityLabel={props.label}
      value={toLocalDate(props.value)}
      minimumDate={MINIMUM_DATE}
      // Persian and Thai default to other calendars, whose years would differ from the app's.
      locale={`${props.languageTag}@calendar=gregorian`}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

/** Uses the imperative API: the library's component reopens the dialog when a callback changes. */
function DialogDatePicker({ value, onChange, onClose }: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => {
    onChange(toCalendarDate(date));
    onClose();
  });
  const closeDialog = useEffectEvent(onClose);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: MINIMUM_DATE,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** A dialog on Android and an inline calendar on iOS. */
export function SystemDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <DialogDatePicker {...props} />
  ) : (
    <InlineDatePicker {...props} />
  );
}
