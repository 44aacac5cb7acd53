import type { Database } from '../database/pool.ts';
import { createNotFoundError } from '../http/apiError.ts';

/** Clients upload the first three; the server writes the others. */
export type MediaType = 'garment' | 'person' | 'collage' | 'cutout' | 'try_on';

export type Media = {
  key: string;
  userId: string;
  mediaType: MediaType;
  contentType: 'image/jpeg' | 'image/webp';
  width: number;
  height: number;
  contentHash: string;
};

const SELECT_LIST = `key, user_id as "userId", media_type as "mediaType", content_type as "contentType",
  width, height, content_hash as "contentHash"`;

/** Every column that holds a media key, as rows of (user_id, key). */
const MEDIA_REFERENCES = `
  select user_id, unnest(array[original_image_key, cutout_image_key, full_body_image_key]) as key from items
  union select user_id, collage_image_key from outfits
  union select user_id, image_key from person_photos
  union select user_id, unnest(array[person_image_key, result_image_key]) from try_on_jobs`;

export async function findMedia(database: Database, userId: string, key: string): Promise<Media | null> {
  const { rows } = await database.query<Media>(
    `select ${SELECT_LIST} from media where user_id = $1 and key = $2 and is_stored`,
    [userId, key],
  );
  return rows[0] ?? null;
}

export async function listMedia(database: Database, userId: string): Promise<Media[]> {
  const { rows } = await database.query<Media>(
    `select ${SELECT_LIST} from media where user_id = $1 and is_stored order by created_at, key`,
    [userId],
  );
  return rows;
}

/**
 * Checks a key that a request wants a record to refer to, and takes the image off the cleanup's list.
 * Throws `not_found` unless the image belongs to the user and has one of `mediaTypes`.
 */
export async function referenceMedia(
  database: Database,
  userId: string,
  key: string,
  mediaTypes: MediaType[],
): Promise<Media> {
  const { rows } = await database.query<Media>(
    `update media set unreferenced_since = null
     where user_id = $1 and key = $2 and media_type = any($3) and is_stored returning ${SELECT_LIST}`,
    [userId, key, mediaTypes],
  );
  const [media] = rows;
  if (!media) throw createNotFoundError(`${mediaTypes.join(' or ')} image`, key);
  return media;
}

/** Returns false when the account has been deleted. */
export async function insertPendingMedia(database: Database, media: Media, now: Date): Promise<boolean> {
  const { key, userId, mediaType, contentType, width, height, contentHash } = media;
  const { rowCount } = await database.query(
    `insert into media
       (key, user_id, media_type, content_type, width, height, content_hash, created_at, unreferenced_since)
     select $1, id, $3, $4, $5, $6, $7, $8, $8 from users where id = $2 and deletion_requested_at is null
     on conflict (key) do update
     set content_type = $4, width = $5, height = $6, content_hash = $7, unreferenced_since = $8`,
    [key, userId, mediaType, contentType, width, height, contentHash, now],
  );
  return rowCount === 1;
}

/** Returns false when the account has been deleted. */
export async function markMediaStored(database: Database, { key, userId }: Media): Promise<boolean> {
  const { rowCount } = await database.query(
    `update media set is_stored = true
     where key = $1 and exists (select from users where id = $2 and deletion_requested_at is null)`,
    [key, userId],
  );
  return rowCount === 1;
}

export async function deleteMediaRow(database: Database, key: string): Promise<void> {
  await database.query('delete from media where key = $1', [key]);
}

export async function setMediaType(database: Database, key: string, mediaType: MediaType): Promise<void> {
  await database.query('update media set media_type = $2 where key = $1', [key, mediaType]);
}

/** Brings `unreferenced_since` up to date for every image. */
export async function markUnreferencedMedia(database: Database, now: Date): Promise<void> {
  await database.query(
    `with referenced as (${MEDIA_REFERENCES}), changed as (
       select media.key, referenced.key is not null as is_referenced
       from media left join referenced using (key)
       where (referenced.key is null) = (media.unreferenced_since is null)
     )
     update media set unreferenced_since = case when is_referenced then null else $1::timestamptz end
     from changed where media.key = changed.key`,
    [now],
  );
}

/** From now on the image cannot be downloaded, exported or used. Cleanup deletes its files when they are due. */
export async function retireMediaIfUnreferenced(
  database: Database,
  userId: string,
  key: string,
  now: Date,
): Promise<void> {
  await database.query(
    `update media set is_stored = false, unreferenced_since = $3
     where user_id = $1 and key = $2
       and not exists (select from (${MEDIA_REFERENCES}) as referenced where user_id = $1 and key = $2)`,
    [userId, key, now],
  );
}

/** Makes the images unavailable to new references, and returns their keys for deletion. */
export async function retireMediaUnreferencedBefore(database: Database, cutoff: Date): Promise<string[]> {
  const { rows } = await database.query<{ key: string }>(
    'update media set is_stored = false where unreferenced_since <= $1 returning key',
    [cutoff],
  );
  return rows.map(({ key }) => key);
}
