import { stringify } from 'csv-stringify/sync';
import type { Database } from '../database/pool.ts';
import { findRecords } from '../sync/recordRepository.ts';
import type { Entity, EntityRecord } from '../sync/recordSchemas.ts';
import { getNamesById, listRecordIds } from './accountRepository.ts';

const PAGE_SIZE = 200;
const LIST_SEPARATOR = '; ';

/** Maps each column's header to the function that computes its cell. */
type CsvColumns<Row> = Record<string, (row: Row) => string | null | undefined>;

/** Holds no connection between pages, so a slow download cannot exhaust the pool. */
async function* readRecordPages<E extends Entity>(
  database: Database,
  userId: string,
  entity: E,
): AsyncGenerator<EntityRecord<E>[]> {
  const ids = await listRecordIds(database, userId, entity, entity === 'wearLog' ? 'date' : 'created_at');
  for (let offset = 0; offset < ids.length; offset += PAGE_SIZE) {
    const pageIds = ids.slice(offset, offset + PAGE_SIZE);
    const records = await findRecords(database, userId, entity, pageIds);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    yield pageIds.flatMap((id) => recordsById.get(id) ?? []);
  }
}

/** Yields a JSON array with one record per line. */
export async function* generateRecordsJson(
  database: Database,
  userId: string,
  entity: Entity,
): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const records of readRecordPages(database, userId, entity)) {
    if (records.length === 0) continue;
    yield separator + records.map((record) => `\n  ${JSON.stringify(record)}`).join(',');
    separator = ',';
  }
  yield '\n]\n';
}

async function* generateCsv<Row>(
  pages: AsyncIterable<Row[]>,
  columns: CsvColumns<Row>,
): AsyncGenerator<string> {
  // Excel needs the byte order mark to read UTF-8.
  yield stringify([Object.keys(columns)], { bom: true });
  for await (const rows of pages) {
    const cells = rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
    // Quoting keeps a cell whole in a spreadsheet that splits at semicolons, where its tail could be a formula.
    yield stringify(cells, { escape_formulas: true, quoted_string: true });
  }
}

export async function* generateItemsCsv(
  database: Database,
  userId: string,
  imagePathsByKey: Map<string, string>,
): AsyncGenerator<string> {
  const closetNames = await getNamesById(database, userId, 'closet');
  const labelNames = await getNamesById(database, userId, 'label');
  yield* generateCsv(readRecordPages(database, userId, 'item'), {
    Name: (item) => item.name,
    Closet: (item) => closetNames.get(item.closetId),
    Status: (item) => item.status,
    Category: (item) => item.category,
    Type: (item) => item.garmentType,
    Colors: (item) => item.colors.join(LIST_SEPARATOR),
    Seasons: (item) => item.seasons.join(LIST_SEPARATOR),
    Occasions: (item) => item.occasions.join(LIST_SEPARATOR),
    Labels: (item) => item.labelIds.flatMap((id) => labelNames.get(id) ?? []).join(LIST_SEPARATOR),
    Brand: (item) => item.brand,
    Price: (item) => (item.price === null ? null : (item.price / 100).toFixed(2)),
    Currency: (item) => item.currency,
    Purchased: (item) => item.purchasedOn,
    Notes: (item) => item.notes,
    Image: (item) => imagePathsByKey.get(item.cutoutImageKey ?? item.originalImageKey),
    'Item ID': (item) => item.id,
  });
}

export async function* generateWearHistoryCsv(database: Database, userId: string): AsyncGenerator<string> {
  const itemNames = await getNamesById(database, userId, 'item');
  yield* generateCsv(readRecordPages(database, userId, 'wearLog'), {
    Date: (wearLog) => wearLog.date,
    Outfit: (wearLog) => wearLog.outfitName,
    Items: (wearLog) => wearLog.itemIds.map((id) => itemNames.get(id) ?? 'deleted item').join(LIST_SEPARATOR),
    Note: (wearLog) => wearLog.note,
    'Item IDs': (wearLog) => wearLog.itemIds.join(LIST_SEPARATOR),
  });
}
