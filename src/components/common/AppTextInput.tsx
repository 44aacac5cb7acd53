import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { removeUnstorableCharacters } from '../../domain/text';
import { colors } from '../../styles/colors';
import { textStyles } from '../../styles/typography';
import { IsInsideSheetContext } from './Sheet';

/** The bare input within TextField, SearchField and the chat composer. */
export function AppTextInput({ style, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.textPrimary}
      onChangeText={(text) => onChangeText?.(removeUnstorableCharacters(text))}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
});
