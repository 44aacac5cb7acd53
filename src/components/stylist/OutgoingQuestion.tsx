import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserStores } from '../../stores/AppStoresContext';
import type { OutgoingMessage } from '../../stores/chatStore';
import { useChatLimitResetTime } from '../../stores/stylistHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { QuestionBubble } from './QuestionBubble';
import { ReplySkeleton } from './ReplySkeleton';

type Props = { message: OutgoingMessage };

/** A question that is being sent, or whose sending failed. */
export function OutgoingQuestion({ message }: Props): ReactElement {
  const { retryMessage, discardMessage } = useUserStores().chatStore.actions;
  const isOnline = useIsOnline();
  const isLimitReached = useChatLimitResetTime() !== null;

  if (message.errorMessage === null) {
    return (
      <View style={styles.sending}>
        <QuestionBubble text={message.text} />
        <ReplySkeleton label="The stylist is thinking" />
      </View>
    );
  }
  return (
    <View style={styles.failed}>
      <QuestionBubble text={message.text} isUnsent />
      <AppText role="alert" variant="caption" color="danger" style={styles.error}>
        Not sent. {message.errorMessage}
      </AppText>
      <View style={layoutStyles.row}>
        <Button variant="text" size="small" label="Remove" onPress={() => discardMessage(message.id)} />
        <Button
          variant="dark"
          size="small"
          icon="refresh"
          label="Retry"
          isDisabled={!isOnline || isLimitReached}
          onPress={() => retryMessage(message)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sending: { gap: spacing.md },
  failed: { alignItems: 'flex-end', gap: spacing.xs },
  error: { maxWidth: '85%', textAlign: 'right' },
});
