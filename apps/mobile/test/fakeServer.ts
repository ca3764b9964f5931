import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import type { ServerChanges } from '@/types/feed';

import { buildProfile } from './records';

export interface FakeRequest {
  /** For example `PUT /notes/42`. */
  route: string;
  body: Record<string, unknown>;
  params: Record<string, unknown>;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Responder = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** A responder that returns this makes the request fail without a response. */
export const NO_RESPONSE: FakeResponse = { status: 0 };

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { code, message: code } };
}

/** A responder whose requests stay in flight until `resolve` is called. */
export function createDeferredResponse() {
  let resolve!: (response: FakeResponse) => void;
  const response = new Promise<FakeResponse>((resolveResponse) => {
    resolve = resolveResponse;
  });
  return { respond: () => response, resolve };
}

export interface FakeServer {
  requests: FakeRequest[];
  /** Answers requests whose `METHOD /path` equals or matches `route`. The latest call wins. */
  respondTo(route: string | RegExp, response: FakeResponse | Responder): void;
  findRequests(route: string | RegExp): FakeRequest[];
  /** Appends a page to the change feed. */
  publish(changes: ServerChanges): void;
}

function isMatch(route: string | RegExp, request: FakeRequest): boolean {
  return typeof route === 'string' ? route === request.route : route.test(request.route);
}

/** Rejects, as a real transport does, if the request is aborted before `response` settles. */
export function abortWithRequest<Response>(
  { signal }: InternalAxiosRequestConfig,
  response: Response | Promise<Response>,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new CanceledError());
    signal?.addEventListener?.('abort', cancel);
    void Promise.resolve(response)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener?.('abort', cancel));
  });
}

/** Returns or throws what an axios adapter does for `response`. */
export function settleRequest(
  config: InternalAxiosRequestConfig,
  { status = 200, data, headers = {} }: FakeResponse,
) {
  if (status === NO_RESPONSE.status) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = { status, statusText: '', data, headers, config };
  if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
  return response;
}

/** Becomes the transport of every axios client that is created afterwards. */
export function installFakeServer(): FakeServer {
  const requests: FakeRequest[] = [];
  const responders: [string | RegExp, FakeResponse | Responder][] = [];
  const feedPages: ServerChanges[] = [];

  axios.defaults.adapter = async (config) => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
      params: config.params ?? {},
    };
    requests.push(request);
    const responder =
      responders.find(([route]) => isMatch(route, request))?.[1] ??
      buildErrorResponse(501, 'no_responder');
    const response = typeof responder === 'function' ? responder(request) : responder;
    return settleRequest(config, await abortWithRequest(config, response));
  };

  const server: FakeServer = {
    requests,
    respondTo: (route, response) => void responders.unshift([route, response]),
    findRequests: (route) => requests.filter((request) => isMatch(route, request)),
    publish: (changes) => void feedPages.push(changes),
  };

  server.respondTo('GET /changes', ({ params }) => {
    const pageIndex = Number(params.cursor ?? 0);
    const nextIndex = Math.min(pageIndex + 1, feedPages.length);
    const hasMore = nextIndex < feedPages.length;
    return { data: { ...feedPages[pageIndex], nextCursor: String(nextIndex), hasMore } };
  });
  server.respondTo('GET /mail', { data: { items: [], nextCursor: null } });
  server.respondTo('PATCH /me', ({ body }) => ({ data: buildProfile(body) }));
  server.respondTo(/^POST \/(mail\/sync|auth\/sign-out)$/, { status: 204 });
  return server;
}
