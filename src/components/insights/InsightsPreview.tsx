import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

type Props = { title: string; message: string; actionLabel: string; onAction: () => void };

const UPCOMING_INSIGHTS: { icon: IconName; title: string; description: string }[] = [
  { icon: 'trophy-outline', title: 'Most worn', description: 'The ten pieces you reach for most' },
  { icon: 'timer-sand', title: 'Forgotten', description: 'What has waited 90 days or more' },
  { icon: 'tag-outline', title: 'Cost per wear', description: 'What each wear has cost you' },
  { icon: 'autorenew', title: 'Rotation', description: 'How much of your closet gets worn' },
];

/** Tells a user without wear history what will appear here, and how to get it. */
export function InsightsPreview({ title, message, actionLabel, onAction }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <Button label={actionLabel} onPress={onAction} style={styles.action} />
      {UPCOMING_INSIGHTS.map((insight) => (
        <View key={insight.title} accessible style={styles.row}>
          <View style={styles.iconTile}>
            <Icon name={insight.icon} />
          </View>
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong">{insight.title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {insight.description}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentMuted,
  },
  action: { marginBottom: spacing.xs },
});
