import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';

export const cardStyles = StyleSheet.create({
  /** Leaves room for the discard button in the card's corner. */
  title: { marginRight: spacing.xl },
  discardButton: { position: 'absolute', top: 0, right: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: spacing.xs },
});
