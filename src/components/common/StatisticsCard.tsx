import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { Card } from './Card';

type Props = { statistics: { label: string; value: string }[] };

export function StatisticsCard({ statistics }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={layoutStyles.fill}>
          <AppText
            variant="heading"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            style={value.length > 9 && styles.longValue}
          >
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14, paddingHorizontal: 6 },
  longValue: { fontSize: 14 },
});
