import { idParamsSchema } from '../openapi/commonSchemas.ts';
import { describeJsonBody, type Operation } from '../openapi/operationParts.ts';
import { processRequestSchema } from './schemas.ts';

export const itemOperations: Operation[] = [
  {
    method: 'post',
    path: '/items/{id}/process',
    summary: 'Create an item from a photo, or process an existing item again',
    request: { params: idParamsSchema, body: describeJsonBody(processRequestSchema) },
    responses: { 202: { description: 'Queued; the result arrives through sync' } },
  },
];
