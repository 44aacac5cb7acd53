import {
  describeFileResponse,
  describeJsonBody,
  describeJsonResponse,
  PUBLIC_ACCESS,
  type Operation,
} from '../openapi/operationParts.ts';
import {
  openLinkQuerySchema,
  signInEmailRequestSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from './schemas.ts';

export const authOperations: Operation[] = [
  {
    ...PUBLIC_ACCESS,
    method: 'post',
    path: '/auth/email',
    summary: 'Email a sign-in link',
    request: { body: describeJsonBody(signInEmailRequestSchema) },
    responses: { 202: { description: 'Sent; the same for known and unknown addresses' } },
  },
  {
    ...PUBLIC_ACCESS,
    method: 'get',
    path: '/auth/open',
    summary: 'Show the page that opens the app, without consuming the token',
    request: { query: openLinkQuerySchema },
    responses: { 200: describeFileResponse('The page', 'text/html') },
  },
  {
    ...PUBLIC_ACCESS,
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in token for a session token',
    request: { body: describeJsonBody(verifyRequestSchema) },
    responses: { 200: describeJsonResponse('The new session', verifyResponseSchema) },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this session and remove its push token',
    responses: { 204: { description: 'Signed out' } },
  },
];
