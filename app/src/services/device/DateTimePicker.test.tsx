import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const bounds = { minimumDate: new Date('2026-01-01'), maximumDate: new Date('2026-01-19') };
const pickedDay = new Date('2026-01-10T12:00Z');
const pickedTime = new Date('2026-01-10T18:40Z');
const onChange = jest.fn();
const onClose = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  const props = { label: 'When', value: bounds.maximumDate, ...bounds, onChange, onClose };
  render(<DateTimePicker {...props} />);
});

if (Platform.OS === 'ios') {
  const getPickerProps = () => jest.mocked(NativePicker).mock.lastCall[0];

  it('shows one wheel picker within the bounds', () => {
    expect(getPickerProps()).toMatchObject({ mode: 'datetime', display: 'spinner', ...bounds });
  });

  it('reports each change', () => {
    getPickerProps().onValueChange({}, pickedTime);

    expect(onChange).toHaveBeenCalledWith(pickedTime);
  });
} else {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it('opens a date dialog within the bounds', () => {
    expect(getDialog()).toMatchObject({ mode: 'date', ...bounds });
  });

  it('follows it with a time dialog for the chosen day', () => {
    getDialog().onValueChange({}, pickedDay);

    expect(getDialog()).toMatchObject({ mode: 'time', value: pickedDay });
  });

  it('reports the result of both dialogs', () => {
    getDialog().onValueChange({}, pickedDay);
    getDialog().onValueChange({}, pickedTime);

    expect(onChange.mock.calls).toEqual([[pickedTime]]);
  });

  it('dismisses the dialogs when it unmounts', () => {
    screen.unmount();

    expect(jest.mocked(DateTimePickerAndroid.dismiss).mock.calls).toEqual([['date'], ['time']]);
  });

  it('changes nothing when the time dialog is dismissed', () => {
    getDialog().onValueChange({}, pickedDay);
    getDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
}
