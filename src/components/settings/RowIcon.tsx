import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../common/Badge';
import { Icon, type IconName } from '../common/Icon';

type Props = { name: IconName; tone?: keyof typeof TONES };

export function RowIcon({ name, tone = 'neutral' }: Props): ReactElement {
  const { backgroundColor, contentColor } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} size={20} color={contentColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
