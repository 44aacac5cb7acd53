import { PUBLIC_ACCESS, type Operation } from '../openapi/operationParts.ts';

export const healthOperations: Operation[] = [
  {
    ...PUBLIC_ACCESS,
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    responses: { 200: { description: 'Healthy' } },
  },
];
