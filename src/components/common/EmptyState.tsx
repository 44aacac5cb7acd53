import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** Set where filters or a header take much of the screen. A short window then has no room for the illustration. */
  isCompact?: boolean;
  children?: ReactNode;
};

const SHORT_WINDOW_HEIGHT = 700;

/** Fills a screen that has no content, no matches or an error: an illustration, a sentence and an action. */
export function EmptyState({ icon, title, message, action, isCompact, children }: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const hasIllustration = !isCompact || windowHeight > SHORT_WINDOW_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {hasIllustration && <Illustration icon={icon} />}
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

function Illustration({ icon }: Pick<Props, 'icon'>): ReactElement {
  return (
    <View style={styles.illustration}>
      <View style={[styles.sideTile, styles.leftTile]}>
        <Icon name="tshirt-crew-outline" size={38} color="textSecondary" />
      </View>
      <View style={styles.mainTile}>
        <Icon name={icon} size={50} />
      </View>
      <View style={[styles.sideTile, styles.rightTile]}>
        <Icon name="shoe-sneaker" size={38} color="textSecondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.lg },
  mainTile: {
    zIndex: 1,
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentMuted,
  },
  sideTile: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
  leftTile: { marginRight: -12, transform: [{ rotate: '-9deg' }] },
  rightTile: { marginLeft: -12, transform: [{ rotate: '9deg' }] },
  message: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: spacing.md },
});
