import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';
import { LIMITS } from '../limits.ts';
import { ApiError, createValidationError } from './apiError.ts';

/** Express and its body parser mark the client's mistakes, such as malformed JSON, with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Math.floor(Number(error.status) / 100) === 4;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return createValidationError(error);
  if (!isClientError(error)) return new ApiError('internal_error', 'The request failed on the server');
  return error.status === 413
    ? new ApiError('payload_too_large', `The request body exceeds ${LIMITS.jsonBodyBytes} bytes`)
    : new ApiError('invalid_request', error.message);
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No ${request.method} route has this path`);
}

export function handleError(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const apiError = toApiError(error);
  // The request logger reads `err`.
  if (apiError.status >= 500 && error instanceof Error) response.err = error;
  // The route may already have set the headers of a cacheable image.
  response.status(apiError.status).set('Cache-Control', 'no-store').type('json');
  response.json({ error: apiError.toDetail() });
}
