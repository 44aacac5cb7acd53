import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import { Skeleton } from '../common/Skeleton';

type Props = { label: string; hasCard?: boolean };

export function ReplySkeleton({ label, hasCard }: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.reply}>
      <Skeleton style={styles.line} />
      <Skeleton style={[styles.line, styles.shortLine]} />
      {hasCard && <Skeleton style={styles.card} />}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: spacing.sm, paddingTop: spacing.xs },
  line: { height: 14 },
  shortLine: { width: '60%' },
  card: { height: 270, marginTop: spacing.xs, borderRadius: radii.card },
});
