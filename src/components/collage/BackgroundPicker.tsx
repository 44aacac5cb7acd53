import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLLAGE_BACKGROUNDS } from '../../domain/collage/collageLayout';
import { playSelectionHaptic } from '../../services/haptics';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/metrics';
import { Touchable } from '../common/Touchable';

type Props = { selectedColor: string; onSelect: (color: string) => void };

export function BackgroundPicker({ selectedColor, onSelect }: Props): ReactElement {
  function selectColor(color: string): void {
    playSelectionHaptic();
    onSelect(color);
  }

  return (
    <View role="radiogroup" aria-label="Background" style={styles.row}>
      {COLLAGE_BACKGROUNDS.map(({ name, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={`${name} background`}
          aria-checked={color === selectedColor}
          onPress={() => selectColor(color)}
          style={styles.touchTarget}
        >
          <View
            style={[styles.swatch, { backgroundColor: color }, color === selectedColor && styles.selected]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 32,
    height: 32,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.round,
  },
  selected: { borderWidth: 2, borderColor: colors.textPrimary },
});
