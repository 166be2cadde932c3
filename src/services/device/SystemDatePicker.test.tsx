import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../datePicker';
import { SystemDatePicker } from './SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: inlinePicker, DateTimePickerAndroid: dialog } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const LATE_EVENING = new Date(2026, 6, 14, 23, 30);

function buildProps(): DatePickerProps {
  return {
    label: 'Date',
    value: '2026-06-21',
    languageTag: 'en',
    colorScheme: 'light',
    accentColor: 'green',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('reports the local date and stays open', () => {
    const props = buildProps();
    render(<SystemDatePicker {...props} />);
    inlinePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING);
    expect(props.onChange).toHaveBeenCalledWith('2026-07-14');
    expect(props.onClose).not.toHaveBeenCalled();
  });

  test('has no maximum date', () => {
    render(<SystemDatePicker {...buildProps()} />);
    expect(inlinePicker.mock.lastCall[0].maximumDate).toBeUndefined();
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test('reports the local date and closes', () => {
    const props = buildProps();
    render(<SystemDatePicker {...props} />);
    dialog.open.mock.lastCall[0].onValueChange({}, LATE_EVENING);
    expect(props.onChange).toHaveBeenCalledWith('2026-07-14');
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('has no maximum date', () => {
    render(<SystemDatePicker {...buildProps()} />);
    expect(dialog.open.mock.lastCall[0].maximumDate).toBeUndefined();
  });

  test('closes without a change when dismissed', () => {
    const props = buildProps();
    render(<SystemDatePicker {...props} />);
    dialog.open.mock.lastCall[0].onDismiss();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when the callbacks change', () => {
    render(<SystemDatePicker {...buildProps()} />).rerender(<SystemDatePicker {...buildProps()} />);
    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when it unmounts', () => {
    render(<SystemDatePicker {...buildProps()} />).unmount();
    expect(dialog.dismiss).toHaveBeenCalledWith('date');
  });
});
