import { createNotFoundError } from '../http/apiError.ts';
import type { Entity } from './recordSchemas.ts';
import { findDeletionFlags } from './syncStateRepository.ts';
import type { UserTransaction } from './userTransaction.ts';

/**
 * Returns those of `ids` that the user has deleted, which a device that was offline may still refer to.
 * Throws `not_found` for an id that was never the user's.
 */
export async function checkReferences(
  transaction: UserTransaction,
  entity: Entity,
  ids: string[],
): Promise<{ deletedIds: Set<string> }> {
  if (ids.length === 0) return { deletedIds: new Set() };

  const deletionFlags = await findDeletionFlags(transaction, entity, ids);
  const unknownId = ids.find((id) => !deletionFlags.has(id));
  if (unknownId) throw createNotFoundError(entity, unknownId);
  return { deletedIds: new Set(ids.filter((id) => deletionFlags.get(id))) };
}
