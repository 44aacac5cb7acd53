import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { colors } from '../../styles/colors';
import type { DatePickerProps, DatePickerService } from './deviceServices';

function InlineDatePicker({ value, maximumDate, onSelect }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.textPrimary}
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}

/** Opens once per mount: the library's component resets the dialog whenever a callback prop changes. */
function DialogDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const handleSelect = useEffectEvent(onSelect);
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
