import { referenceMedia, retireMediaIfUnreferenced } from '../../media/mediaRepository.ts';
import { deleteRecord, insertRecord, listRecords, updateRecord } from '../recordRepository.ts';
import type { EntityRecord } from '../recordSchemas.ts';
import type { UserTransaction } from '../userTransaction.ts';
import { WRITABLE_FIELD_SCHEMAS } from '../writableFieldSchemas.ts';
import type { EditRules } from './editRules.ts';

async function deleteTryOnJob(transaction: UserTransaction, job: EntityRecord<'tryOnJob'>): Promise<void> {
  const { client, userId, now } = transaction;
  await deleteRecord(transaction, 'tryOnJob', job.id);
  if (job.resultImageKey) await retireMediaIfUnreferenced(client, userId, job.resultImageKey, now);
}

export const tryOnJobRules: EditRules<'tryOnJob'> = { delete: deleteTryOnJob };

export const personPhotoRules: EditRules<'personPhoto'> = {
  async create(transaction, id, fields, createdAt) {
    const { imageKey } = WRITABLE_FIELD_SCHEMAS.personPhoto.parse(fields);
    await referenceMedia(transaction.client, transaction.userId, imageKey, ['person']);
    await insertRecord(transaction, 'personPhoto', id, { imageKey, createdAt });
  },

  async update(transaction, { id }, { imageKey }, updatedAt) {
    if (imageKey) await referenceMedia(transaction.client, transaction.userId, imageKey, ['person']);
    await updateRecord(transaction, 'personPhoto', id, { imageKey, updatedAt });
  },

  async delete(transaction, { id, imageKey }) {
    const { client, userId, now } = transaction;
    // A try-on that the deleting device has not pulled yet would otherwise keep the photo indefinitely.
    for (const job of await listRecords(client, userId, 'tryOnJob', 'person_image_key = $2', [imageKey])) {
      await deleteTryOnJob(transaction, job);
    }
    await deleteRecord(transaction, 'personPhoto', id);
    await retireMediaIfUnreferenced(client, userId, imageKey, now);
  },
};
