import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatFullDate, toIsoDate } from '../../domain/dates';
import { useDeviceServices } from '../../stores/AppStoresContext';
import { layoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { Field, fieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** YYYY-MM-DD. */
  value: string | null;
  maximumDate?: Date;
  onChange: (date: string) => void;
  /** Set on an optional date. */
  onClear?: () => void;
};

export function DateField({ label, value, maximumDate, onChange, onClear }: Props): ReactElement {
  const { DatePicker } = useDeviceServices().datePicker;
  const [isPicking, setIsPicking] = useState(false);
  const text = value ? formatFullDate(value) : 'Choose a date';

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <Field label={label}>
      <View style={fieldStyles.box}>
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={togglePicker}
          style={[layoutStyles.row, styles.button]}
        >
          <Icon name="calendar-blank-outline" size={20} color="textSecondary" />
          <AppText color={value ? 'textPrimary' : 'textSecondary'}>{text}</AppText>
        </Touchable>
        {value && onClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label.toLowerCase()}`}
            color="textSecondary"
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
      {isPicking && (
        <DatePicker
          value={value ? parseISO(value) : new Date()}
          maximumDate={maximumDate}
          onSelect={(date) => onChange(toIsoDate(date))}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch' },
  clearButton: { marginRight: -12 },
});
