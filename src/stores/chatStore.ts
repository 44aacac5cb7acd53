import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';
import { getResponseData } from '../services/api/apiClient';
import { hasErrorCode } from '../services/api/apiError';
import { getErrorMessage } from '../services/api/errorMessages';
import { UNSENT_KEY_PREFIX } from '../services/cache/userStorage';
import type { ChatMessage } from '../types/records';
import type { UserDependencies } from './storeDependencies';

const OUTGOING_MESSAGES_KEY = `${UNSENT_KEY_PREFIX}chatMessages`;
const INTERRUPTED_MESSAGE = 'Hemline closed before this was sent.';

export type ChatQuestion = { text: string; closetId: string; itemId?: string };

/** A question without a reply. `errorMessage` is null while it is being sent. */
export type OutgoingMessage = ChatQuestion & { id: string; errorMessage: string | null };

export type ChatState = {
  outgoingMessages: OutgoingMessage[];
  /** This session's exchanges, which are shown before sync has delivered them. */
  answeredMessages: ChatMessage[];
  /** Set while the daily limit is reached. */
  limitResetsAt: string | null;
};

export type ChatActions = {
  sendMessage: (question: ChatQuestion) => Promise<void>;
  retryMessage: (message: OutgoingMessage) => Promise<void>;
  discardMessage: (messageId: string) => void;
  clearLimit: () => void;
};

export type ChatStore = StoreApi<ChatState> & { actions: ChatActions };

export function createChatStore({ apiClient, storage, recordStore, syncNow }: UserDependencies): ChatStore {
  const syncedMessages = recordStore.getState().records.chatMessage;
  const storedMessages = (storage.read<OutgoingMessage[]>(OUTGOING_MESSAGES_KEY) ?? []).filter(
    ({ id }) => !syncedMessages.has(id),
  );
  const store = createStore<ChatState>(() => ({
    outgoingMessages: storedMessages.map((message) => ({
      ...message,
      errorMessage: message.errorMessage ?? INTERRUPTED_MESSAGE,
    })),
    answeredMessages: [],
    limitResetsAt: null,
  }));

  /** Removes the message `messageId` and appends `replacement`, if there is one. */
  function replaceOutgoingMessage(messageId: string, replacement?: OutgoingMessage): void {
    const otherMessages = store.getState().outgoingMessages.filter(({ id }) => id !== messageId);
    const outgoingMessages = replacement ? [...otherMessages, replacement] : otherMessages;
    store.setState({ outgoingMessages });
    void storage.write(OUTGOING_MESSAGES_KEY, outgoingMessages);
  }

  async function postMessage(message: OutgoingMessage): Promise<void> {
    const { id, text, closetId, itemId } = message;
    replaceOutgoingMessage(id, { ...message, errorMessage: null });
    try {
      // The stylist reads the server's copy of the closet, so unsent edits go first.
      await syncNow();
      const { reply } = await getResponseData(
        apiClient.POST('/chat', { body: { id, text, closetId, itemId } }),
      );
      const question: ChatMessage = { ...reply, id, role: 'user', text, outfitSuggestion: null };
      store.setState(({ answeredMessages }) => ({
        answeredMessages: [...answeredMessages, question, reply],
      }));
      replaceOutgoingMessage(id);
      void syncNow();
    } catch (error) {
      if (hasErrorCode(error, 'chat_limit_reached'))
        store.setState({ limitResetsAt: error.resetsAt ?? null });
      replaceOutgoingMessage(id, { ...message, errorMessage: getErrorMessage(error) });
    }
  }

  const actions: ChatActions = {
    sendMessage: (question) => postMessage({ ...question, id: randomUUID(), errorMessage: null }),
    retryMessage: postMessage,
    discardMessage: (messageId) => replaceOutgoingMessage(messageId),
    clearLimit: () => store.setState({ limitResetsAt: null }),
  };
  return { ...store, actions };
}
