import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { AppText } from '../common/AppText';

type Props = { swatch: ReactElement; label: string; count: number; style?: StyleProp<ViewStyle> };

export function LegendEntry({ swatch, label, count, style }: Props): ReactElement {
  return (
    <View style={[layoutStyles.row, style]}>
      {swatch}
      <AppText variant="caption" numberOfLines={1} style={layoutStyles.fill}>
        {label}
      </AppText>
      <AppText variant="captionStrong">{count.toLocaleString()}</AppText>
    </View>
  );
}
