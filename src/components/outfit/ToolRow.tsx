import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Tool = {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
};

type Props = { tools: Tool[] };

/** Round buttons, each with a caption, spread over the row. */
export function ToolRow({ tools }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {tools.map(({ icon, label, isDisabled, onPress }) => (
        <Touchable key={label} aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tool}>
          <View style={styles.circle}>
            <Icon name={icon} size={20} />
          </View>
          <AppText variant="small" color="textSecondary" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tile,
  },
});
