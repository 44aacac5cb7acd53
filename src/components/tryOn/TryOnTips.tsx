import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

const TIPS: { icon: IconName; text: string }[] = [
  { icon: 'human-handsdown', text: 'Face the camera, head to toe, arms relaxed' },
  { icon: 'tshirt-crew-outline', text: 'Wear close-fitting clothes, without a coat' },
  { icon: 'white-balance-sunny', text: 'Use even light and a plain background' },
];

export function TryOnTips(): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        For the best preview
      </AppText>
      {TIPS.map(({ icon, text }) => (
        <View key={icon} style={layoutStyles.row}>
          <Icon name={icon} size={20} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
