import type { Database } from '../database/pool.ts';
import { listRecords } from '../sync/recordRepository.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';
import type { DateRange } from './calendarDates.ts';
import type { StylistItem, StylistWearLog } from './stylist.ts';

type ListField = 'colors' | 'seasons' | 'occasions';
type StylistItemRow = Omit<StylistItem, ListField> & Record<ListField, string>;

/** The cast holds because sync validates these values against their enums before they are stored. */
function splitEnumList<Value extends string>(text: string): Value[] {
  return text === '' ? [] : (text.split(' ') as Value[]);
}

export async function listStylistItems(
  database: Database,
  userId: string,
  closetId: string,
): Promise<StylistItem[]> {
  // Arrays and JSON cost more than plain text to encode in PostgreSQL and to parse in pg.
  const { rows } = await database.query<StylistItemRow>(
    `select id, name, category, garment_type as "garmentType", array_to_string(colors, ' ') as colors,
            array_to_string(seasons, ' ') as seasons, array_to_string(occasions, ' ') as occasions,
            coalesce(wear.wear_count, 0) as "wearCount", wear.last_worn as "lastWorn"
     from items
     left join (
       select item_id, count(*) as wear_count, max(date) as last_worn
       from wear_logs, unnest(item_ids) as item_id
       where user_id = $1 group by item_id
     ) as wear on wear.item_id = items.id
     where user_id = $1 and closet_id = $2 and status = 'active'
     order by created_at, id`,
    [userId, closetId],
  );
  return rows.map((row) => ({
    ...row,
    colors: splitEnumList(row.colors),
    seasons: splitEnumList(row.seasons),
    occasions: splitEnumList(row.occasions),
  }));
}

/** Newest first. */
export async function listWearLogs(
  database: Database,
  userId: string,
  { from, to }: DateRange = { from: '-infinity', to: 'infinity' },
): Promise<StylistWearLog[]> {
  const { rows } = await database.query<StylistWearLog>(
    `select date, to_json(item_ids) as "itemIds", outfit_name as "outfitName", note from wear_logs
     where user_id = $1 and date between $2 and $3
     order by date desc, created_at desc`,
    [userId, from, to],
  );
  return rows;
}

/** The newest `count` messages, oldest first. With `until`, only those created at or before it. */
export function listLatestMessages(
  database: Database,
  userId: string,
  count: number,
  until = 'infinity',
): Promise<EntityRecord<'chatMessage'>[]> {
  return listRecords(
    database,
    userId,
    'chatMessage',
    'id in (select id from chat_messages where user_id = $1 and created_at <= $3 order by created_at desc limit $2)',
    [count, until],
  );
}

/** The closet with the most active items, or undefined when the user has no active item. */
export async function findFullestClosetId(database: Database, userId: string): Promise<string | undefined> {
  const { rows } = await database.query<{ closetId: string }>(
    `select closet_id as "closetId" from items where user_id = $1 and status = 'active'
     group by closet_id order by count(*) desc, closet_id limit 1`,
    [userId],
  );
  return rows[0]?.closetId;
}
