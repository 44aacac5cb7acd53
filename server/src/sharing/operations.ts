import { idParamsSchema } from '../openapi/commonSchemas.ts';
import {
  describeFileResponse,
  describeJsonResponse,
  PUBLIC_ACCESS,
  type Operation,
} from '../openapi/operationParts.ts';
import { shareResponseSchema, shareTokenParamsSchema } from './schemas.ts';

const expiredResponse = describeFileResponse('“Link expired”, for a revoked or unknown token', 'text/html');

export const sharingOperations: Operation[] = [
  {
    method: 'post',
    path: '/outfits/{id}/share',
    summary: 'Create a share link, or return the outfit’s active one',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse('The active link', shareResponseSchema) },
  },
  {
    method: 'delete',
    path: '/share/{token}',
    summary: 'Revoke a share link',
    request: { params: shareTokenParamsSchema },
    responses: { 204: { description: 'Revoked, now or earlier' } },
  },
  {
    ...PUBLIC_ACCESS,
    method: 'get',
    path: '/s/{token}',
    summary: 'Show the shared outfit',
    request: { params: shareTokenParamsSchema },
    responses: { 200: describeFileResponse('The page', 'text/html'), 410: expiredResponse },
  },
  {
    ...PUBLIC_ACCESS,
    method: 'get',
    path: '/s/{token}/image',
    summary: 'Download the shared collage',
    request: { params: shareTokenParamsSchema },
    responses: { 200: describeFileResponse('The collage', 'image/jpeg'), 410: expiredResponse },
  },
];
