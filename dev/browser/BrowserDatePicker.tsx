import { isCalendarDate } from '@/domain/calendarDate';
import type { DatePickerProps } from '@/services/datePicker';
import { PALETTES } from '@/theme/colors';

export function BrowserDatePicker({ label, value, colorScheme, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
      style={{
        colorScheme,
        color: PALETTES[colorScheme].text,
        background: PALETTES[colorScheme].surface,
        font: '18px system-ui',
        padding: 14,
        borderRadius: 12,
        border: 'none',
      }}
    />
  );
}
