import { listRecords, updateRecord } from '../sync/recordRepository.ts';
import type { UserTransaction } from '../sync/userTransaction.ts';
import { isSaved } from './itemFields.ts';

/** Once every card of a full-body photo is saved or discarded, nothing refers to the photo any more. */
export async function releaseResolvedFullBodyPhoto(
  transaction: UserTransaction,
  fullBodyImageKey: string | null,
): Promise<void> {
  if (!fullBodyImageKey) return;

  const { client, userId } = transaction;
  const items = await listRecords(client, userId, 'item', 'full_body_image_key = $2', [fullBodyImageKey]);
  if (!items.every(isSaved)) return;
  for (const { id } of items) {
    await updateRecord(transaction, 'item', id, { fullBodyImageKey: null, boundingBox: null });
  }
}
