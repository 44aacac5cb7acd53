import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { AppText } from '../common/AppText';

type Props = { text: string; isUnsent?: boolean };

export function QuestionBubble({ text, isUnsent }: Props): ReactElement {
  return (
    <View style={[styles.bubble, isUnsent && styles.unsent]}>
      <AppText selectable color={isUnsent ? 'textPrimary' : 'textInverse'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.textPrimary,
  },
  unsent: { backgroundColor: colors.tile },
});
