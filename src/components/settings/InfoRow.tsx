import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { RowIcon } from './RowIcon';

type Props = {
  icon: IconName;
  title: string;
  description: string;
  tone?: ComponentProps<typeof RowIcon>['tone'];
};

export function InfoRow({ icon, title, description, tone }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowIcon name={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
