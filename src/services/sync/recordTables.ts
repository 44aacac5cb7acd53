import { compareStrings } from '../../domain/text';
import type { Closet, Entity, EntityRecord, Schemas } from '../../types/records';
import { entityValues } from '../api/schema';

export type RecordTable<E extends Entity> = ReadonlyMap<string, EntityRecord<E>>;
/** Immutable: a table that did not change keeps its identity, and so does a record. */
export type RecordTables = { [E in Entity]: RecordTable<E> };
export type Change = Schemas['Change'];
export type AnyRecord = EntityRecord<Entity>;

export type TablesDraft = {
  getTables: () => RecordTables;
  /** Stores `record`, or deletes `id` when it is null. */
  setRecord: (entity: Entity, id: string, record: AnyRecord | null) => void;
};

export function createRecordTables(getRecords: (entity: Entity) => AnyRecord[]): RecordTables {
  const entries = entityValues.map((entity) => [
    entity,
    new Map(getRecords(entity).map((record) => [record.id, record])),
  ]);
  return Object.fromEntries(entries);
}

/** Collects writes on top of `baseTables`, copying each table on its first write. */
export function createTablesDraft(baseTables: RecordTables): TablesDraft {
  const copies = new Map<Entity, Map<string, AnyRecord>>();
  let tables = baseTables;
  return {
    getTables: () => tables,
    setRecord: (entity, id, record) => {
      let table = copies.get(entity);
      if (!table) {
        table = new Map<string, AnyRecord>(baseTables[entity]);
        copies.set(entity, table);
        tables = { ...tables, [entity]: table };
      }
      if (record) table.set(id, record);
      else table.delete(id);
    },
  };
}

export function applyChanges(tables: RecordTables, changes: readonly Change[]): RecordTables {
  const draft = createTablesDraft(tables);
  changes.forEach(({ entity, id, record }) => draft.setRecord(entity, id, record));
  return draft.getTables();
}

export function compareByCreation(first: AnyRecord, second: AnyRecord): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

export function sortClosets(closets: Iterable<Closet>): Closet[] {
  return [...closets].sort(
    (first, second) => first.sortOrder - second.sortOrder || compareByCreation(first, second),
  );
}
