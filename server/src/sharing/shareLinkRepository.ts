import type { Database } from '../database/pool.ts';
import type { Category } from '../items/vocabulary.ts';
import type { CollageLayout } from './composeCollage.ts';

export type SharedOutfit = {
  name: string;
  collageImageKey: string | null;
  collageLayout: CollageLayout | null;
  items: { id: string; category: Category; imageKey: string }[];
};

/** Returns null if the link is unknown or revoked, or its owner has asked for the account to be deleted. */
export async function findSharedOutfit(database: Database, token: string): Promise<SharedOutfit | null> {
  const { rows } = await database.query<SharedOutfit>(
    `select outfits.name, collage_image_key as "collageImageKey", collage_layout as "collageLayout",
       array(
         select json_build_object(
           'id', items.id, 'category', category, 'imageKey', coalesce(cutout_image_key, original_image_key))
         from items where items.user_id = outfits.user_id and items.id = any(outfits.item_ids)
         order by array_position(outfits.item_ids, items.id)
       ) as items
     from share_links
     join outfits on outfits.id = share_links.outfit_id
     join users on users.id = share_links.user_id
     where token = $1 and revoked_at is null and deletion_requested_at is null`,
    [token],
  );
  return rows[0] ?? null;
}
