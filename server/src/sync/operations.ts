import { describeJsonBody, describeJsonResponse, type Operation } from '../openapi/operationParts.ts';
import { pullQuerySchema, pullResponseSchema, pushRequestSchema, pushResponseSchema } from './schemas.ts';

export const syncOperations: Operation[] = [
  {
    method: 'get',
    path: '/sync',
    summary: 'Pull the changes after a cursor',
    request: { query: pullQuerySchema },
    responses: {
      200: describeJsonResponse('One page of changes; a deleted record is null', pullResponseSchema),
    },
  },
  {
    method: 'post',
    path: '/sync',
    summary: 'Push queued edits',
    request: { body: describeJsonBody(pushRequestSchema) },
    responses: { 200: describeJsonResponse('One result per edit, in order', pushResponseSchema) },
  },
];
