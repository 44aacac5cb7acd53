import { describeJsonBody, describeJsonResponse, type Operation } from '../openapi/operationParts.ts';
import { tryOnJobSchema } from '../sync/recordSchemas.ts';
import { tryOnQuotaSchema, tryOnRequestSchema } from './schemas.ts';

export const tryOnOperations: Operation[] = [
  {
    method: 'post',
    path: '/tryon',
    summary: 'Start a try-on. Repeating an id returns the existing job.',
    request: { body: describeJsonBody(tryOnRequestSchema) },
    responses: { 202: describeJsonResponse('The job; its progress arrives through sync', tryOnJobSchema) },
  },
  {
    method: 'get',
    path: '/tryon/quota',
    summary: 'Get the number of try-ons left today',
    responses: { 200: describeJsonResponse('The quota', tryOnQuotaSchema) },
  },
];
