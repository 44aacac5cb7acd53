import { v5 as createNameBasedUuid } from 'uuid';
import type { AppDependencies } from '../dependencies.ts';
import { LIMITS } from '../limits.ts';
import { releaseQuota, reserveQuota, type DailyQuota } from '../quotas/dailyQuota.ts';
import { findRecord, getRecord, insertRecord } from '../sync/recordRepository.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';
import { withUserLock, type UserTransaction } from '../sync/userTransaction.ts';
import { CONTEXT_MESSAGE_COUNT, loadStylistContext } from './loadContext.ts';
import type { ChatRequest } from './schemas.ts';
import type { StylistReply } from './stylist.ts';
import { listLatestMessages } from './stylistRepository.ts';

type ChatMessage = EntityRecord<'chatMessage'>;

const CHAT_QUOTA: DailyQuota = {
  name: 'chat',
  limit: LIMITS.chatMessagesPerDay,
  errorCode: 'chat_limit_reached',
};

/** Derived from the question's id, so that a repeated request finds the first reply. */
function getReplyId(questionId: string): string {
  return createNameBasedUuid('reply', questionId);
}

async function askStylist(
  dependencies: AppDependencies,
  userId: string,
  request: ChatRequest,
): Promise<StylistReply> {
  const { pool, stylist } = dependencies;
  const { closetId, text, itemId } = request;
  if (itemId !== undefined) await getRecord(pool, userId, 'item', itemId);
  const messages = await listLatestMessages(pool, userId, CONTEXT_MESSAGE_COUNT);
  const context = await loadStylistContext(dependencies, userId, closetId, messages);
  const allowedIds = new Set(context.items.map(({ id }) => id));

  const reply = await stylist.answerQuestion({ text, itemId }, context);

  const itemIds = [...new Set(reply.outfitSuggestion)].filter((id) => allowedIds.has(id));
  return {
    text: reply.text,
    outfitSuggestion: itemIds.length > 0 ? itemIds.slice(0, LIMITS.maxOutfitItemCount) : null,
  };
}

/** Messages are ordered by `createdAt`, so each gets a later one than the last, also within one millisecond. */
async function insertExchange(
  transaction: UserTransaction,
  { id, text }: ChatRequest,
  reply: StylistReply,
): Promise<ChatMessage> {
  const [lastMessage] = await listLatestMessages(transaction.client, transaction.userId, 1);
  const earliestTimeMs = lastMessage === undefined ? 0 : Date.parse(lastMessage.createdAt) + 1;
  const questionTimeMs = Math.max(transaction.now.getTime(), earliestTimeMs);
  await insertRecord(transaction, 'chatMessage', id, {
    role: 'user',
    text,
    outfitSuggestion: null,
    createdAt: new Date(questionTimeMs).toISOString(),
  });
  return insertRecord(transaction, 'chatMessage', getReplyId(id), {
    role: 'assistant',
    ...reply,
    createdAt: new Date(questionTimeMs + 1).toISOString(),
  });
}

/** Stores the question with its reply. A repeated or failed request does not count toward the daily limit. */
export async function sendChatMessage(
  dependencies: AppDependencies,
  userId: string,
  request: ChatRequest,
): Promise<ChatMessage> {
  const replyId = getReplyId(request.id);
  const storedReply = await findRecord(dependencies.pool, userId, 'chatMessage', replyId);
  if (storedReply !== null) return storedReply;

  const reservedAt = await withUserLock(dependencies, userId, async (transaction) => {
    await reserveQuota(transaction, CHAT_QUOTA);
    return transaction.now;
  });

  try {
    // The stylist and the weather provider can be slow, so they run outside the user's lock.
    const reply = await askStylist(dependencies, userId, request);
    return await withUserLock(dependencies, userId, async (transaction) => {
      const concurrentReply = await findRecord(transaction.client, userId, 'chatMessage', replyId);
      if (concurrentReply !== null) {
        await releaseQuota(transaction, CHAT_QUOTA, reservedAt);
        return concurrentReply;
      }
      return insertExchange(transaction, request, reply);
    });
  } catch (error) {
    await withUserLock(dependencies, userId, (transaction) =>
      releaseQuota(transaction, CHAT_QUOTA, reservedAt),
    );
    throw error;
  }
}
