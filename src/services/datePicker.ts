import type { ComponentType } from 'react';

import type { CalendarDate } from '@/domain/calendarDate';

/** The picker has no maximum date: forms report a future date as an error. */
export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: CalendarDate): void;
  /** A dialog calls this when it closes, after any `onChange`. An inline picker never does. */
  onClose(): void;
}

export interface DatePicker {
  /** An inline picker (iOS) is placed in a sheet. A dialog (Android) opens when it mounts. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}
