import type { z } from 'zod';
import type { ErrorCode, errorDetailSchema } from '../openapi/commonSchemas.ts';

export type ErrorDetail = z.infer<typeof errorDetailSchema>;

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  unknown_city: 404,
  item_processing: 409,
  item_limit_reached: 409,
  last_closet: 409,
  label_name_taken: 409,
  link_expired: 410,
  payload_too_large: 413,
  image_too_large: 413,
  unreadable_image: 422,
  rate_limited: 429,
  upload_limit_reached: 429,
  chat_limit_reached: 429,
  try_on_limit_reached: 429,
  internal_error: 500,
  weather_unavailable: 503,
  mail_unavailable: 503,
  service_unavailable: 503,
};

/** An error that is sent to the client. Its code determines the HTTP status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly resetsAt: Date | undefined;

  constructor(code: ErrorCode, message: string, options: { resetsAt?: Date; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.resetsAt = options.resetsAt;
  }

  toDetail(): ErrorDetail {
    return { code: this.code, message: this.message, resetsAt: this.resetsAt?.toISOString() };
  }
}

/** Also the answer for another user's record, so that its existence is not revealed. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} was not found`);
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'The account has been deleted');
}

export function createValidationError(error: z.ZodError): ApiError {
  const [issue] = error.issues;
  return new ApiError('invalid_request', `${issue?.path.join('.') || 'request'}: ${issue?.message}`);
}
