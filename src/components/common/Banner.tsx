import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, sizes, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { TONES } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  /** Makes the whole banner a button, marked by `actionLabel` or else by a chevron. */
  onPress?: () => void;
  actionLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ icon, message, tone = 'accent', onPress, actionLabel, style }: Props): ReactElement {
  useAnnouncement(tone === 'danger' && !onPress ? message : null);
  const { backgroundColor, contentColor } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor }, style];
  const content = (
    <>
      <Icon name={icon} size={20} color={contentColor} />
      <AppText variant="captionStrong" color={contentColor} style={layoutStyles.fill}>
        {message}
      </AppText>
    </>
  );

  if (!onPress)
    return (
      <View aria-live="polite" style={bannerStyle}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
      {actionLabel ? (
        <AppText variant="captionStrong" color={contentColor} style={styles.action}>
          {actionLabel}
        </AppText>
      ) : (
        <Icon name="chevron-right" size={20} color={contentColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  action: { textDecorationLine: 'underline' },
});
