import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

const GARMENT_ROWS: number[][] = [
  [
    require('../../../assets/garments/leather-jacket.webp'),
    require('../../../assets/garments/floral-dress.webp'),
    require('../../../assets/garments/blue-shirt.webp'),
  ],
  [
    require('../../../assets/garments/blue-jeans.webp'),
    require('../../../assets/garments/black-boots.webp'),
    require('../../../assets/garments/pink-blouse.webp'),
  ],
  [
    require('../../../assets/garments/yellow-raincoat.webp'),
    require('../../../assets/garments/green-skirt.webp'),
    require('../../../assets/garments/burgundy-bag.webp'),
  ],
];

type Props = { rowCount: number };

export function GarmentMosaic({ rowCount }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.mosaic}>
      {GARMENT_ROWS.slice(0, rowCount).map((garments, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {garments.map((source, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.tile,
                rowIndex === Math.floor((rowCount - 1) / 2) && columnIndex === 1 && styles.accentTile,
              ]}
            >
              <Image source={source} contentFit="contain" style={styles.garment} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { gap: spacing.gridGap },
  row: { flexDirection: 'row', gap: spacing.gridGap },
  tile: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
  accentTile: { backgroundColor: colors.accentMuted },
  garment: { position: 'absolute', width: '80%', height: '80%' },
});
