import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../stores/useSession';
import { useCurrentToast, useToast } from '../../stores/useToast';
import { colors } from '../../styles/colors';
import { radii, shadows, sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

// Clears the tab bar and a screen's BottomBar.
const BOTTOM_CLEARANCE = sizes.button + spacing.xl;

export function ToastHost(): ReactElement | null {
  const toast = useCurrentToast();
  const { pressToastAction } = useToast();
  const isSignedOut = useSession().status === 'signedOut';
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const bottomInset = Math.max(insets.bottom, spacing.md);
  // The sign-in form is where the toast would be, so there it covers the artwork instead.
  const position = isSignedOut
    ? { top: insets.top + spacing.xxl }
    : { bottom: bottomInset + BOTTOM_CLEARANCE };
  return (
    <KeyboardStickyView
      enabled={!isSignedOut}
      offset={{ opened: bottomInset - spacing.md }}
      pointerEvents="box-none"
      style={[styles.container, position]}
    >
      <Animated.View
        key={toast.id}
        entering={FadeIn}
        role="status"
        pointerEvents={toast.actionLabel ? 'box-none' : 'none'}
        style={styles.toast}
      >
        <AppText variant="bodyMedium" color="textInverse" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.actionLabel && (
          <Touchable onPress={pressToastAction} style={styles.action}>
            <AppText variant="bodyStrong" color="textInverse" style={styles.actionLabel}>
              {toast.actionLabel}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
});
