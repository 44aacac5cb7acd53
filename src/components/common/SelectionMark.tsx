import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { Icon } from './Icon';

type Props = { isSelected: boolean; style?: StyleProp<ViewStyle> };

export function SelectionMark({ isSelected, style }: Props): ReactElement {
  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon name="check" size={15} color="textInverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.control,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
});
