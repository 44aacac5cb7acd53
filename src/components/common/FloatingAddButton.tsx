import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, shadows, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void };

export function FloatingAddButton({ label, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
});
