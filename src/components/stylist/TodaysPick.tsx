import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SuggestionState } from '../../stores/suggestionStore';
import { useIsOnline } from '../../stores/useSyncStatus';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { ReplySkeleton } from './ReplySkeleton';
import { StylistReply } from './StylistReply';

type Props = SuggestionState & { onRetry: () => void };

export function TodaysPick(props: Props): ReactElement {
  return (
    <View style={styles.pick}>
      <AppText role="heading" variant="heading">
        Today’s pick
      </AppText>
      <PickContent {...props} />
    </View>
  );
}

function PickContent({ suggestion, errorMessage, onRetry }: Props): ReactElement {
  const isOnline = useIsOnline();
  if (suggestion)
    return <StylistReply text={suggestion.text} outfitSuggestion={suggestion.outfitSuggestion} />;
  if (!isOnline)
    return (
      <AppText color="textSecondary">Your outfit for today will appear when you’re back online.</AppText>
    );
  if (errorMessage) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message={errorMessage}
        actionLabel="Retry"
        onPress={onRetry}
      />
    );
  }
  return <ReplySkeleton label="Picking today’s outfit" hasCard />;
}

const styles = StyleSheet.create({
  pick: { gap: spacing.xs },
});
