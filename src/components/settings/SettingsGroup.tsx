import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

type Props = { title?: string; children: ReactNode };

/** A card of rows with dividers between them. */
export function SettingsGroup({ title, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
});
