import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClosetValue } from '../../domain/insights';
import { formatMoney } from '../../domain/money';
import { formatCount } from '../../domain/vocabulary';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

type Props = { values: ClosetValue[] };

export function ClosetValueCard({ values }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {values.map(({ currency, totalCents, itemCount }) => (
        <View key={currency} accessible>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(totalCents, currency)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${formatCount(itemCount, 'item')} priced in ${currency}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
