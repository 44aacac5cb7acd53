import { isToday, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatResetTime } from '../../domain/resetTime';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import { useUserStores } from '../../stores/AppStoresContext';
import { useCurrentCloset } from '../../stores/recordHooks';
import { useChatLimitResetTime, useChatMessages } from '../../stores/stylistHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Composer } from './Composer';
import { PromptChips } from './PromptChips';

type Props = { hasPrompts: boolean };

/** The input, below the prompts or the reason why nothing can be sent. */
export function ChatFooter({ hasPrompts }: Props): ReactElement {
  const { sendMessage } = useUserStores().chatStore.actions;
  const closet = useCurrentCloset();
  const isOnline = useIsOnline();
  const limitResetsAt = useChatLimitResetTime();
  const { messages, outgoingMessages } = useChatMessages();

  const lastMessage = messages.at(-1);
  const hasOutfitToRefine = !!lastMessage?.outfitSuggestion && isToday(parseISO(lastMessage.createdAt));
  const isSending = outgoingMessages.some(({ errorMessage }) => errorMessage === null);
  const isAvailable = isOnline && limitResetsAt === null;

  function sendText(text: string): void {
    if (closet) void sendMessage({ text, closetId: closet.id });
  }

  return (
    <>
      {!isOnline && <Banner icon="wifi-off" message="Stylist needs a connection" style={styles.banner} />}
      {isOnline && limitResetsAt !== null && (
        <Banner
          icon="clock-outline"
          message={`${getErrorCodeMessage('chat_limit_reached')} You can ask again ${formatResetTime(limitResetsAt)}.`}
          style={styles.banner}
        />
      )}
      {isAvailable && hasPrompts && (
        <PromptChips hasOutfitToRefine={hasOutfitToRefine} isDisabled={isSending} onSelect={sendText} />
      )}
      <Composer isEditable={isAvailable} canSend={isAvailable && !isSending} onSend={sendText} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
