import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/services/device/deviceServices';

const DATE_FORMAT = 'yyyy-MM-dd';

export function BrowserDatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  function selectDate(text: string): void {
    onSelect(parseISO(text));
    onDismiss();
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={format(value, DATE_FORMAT)}
      min="1900-01-01"
      max={maximumDate && format(maximumDate, DATE_FORMAT)}
      required
      onChange={({ target }) => target.validity.valid && selectDate(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
