import type { z } from 'zod';
import type { Entity, EntityRecord } from '../recordSchemas.ts';
import type { UserTransaction } from '../userTransaction.ts';
import type { WRITABLE_FIELD_SCHEMAS, WritableEntity } from '../writableFieldSchemas.ts';

/** Valid fields that won against earlier edits. */
export type EditedFields<E extends Entity> = E extends WritableEntity
  ? Partial<z.infer<(typeof WRITABLE_FIELD_SCHEMAS)[E]>>
  : never;

/**
 * What a device may do to an entity's records; an operation without a method is rejected.
 * A method rejects an edit by throwing before its first write, so a rejected edit leaves nothing behind.
 */
export type EditRules<E extends Entity> = {
  create?(
    transaction: UserTransaction,
    id: string,
    fields: EditedFields<E>,
    createdAt: string,
  ): Promise<void>;
  update?(
    transaction: UserTransaction,
    record: EntityRecord<E>,
    fields: EditedFields<E>,
    updatedAt: string,
  ): Promise<void>;
  delete?(transaction: UserTransaction, record: EntityRecord<E>): Promise<void>;
  /** The record that a deleted id was merged into. Edits to the id apply to that record. */
  findMergedId?(transaction: UserTransaction, id: string): Promise<string | null>;
};
