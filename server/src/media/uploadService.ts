import sharp from 'sharp';
import type { z } from 'zod';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { LIMITS } from '../limits.ts';
import { releaseQuota, reserveQuota, type DailyQuota } from '../quotas/dailyQuota.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import { openHeicImage } from './heicDecoder.ts';
import { encodeImage, type EncodedImage } from './imageEncoding.ts';
import { createMediaKey, storeImage } from './imageStore.ts';
import { findMedia } from './mediaRepository.ts';
import type { uploadFieldsSchema } from './schemas.ts';

type Upload = z.infer<typeof uploadFieldsSchema> & { file: Buffer };

export const UPLOAD_QUOTA: DailyQuota = {
  name: 'upload',
  limit: LIMITS.uploadsPerDay,
  errorCode: 'upload_limit_reached',
};

/** As sharp names them; "heif" covers HEIC and AVIF. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];

/** The format is read from the content, because names and content types are often wrong. */
async function reencodeImage({ file, mediaType }: Upload): Promise<EncodedImage> {
  // Many cameras write JPEG files that cause warnings and are fine.
  const source = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { format, compression, width, height, hasAlpha, icc } = await source.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError(
      'unreadable_image',
      `file has format ${format}; expected JPEG, PNG, WebP, HEIC or AVIF`,
    );
  }
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError(
      'image_too_large',
      `file has ${width} × ${height} pixels; the limit is ${LIMITS.imagePixels}`,
    );
  }

  const image = compression === 'hevc' ? await openHeicImage(file, icc) : source;
  return encodeImage(image, { keepsAlpha: hasAlpha && mediaType === 'garment' });
}

function throwAsUnreadable(error: unknown): never {
  if (error instanceof ApiError) throw error;
  throw new ApiError('unreadable_image', 'file is empty, truncated or not an image', { cause: error });
}

/** Returns the image's key. Repeating an upload's id stores nothing and returns the same key. */
export async function uploadImage(
  dependencies: AppDependencies,
  userId: string,
  upload: Upload,
): Promise<string> {
  const key = createMediaKey(userId, upload.id);
  if (await findMedia(dependencies.pool, userId, key)) return key;

  const reservedAt = await withUserLock(dependencies, userId, async (transaction) => {
    await reserveQuota(transaction, UPLOAD_QUOTA);
    return transaction.now;
  });
  const image = await reencodeImage(upload).catch(throwAsUnreadable);
  try {
    await storeImage(dependencies, userId, upload.mediaType, image, upload.id);
  } catch (error) {
    // The app retries until storage is back, which must not use up the user's day.
    await withUserLock(dependencies, userId, (transaction) =>
      releaseQuota(transaction, UPLOAD_QUOTA, reservedAt),
    );
    throw error;
  }
  return key;
}
