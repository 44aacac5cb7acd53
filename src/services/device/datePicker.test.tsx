import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DatePicker } = datePicker;
const nativePicker = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock;
const INITIAL_DATE = new Date(2026, 0, 10);
const SELECTED_DATE = new Date(2026, 0, 4);

beforeEach(() => jest.clearAllMocks());

it('passes the selected date to the latest onSelect', () => {
  const onSelect = jest.fn();
  const { rerender } = render(<DatePicker value={INITIAL_DATE} onSelect={() => {}} onDismiss={() => {}} />);
  rerender(<DatePicker value={INITIAL_DATE} onSelect={onSelect} onDismiss={() => {}} />);

  nativePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

it('closes after a change on Android only', () => {
  const onDismiss = jest.fn();
  render(<DatePicker value={INITIAL_DATE} onSelect={() => {}} onDismiss={onDismiss} />);

  nativePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

if (Platform.OS === 'ios') {
  it('selects the initial date on Done', () => {
    const onSelect = jest.fn();
    render(<DatePicker value={INITIAL_DATE} onSelect={onSelect} onDismiss={() => {}} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect).toHaveBeenCalledWith(INITIAL_DATE);
  });
}

it('opens a dialog on Android only, and does not reopen it on a re-render', () => {
  const { rerender } = render(<DatePicker value={INITIAL_DATE} onSelect={() => {}} onDismiss={() => {}} />);

  rerender(<DatePicker value={INITIAL_DATE} onSelect={() => {}} onDismiss={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
