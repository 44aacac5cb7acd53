import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleValue } from '../../domain/lists';
import { formatTerm, formatTerms } from '../../domain/vocabulary';
import { playSelectionHaptic } from '../../services/haptics';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/metrics';
import type { Color } from '../../types/records';
import { COLORS } from '../../types/vocabulary';
import { ColorSwatch } from '../common/ColorSwatch';
import { Field } from '../common/Field';
import { Touchable } from '../common/Touchable';

type Props = { selectedColors: readonly Color[]; onChange: (colors: Color[]) => void };

export function ColorPicker({ selectedColors, onChange }: Props): ReactElement {
  function toggleColor(color: Color): void {
    playSelectionHaptic();
    onChange(toggleValue(selectedColors, color));
  }

  return (
    <Field label="Colors" hint={formatTerms(selectedColors)}>
      <View style={styles.swatches}>
        {COLORS.map((color) => {
          const isSelected = selectedColors.includes(color);
          return (
            <Touchable
              key={color}
              role="checkbox"
              aria-label={formatTerm(color)}
              aria-checked={isSelected}
              onPress={() => toggleColor(color)}
              style={[styles.ring, isSelected && styles.selectedRing]}
            >
              <ColorSwatch color={color} size={34} />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.round,
  },
  selectedRing: { borderColor: colors.textPrimary },
});
