import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { SuggestionCard } from './SuggestionCard';

const BULLET_PREFIX = '• ';

type Props = { text: string; outfitSuggestion: string[] | null; messageId?: string };

export function StylistReply({ text, outfitSuggestion, messageId }: Props): ReactElement {
  return (
    <View style={styles.reply}>
      <View style={styles.lines}>
        {text.split('\n').map((line, index) =>
          line.startsWith(BULLET_PREFIX) ? (
            <View key={index} style={styles.bulletLine}>
              <AppText aria-hidden color="textSecondary">
                •
              </AppText>
              <AppText style={layoutStyles.fill}>{line.slice(BULLET_PREFIX.length)}</AppText>
            </View>
          ) : (
            <AppText key={index}>{line}</AppText>
          ),
        )}
      </View>
      {outfitSuggestion && (
        // The key discards the card's swaps when the suggestion itself changes.
        <SuggestionCard
          key={outfitSuggestion.join()}
          suggestedItemIds={outfitSuggestion}
          messageId={messageId}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: 10 },
  lines: { gap: spacing.xs },
  bulletLine: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.xs },
});
