import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title?: string;
  /** An editor shows a cross; any other screen shows an arrow. */
  backAction?: 'back' | 'close';
  /** Replaces going back, as when the cross ends a selection. */
  onBack?: () => void;
  /** Actions, shown on the right. */
  children?: ReactNode;
};

export function StackHeader({ title, backAction = 'back', onBack, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={backAction === 'back' ? 'arrow-left' : 'close'}
          label={backAction === 'back' ? 'Back' : 'Close'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 58, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  side: { flexGrow: 1, flexBasis: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
