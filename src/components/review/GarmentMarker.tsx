import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { AppText } from '../common/AppText';

export const MARKER_SIZE = 24;

type Props = { markerNumber: number; style?: StyleProp<ViewStyle> };

/** The number that ties a garment in a full-body photo to its card. */
export function GarmentMarker({ markerNumber, style }: Props): ReactElement {
  return (
    <View style={[styles.marker, style]}>
      <AppText variant="smallStrong" maxFontSizeMultiplier={1.2}>
        {markerNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
