import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, swatchColors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import type { Color } from '../../types/records';

type Props = { color: Color; size?: number };

export function ColorSwatch({ color, size = 16 }: Props): ReactElement {
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: swatchColors[color] }]} />
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.round, borderWidth: 1, borderColor: colors.borderStrong },
});
