import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

type Props = { icon: IconName; name: string; itemCount: number; /** Icon buttons. */ children: ReactNode };

/** A closet or a label on the screen that manages them. */
export function NamedRecordCard({ icon, name, itemCount, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name={icon} />
      <View style={[layoutStyles.fill, styles.text]}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCount(itemCount, 'item')}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  text: { paddingLeft: spacing.md },
});
