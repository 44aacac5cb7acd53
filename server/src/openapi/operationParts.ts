import type { ResponseConfig, RouteConfig, ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

export type Operation = RouteConfig;

/** Spread into an operation that needs no session token. */
export const PUBLIC_ACCESS = { security: [] };

export function describeJsonBody(schema: z.ZodType): ZodRequestBody {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

export function describeFileResponse(description: string, contentType: string): ResponseConfig {
  return { description, content: { [contentType]: { schema: { type: 'string', format: 'binary' } } } };
}
