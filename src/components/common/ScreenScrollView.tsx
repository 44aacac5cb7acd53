import type { ReactElement, Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/metrics';

type Props = ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };

// Leaves room for a BottomBar, which moves up with the keyboard.
const KEYBOARD_CLEARANCE = sizes.button + spacing.xxl + spacing.lg;

/** A screen's scrolling body, with gutters. It keeps the focused field above the keyboard. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
