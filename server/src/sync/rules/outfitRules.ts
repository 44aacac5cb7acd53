import { ApiError } from '../../http/apiError.ts';
import { isPastProcessing } from '../../items/itemFields.ts';
import { LIMITS } from '../../limits.ts';
import { referenceMedia } from '../../media/mediaRepository.ts';
import { deleteRecord, findRecords, insertRecord, listRecords, updateRecord } from '../recordRepository.ts';
import type { EntityRecord } from '../recordSchemas.ts';
import { checkReferences } from '../references.ts';
import { saveFieldTimes } from '../syncStateRepository.ts';
import type { UserTransaction } from '../userTransaction.ts';
import { WRITABLE_FIELD_SCHEMAS } from '../writableFieldSchemas.ts';
import type { EditedFields, EditRules } from './editRules.ts';

type Outfit = EntityRecord<'outfit'>;
type Contents = Pick<Outfit, 'itemIds' | 'collageLayout'>;

function getPlacedItemIds(layout: Outfit['collageLayout'] | undefined): string[] {
  return layout?.placements.map(({ itemId }) => itemId) ?? [];
}

/** A layout never places an item that its outfit does not have. */
function removeItems({ itemIds, collageLayout }: Contents, removedIds: Set<string>): Contents {
  const remainingIds = itemIds.filter((itemId) => !removedIds.has(itemId));
  return {
    itemIds: remainingIds,
    collageLayout: collageLayout && {
      ...collageLayout,
      placements: collageLayout.placements.filter(({ itemId }) => remainingIds.includes(itemId)),
    },
  };
}

async function checkItemIds({ client, userId }: UserTransaction, itemIds: string[]): Promise<void> {
  const { minOutfitItemCount, maxOutfitItemCount } = LIMITS;
  if (itemIds.length < minOutfitItemCount) {
    throw new ApiError(
      'invalid_request',
      `itemIds has ${itemIds.length} entries; expected ${minOutfitItemCount} to ${maxOutfitItemCount}`,
    );
  }
  // The image of such an item can be a full-body photo, which must not reach a shared collage.
  const items = await findRecords(client, userId, 'item', itemIds);
  const unprocessedItem = items.find((item) => !isPastProcessing(item));
  if (unprocessedItem) {
    throw new ApiError('invalid_request', `item ${unprocessedItem.id} has status ${unprocessedItem.status}`);
  }
}

/** Drops deleted items, and keeps a collage image only if it shows the contents that are stored. */
async function resolveContents(
  transaction: UserTransaction,
  current: Contents,
  fields: EditedFields<'outfit'>,
): Promise<Contents & Pick<Outfit, 'collageImageKey'>> {
  const { client, userId } = transaction;
  const namedItemIds = [...(fields.itemIds ?? []), ...getPlacedItemIds(fields.collageLayout)];
  const { deletedIds } = await checkReferences(transaction, 'item', namedItemIds);
  if (fields.itemIds) await checkItemIds(transaction, fields.itemIds);
  if (fields.collageImageKey) await referenceMedia(client, userId, fields.collageImageKey, ['collage']);

  const contents = removeItems({ ...current, ...fields }, deletedIds);
  const hasEveryNamedItem = namedItemIds.every((itemId) => contents.itemIds.includes(itemId));
  return { ...contents, collageImageKey: hasEveryNamedItem ? (fields.collageImageKey ?? null) : null };
}

/** Also refuses a collage image that a device rendered before `time` and has not sent yet. */
function expireCollageImage(transaction: UserTransaction, outfitId: string, time: Date): Promise<void> {
  return saveFieldTimes(transaction, 'outfit', outfitId, ['collageImageKey'], time);
}

/** After an item is deleted or gets another image, no collage image may go on showing the old one. */
export async function updateOutfitsOfItem(
  transaction: UserTransaction,
  itemId: string,
  change: 'deleted' | 'imageChanged',
): Promise<void> {
  const { client, userId, now } = transaction;
  const removedIds = new Set(change === 'deleted' ? [itemId] : []);
  for (const outfit of await listRecords(client, userId, 'outfit', '$2 = any(item_ids)', [itemId])) {
    const contents = removeItems(outfit, removedIds);
    await updateRecord(transaction, 'outfit', outfit.id, { ...contents, collageImageKey: null });
    await expireCollageImage(transaction, outfit.id, now);
  }
}

export const outfitRules: EditRules<'outfit'> = {
  async create(transaction, id, fields, createdAt) {
    const defaults = { seasons: [], occasions: [], collageImageKey: null, collageLayout: null };
    const outfit = WRITABLE_FIELD_SCHEMAS.outfit.parse({ ...defaults, ...fields });
    const contents = await resolveContents(transaction, outfit, outfit);
    await insertRecord(transaction, 'outfit', id, { ...outfit, ...contents, createdAt });
  },

  async update(transaction, outfit, fields, updatedAt) {
    const changesCollage = 'itemIds' in fields || 'collageLayout' in fields || 'collageImageKey' in fields;
    const contents = changesCollage ? await resolveContents(transaction, outfit, fields) : {};
    await updateRecord(transaction, 'outfit', outfit.id, { ...fields, ...contents, updatedAt });
    if (changesCollage) await expireCollageImage(transaction, outfit.id, new Date(updatedAt));
  },

  async delete(transaction, { id }) {
    const { client, userId } = transaction;
    for (const shareLink of await listRecords(client, userId, 'shareLink', 'outfit_id = $2', [id])) {
      await deleteRecord(transaction, 'shareLink', shareLink.id);
    }
    await deleteRecord(transaction, 'outfit', id);
  },
};
