import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Button, Platform } from 'react-native';
import { colors } from '../../styles/colors';
import type { DatePickerProps, DatePickerService } from './deviceServices';

/**
 * Stays open until Done, because iOS reports a change at every turn of the month and year wheels, and none
 * for a tap on the day that is already selected.
 */
function InlineDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  function confirmDate(): void {
    onSelect(value);
    onDismiss();
  }

  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={colors.textPrimary}
        value={value}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => onSelect(date)}
      />
      <Button title="Done" color={colors.textPrimary} onPress={confirmDate} />
    </>
  );
}

/** Opens once per mount: the library's component resets the dialog whenever a callback prop changes. */
function DialogDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const handleSelect = useEffectEvent((date: Date) => {
    onSelect(date);
    onDismiss();
  });
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      maximumDate,
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const datePicker: DatePickerService = {
  DatePicker: Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker,
};
