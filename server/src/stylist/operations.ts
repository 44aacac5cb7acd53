import { describeJsonBody, describeJsonResponse, type Operation } from '../openapi/operationParts.ts';
import {
  chatRequestSchema,
  chatResponseSchema,
  suggestionQuerySchema,
  suggestionSchema,
  swapRequestSchema,
  swapResponseSchema,
} from './schemas.ts';

export const stylistOperations: Operation[] = [
  {
    method: 'post',
    path: '/chat',
    summary: 'Ask the stylist a question',
    description: 'Past the daily limit, fails with 429 `chat_limit_reached` and `resetsAt`.',
    request: { body: describeJsonBody(chatRequestSchema) },
    responses: { 200: describeJsonResponse("The stylist's reply", chatResponseSchema) },
  },
  {
    method: 'get',
    path: '/stylist/suggestion',
    summary: 'Get an outfit for today without spending a message',
    request: { query: suggestionQuerySchema },
    responses: { 200: describeJsonResponse('The outfit and the reasons for it', suggestionSchema) },
  },
  {
    method: 'post',
    path: '/stylist/swap',
    summary: 'Rank replacements for one item of an outfit without spending a message',
    request: { body: describeJsonBody(swapRequestSchema) },
    responses: { 200: describeJsonResponse('The replacements', swapResponseSchema) },
  },
];
