import { describeFileResponse, type Operation } from '../openapi/operationParts.ts';

export const accountOperations: Operation[] = [
  {
    method: 'get',
    path: '/account/export',
    summary: 'Download every record and image of the account',
    responses: { 200: describeFileResponse('A ZIP stream', 'application/zip') },
  },
  {
    method: 'delete',
    path: '/account',
    summary: 'Delete the account',
    description: 'Sessions and share links end at once; a job then removes every row and image.',
    responses: { 204: { description: 'Deleted' } },
  },
];
