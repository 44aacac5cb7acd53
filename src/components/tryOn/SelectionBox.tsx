import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = {
  icon: IconName;
  title: string;
  caption: string;
  isLoading?: boolean;
  onPress: () => void;
  /** The selection's picture. Without one the box is an invitation to choose. */
  children?: ReactNode;
};

export function SelectionBox({ icon, title, caption, isLoading, onPress, children }: Props): ReactElement {
  const hasSelection = Boolean(children) && !isLoading;
  return (
    <Touchable aria-label={`${title}, ${caption}`} disabled={isLoading} onPress={onPress} style={styles.box}>
      <View style={[styles.picture, !hasSelection && styles.emptyPicture]}>
        {hasSelection ? (
          <>
            {children}
            <View style={styles.editMark}>
              <Icon name="pencil-outline" size={17} />
            </View>
          </>
        ) : (
          <View style={styles.iconCircle}>
            {isLoading ? <ActivityIndicator color={colors.textPrimary} /> : <Icon name={icon} size={28} />}
          </View>
        )}
      </View>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minWidth: 0 },
  picture: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
  emptyPicture: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
  iconCircle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentMuted,
  },
  editMark: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 7,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
