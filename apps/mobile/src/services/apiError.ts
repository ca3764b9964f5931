import type { AxiosError } from 'axios';

/** No response arrived: the device is offline, the server is down, or the request timed out. */
export const NETWORK_ERROR_CODE = 'network_error';
/** The failure carries no code of ours, as with a proxy's error page. */
export const UNEXPECTED_ERROR_CODE = 'unexpected_error';

/** After 401 and 403 the request itself is still valid, once the user has signed in again. */
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];

/** The serializable form of a failure, which RTK Query hooks return as `error`. */
export interface RequestFailure {
  code: string;
  status: number | null;
}

export class ApiError extends Error {
  readonly code: string;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly retryAfterMs: number;

  constructor({ code, status }: RequestFailure, retryAfterMs = 0) {
    super(`Request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }

  get isRetryable(): boolean {
    return (
      this.status === null || this.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(this.status)
    );
  }
}

/** Reads the `code` of an error body, an `ApiError` or a `RequestFailure`. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : UNEXPECTED_ERROR_CODE;
}

/** Retry-After is either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: unknown): number {
  if (typeof header !== 'string') return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

export function createApiError({ response }: AxiosError): ApiError {
  if (!response) return new ApiError({ code: NETWORK_ERROR_CODE, status: null });
  return new ApiError(
    { code: getErrorCode(response.data), status: response.status },
    parseRetryAfterMs(response.headers['retry-after']),
  );
}

export function createRequestFailure(error: unknown): RequestFailure {
  return { code: getErrorCode(error), status: error instanceof ApiError ? error.status : null };
}

/** Resolves to null on 404, for a write whose record was deleted in the meantime. */
export async function ignoreNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    const isOurNotFound =
      error instanceof ApiError && error.status === 404 && error.code !== UNEXPECTED_ERROR_CODE;
    if (isOurNotFound) return null;
    throw error;
  }
}
