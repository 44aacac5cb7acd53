import { RECORD_SCHEMAS, type Entity } from './recordSchemas.ts';

type RecordTable = {
  name: string;
  ownerColumn: string;
  /** Every field of the record's schema, as `column as "field"`. */
  selectList: string;
};

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Entity `wearLog` is stored in table `wear_logs`, and its field `itemIds` in column `item_ids`. */
export function getRecordTable(entity: Entity): RecordTable {
  return {
    name: `${toSnakeCase(entity)}s`,
    ownerColumn: entity === 'user' ? 'id' : 'user_id',
    selectList: Object.keys(RECORD_SCHEMAS[entity].shape)
      .map((field) => `${toSnakeCase(field)} as "${field}"`)
      .join(', '),
  };
}

/** The only way that a field name reaches SQL text. */
export function getColumnName(entity: Entity, field: string): string {
  if (!Object.hasOwn(RECORD_SCHEMAS[entity].shape, field)) {
    throw new RangeError(`field "${field}" does not exist on entity ${entity}`);
  }
  return toSnakeCase(field);
}
