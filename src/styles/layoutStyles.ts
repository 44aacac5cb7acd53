import { StyleSheet } from 'react-native';
import { spacing } from './metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  gutter: { paddingHorizontal: spacing.gutter },
});
