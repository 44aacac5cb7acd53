import type { ErrorCode, Schemas } from '../../types/records';

/** The server's codes, plus the two failures in which no response arrives. */
export type ApiErrorCode = ErrorCode | 'network_failure' | 'timeout';

type ApiErrorDetail = { code: ApiErrorCode; message: string; resetsAt?: string; status?: number };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** When the exceeded limit resets, as an ISO timestamp. */
  readonly resetsAt: string | undefined;
  /** The HTTP status; undefined when no response arrived. */
  readonly status: number | undefined;

  constructor({ code, message, resetsAt, status }: ApiErrorDetail) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.resetsAt = resetsAt;
    this.status = status;
  }
}

/** A proxy in front of the server answers in HTML, so `body` is not always an ErrorResponse. */
export function parseErrorResponse(status: number, body: string): ApiError {
  try {
    const { error }: Schemas['ErrorResponse'] = JSON.parse(body);
    return new ApiError({ code: error.code, message: error.message, resetsAt: error.resetsAt, status });
  } catch {
    const code = status === 413 ? 'payload_too_large' : 'service_unavailable';
    return new ApiError({ code, message: `HTTP status ${status} without an error body`, status });
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request can succeed when it is sent again shortly. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_failure',
    'timeout',
    'service_unavailable',
    'internal_error',
    'rate_limited',
  );
}
