/** The request got no readable response, so the server may or may not have processed it. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super('The request failed or timed out', { cause });
    this.name = 'NetworkError';
  }
}

export class TimeoutError extends NetworkError {}

type ApiErrorDetails = { status: number; code?: string; message?: string; retryAfterMs?: number };

/** A response with an error status. `code` is undefined when a proxy produced it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string | undefined;
  readonly retryAfterMs: number;

  constructor({ status, code, message = `HTTP ${status}`, retryAfterMs = 0 }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
