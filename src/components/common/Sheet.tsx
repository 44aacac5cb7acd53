import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { useSheetLayer } from './SheetProvider';
import { useBackButton } from './useBackButton';

/** A text input inside a sheet has to be the sheet library's own, so that the sheet avoids the keyboard. */
export const IsInsideSheetContext = createContext(false);

type Props = {
  title: string;
  description?: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and not when `isOpen` becomes false. */
  onClose: () => void;
  /** Mounted anew each time the sheet opens. */
  children: ReactNode;
};

export function Sheet({ isOpen, ...sheetProps }: Props): ReactElement | null {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function Backdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.35}
      accessibilityLabel="Close sheet"
    />
  );
}

// Unmounting a BottomSheetModal plays its closing animation with the content that it last had.
function PresentedSheet({ title, description, onClose, children }: Omit<Props, 'isOpen'>): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const SheetLayer = useSheetLayer();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackButton(true, onClose);

  function handleDismiss(): void {
    const isMounted = modalRef.current !== null;
    if (isMounted) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={windowHeight - insets.top - spacing.lg}
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {description && <AppText color="textSecondary">{description}</AppText>}
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderRadius: 0,
    backgroundColor: colors.background,
  },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
