import type { AppDependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { findRecords, getRecord } from '../sync/recordRepository.ts';
import { describeOutfitForTomorrow, rankReplacements, suggestOutfit } from './builtInStylist.ts';
import { CONTEXT_MESSAGE_COUNT, loadStylistContext } from './loadContext.ts';
import type { SwapRequest } from './schemas.ts';
import type { StylistReply } from './stylist.ts';
import { findFullestClosetId, listLatestMessages } from './stylistRepository.ts';

export async function suggestTodaysOutfit(
  dependencies: AppDependencies,
  userId: string,
  closetId: string,
): Promise<StylistReply> {
  return suggestOutfit(await loadStylistContext(dependencies, userId, closetId));
}

/** One sentence that suggests an outfit for tomorrow, or null when the user's items make no outfit. */
export async function describeTomorrowsOutfit(
  dependencies: AppDependencies,
  userId: string,
): Promise<string | null> {
  const closetId = await findFullestClosetId(dependencies.pool, userId);
  if (closetId === undefined) return null;
  return describeOutfitForTomorrow(await loadStylistContext(dependencies, userId, closetId));
}

export async function findAlternativeItemIds(
  dependencies: AppDependencies,
  userId: string,
  { closetId, itemId, keptItemIds, messageId }: SwapRequest,
): Promise<string[]> {
  const { pool } = dependencies;
  const requestedIds = [itemId, ...keptItemIds];
  const ownedItems = await findRecords(pool, userId, 'item', requestedIds);
  const unownedId = requestedIds.find((id) => !ownedItems.some((item) => item.id === id));
  if (unownedId !== undefined) throw createNotFoundError('item', unownedId);

  const reply = messageId === undefined ? null : await getRecord(pool, userId, 'chatMessage', messageId);
  const messages =
    reply === null ? [] : await listLatestMessages(pool, userId, CONTEXT_MESSAGE_COUNT, reply.createdAt);
  return rankReplacements(
    itemId,
    keptItemIds,
    await loadStylistContext(dependencies, userId, closetId, messages),
  );
}
