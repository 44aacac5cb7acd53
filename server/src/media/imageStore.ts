import { createHash, randomUUID } from 'node:crypto';
import type { AppDependencies } from '../dependencies.ts';
import { createAccountDeletedError, createNotFoundError } from '../http/apiError.ts';
import type { EncodedImage } from './imageEncoding.ts';
import {
  deleteMediaRow,
  insertPendingMedia,
  markMediaStored,
  type Media,
  type MediaType,
} from './mediaRepository.ts';
import type { MediaStorage } from './mediaStorage.ts';

export type ImageSize = 'full' | 'thumbnail';

type ImageStoreDependencies = Pick<AppDependencies, 'pool' | 'clock' | 'mediaStorage'>;

export function createMediaKey(userId: string, id: string): string {
  return `${userId}_${id}`;
}

function getStoragePath(key: string, size: ImageSize): string {
  return key.replace('_', '/') + (size === 'thumbnail' ? '.thumbnail' : '');
}

/** Reads a key whose owner has been checked. Throws `not_found` when the file is missing. */
export async function readImage(
  mediaStorage: MediaStorage,
  key: string,
  size: ImageSize = 'full',
): Promise<Buffer> {
  const data = await mediaStorage.get(getStoragePath(key, size));
  if (!data) throw createNotFoundError('image', key);
  return data;
}

export async function deleteImage(
  { pool, mediaStorage }: ImageStoreDependencies,
  key: string,
): Promise<void> {
  await mediaStorage.delete(getStoragePath(key, 'full'));
  await mediaStorage.delete(getStoragePath(key, 'thumbnail'));
  await deleteMediaRow(pool, key);
}

/** Call this outside `withUserLock`: it takes its own connection, and storage can be slow. */
export async function storeImage(
  dependencies: ImageStoreDependencies,
  userId: string,
  mediaType: MediaType,
  { data, thumbnail, ...properties }: EncodedImage,
  id: string = randomUUID(),
): Promise<Media> {
  const { pool, clock, mediaStorage } = dependencies;
  const key = createMediaKey(userId, id);
  const contentHash = createHash('sha256').update(data).digest('hex');
  const media = { ...properties, key, userId, mediaType, contentHash };

  if (!(await insertPendingMedia(pool, media, clock.now()))) throw createAccountDeletedError();
  await Promise.all([
    mediaStorage.put(getStoragePath(key, 'full'), data),
    mediaStorage.put(getStoragePath(key, 'thumbnail'), thumbnail),
  ]);
  if (!(await markMediaStored(pool, media))) {
    // The purge may have run before these files were written.
    await deleteImage(dependencies, key);
    throw createAccountDeletedError();
  }
  return media;
}

export function deleteUserFiles(mediaStorage: MediaStorage, userId: string): Promise<void> {
  return mediaStorage.deleteDirectory(userId);
}
