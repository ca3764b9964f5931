import { create, isAxiosError, isCancel, type AxiosInstance } from 'axios';

import { UNEXPECTED_ERROR_CODE, createApiError, type ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;
const GATEWAY_STATUSES = [502, 503, 504];

export interface ApiClientOptions {
  apiUrl: string;
  /** Fixed for the client's lifetime, so that no request is ever sent as another user. */
  token?: string;
  /** Aborts the requests in flight, and fails later ones, when the session ends. */
  signal?: AbortSignal;
  onReachabilityChange?: (isReachable: boolean) => void;
  /** Called on 401 and 403. */
  onAccessDenied?: (error: ApiError) => void;
}

function isServerResponse({ status, code }: ApiError): boolean {
  if (status === null) return false;
  return code !== UNEXPECTED_ERROR_CODE || !GATEWAY_STATUSES.includes(status);
}

/** Every failed request of the returned client rejects with an `ApiError`. */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const { apiUrl, token, signal, onReachabilityChange, onAccessDenied } = options;
  const client = create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal,
  });

  client.interceptors.response.use(
    (response) => {
      onReachabilityChange?.(true);
      return response;
    },
    (cause: unknown) => {
      if (!isAxiosError(cause)) throw cause;
      const error = createApiError(cause);
      if (!isCancel(cause)) onReachabilityChange?.(isServerResponse(error));
      if (error.status === 401 || error.status === 403) onAccessDenied?.(error);
      throw error;
    },
  );
  return client;
}
