import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { colors } from '../../styles/colors';
import { AppTextInput } from './AppTextInput';
import { Field, fieldStyles } from './Field';
import { Icon, type IconName } from './Icon';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  errorMessage?: string | null;
};

const COUNTER_THRESHOLD = 0.8;

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  errorMessage,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  const isNearLimit = maxLength !== undefined && value.length >= maxLength * COUNTER_THRESHOLD;

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={isNearLimit ? `${value.length}/${maxLength}` : undefined}
      errorMessage={errorMessage}
    >
      <View style={[fieldStyles.box, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={multiline && styles.multiline}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  multiline: { minHeight: 92, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
