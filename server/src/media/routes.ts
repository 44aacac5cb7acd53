import { Router } from 'express';
import { createSessionMiddleware, getUserId } from '../auth/sessionMiddleware.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError } from '../http/apiError.ts';
import { THUMBNAIL_CONTENT_TYPE } from './imageEncoding.ts';
import { readImage } from './imageStore.ts';
import { findMedia } from './mediaRepository.ts';
import { parseImageForm } from './multipart.ts';
import { mediaParamsSchema, mediaQuerySchema, uploadFieldsSchema } from './schemas.ts';
import { uploadImage } from './uploadService.ts';

export function createMediaRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const requireSession = createSessionMiddleware(dependencies);

  router.post('/media', requireSession, parseImageForm, async (request, response) => {
    const fields = uploadFieldsSchema.parse(request.body);
    if (!request.file) throw new ApiError('invalid_request', 'file is required');
    const key = await uploadImage(dependencies, getUserId(request), { ...fields, file: request.file.buffer });
    response.json({ key });
  });

  // Images keep the default of no-store: the app has its own image cache, which it erases at sign-out.
  router.get('/media/:key', requireSession, async (request, response) => {
    const { key } = mediaParamsSchema.parse(request.params);
    const { size } = mediaQuerySchema.parse(request.query);
    const media = await findMedia(dependencies.pool, getUserId(request), key);
    if (!media) throw createNotFoundError('image', key);

    const image = await readImage(dependencies.mediaStorage, key, size);
    response.type(size === 'thumbnail' ? THUMBNAIL_CONTENT_TYPE : media.contentType).send(image);
  });

  return router;
}
