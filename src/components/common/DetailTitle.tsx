import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Button } from './Button';

type Props = Pick<ViewProps, 'onLayout'> & { title: string; subtitle: string; onEdit: () => void };

/** An item's or an outfit's name, beside its Edit button. */
export function DetailTitle({ title, subtitle, onEdit, onLayout }: Props): ReactElement {
  return (
    <View style={styles.row} onLayout={onLayout}>
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <Button variant="neutral" size="small" icon="pencil-outline" label="Edit" onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1, alignSelf: 'center' },
});
