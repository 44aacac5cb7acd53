import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, swatchColors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'human', text: 'Just you, facing the camera, head to toe' },
  { icon: 'white-balance-sunny', text: 'Good light and a plain background' },
  { icon: 'mirror-rectangle', text: 'In a mirror, hold the phone to one side' },
  { icon: 'lock-outline', text: 'Only you can see the photo' },
];

function FramedFigure(): ReactElement {
  return (
    <Svg aria-hidden width={112} height={176} viewBox="0 0 112 176">
      <Path
        d="M12 28V18a6 6 0 0 1 6-6h10M84 12h10a6 6 0 0 1 6 6v10M100 148v10a6 6 0 0 1-6 6H84M28 164H18a6 6 0 0 1-6-6v-10"
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle cx={56} cy={32} r={10} fill={colors.borderStrong} />
      <Path
        d="M56 40v8M35 66l-5 26M77 66l5 26"
        stroke={colors.borderStrong}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M42 88h28l3 58H61l-5-42-5 42H39z" fill={swatchColors.navy} />
      <Path
        d="M50 46q6 6 12 0l9 3q4 1 6 6l5 13-10 3-2-5v24H42V66l-2 5-10-3 5-13q2-5 6-6z"
        fill={colors.accent}
      />
      <Path d="M40 148h11v7H33q0-4 7-7zM72 148H61v7h18q0-4-7-7z" fill={swatchColors.brown} />
    </Svg>
  );
}

export function FullBodyTips(): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.figure}>
        <FramedFigure />
      </View>
      <View style={styles.tips}>
        {TIPS.map(({ icon, text }) => (
          <View key={icon} style={layoutStyles.row}>
            <Icon name={icon} size={20} color="textSecondary" />
            <AppText variant="captionMedium" style={layoutStyles.fill}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm },
  figure: { borderRadius: radii.tile, backgroundColor: colors.tile },
  tips: { flex: 1, gap: spacing.md },
});
