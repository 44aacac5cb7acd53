import {
  describeFileResponse,
  describeJsonBody,
  PUBLIC_ACCESS,
  type Operation,
} from '../openapi/operationParts.ts';
import { openScreenQuerySchema, pushTokenRequestSchema, unsubscribeQuerySchema } from './schemas.ts';

const expiredResponse = describeFileResponse('“Link expired”, for a malformed or unknown token', 'text/html');

export const notificationOperations: Operation[] = [
  {
    method: 'put',
    path: '/notifications/push-token',
    summary: 'Register this device for push until its session ends',
    request: { body: describeJsonBody(pushTokenRequestSchema) },
    responses: { 204: { description: 'Registered' } },
  },
  {
    ...PUBLIC_ACCESS,
    method: 'get',
    path: '/notifications/open',
    summary: 'Show the page that opens a screen of the app',
    request: { query: openScreenQuerySchema },
    responses: { 200: describeFileResponse('The page', 'text/html') },
  },
  {
    ...PUBLIC_ACCESS,
    method: 'get',
    path: '/notifications/unsubscribe',
    summary: 'Show the page that offers to unsubscribe, without unsubscribing',
    request: { query: unsubscribeQuerySchema },
    responses: { 200: describeFileResponse('The page', 'text/html'), 410: expiredResponse },
  },
  {
    ...PUBLIC_ACCESS,
    method: 'post',
    path: '/notifications/unsubscribe',
    summary: 'Turn off email for one notification type; also the target of RFC 8058 one-click requests',
    request: { query: unsubscribeQuerySchema },
    responses: { 200: describeFileResponse('The confirmation page', 'text/html'), 410: expiredResponse },
  },
];
