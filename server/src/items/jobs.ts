import { z } from 'zod';
import type { WorkerDependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { defineJob } from '../jobs/job.ts';
import { findMedia } from '../media/mediaRepository.ts';
import { idSchema } from '../openapi/commonSchemas.ts';
import { extractFullBodyGarments, extractSingleGarment } from './garmentExtraction.ts';
import { listAbandonedRequests } from './itemRepository.ts';
import { commitFailure, commitGarments, findPendingItem } from './processingResult.ts';
import { processRequestSchema } from './schemas.ts';

const payloadSchema = processRequestSchema
  .pick({ requestId: true, originalImageKey: true, processingMode: true, boundingBox: true })
  .extend({ userId: idSchema, itemId: idSchema });

async function processItem(
  dependencies: WorkerDependencies,
  request: z.infer<typeof payloadSchema>,
): Promise<void> {
  if (!(await findPendingItem(dependencies.pool, request))) return;
  const photo = await findMedia(dependencies.pool, request.userId, request.originalImageKey);
  if (!photo) throw createNotFoundError('image', request.originalImageKey);

  const isFullBody = request.processingMode === 'full_body';
  const extractGarments = isFullBody ? extractFullBodyGarments : extractSingleGarment;
  const [firstGarment, ...otherGarments] = await extractGarments(dependencies, photo);
  if (firstGarment) await commitGarments(dependencies, request, firstGarment, otherGarments);
  else await commitFailure(dependencies, request, isFullBody ? 'no_garments_detected' : 'no_garment');
}

export const processItemJob = defineJob({
  name: 'process_item',
  payloadSchema,
  maxAttempts: 3,
  usesModels: true,
  async run(dependencies, request, { isLastAttempt }) {
    try {
      await processItem(dependencies, request);
    } catch (error) {
      if (!isLastAttempt) throw error;
      dependencies.logger.error({ err: error, itemId: request.itemId }, 'Item processing failed');
      await commitFailure(dependencies, request, 'processing_error');
    }
  },
});

/** A worker that dies during a job's last attempt cannot mark the item as failed itself. */
export const failAbandonedItemsJob = defineJob({
  name: 'fail_abandoned_items',
  payloadSchema: z.object({}),
  maxAttempts: 1,
  schedule: '* * * * *',
  async run(dependencies) {
    for (const request of await listAbandonedRequests(dependencies.pool)) {
      await commitFailure(dependencies, request, 'processing_error');
    }
  },
});
