import createClient, { type Client } from 'openapi-fetch';
import { ApiError, parseErrorResponse } from './apiError';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 20_000;

export type ImageSize = 'thumbnail' | 'full';
export type HttpHeaders = Record<string, string>;
export type HttpResponse = { status: number; body: string };

export type Fetch = (
  url: string,
  init: { method: string; headers: HttpHeaders; body?: string; signal: AbortSignal },
) => Promise<{ status: number; text: () => Promise<string> }>;

export type ApiSession = { token: string; onUnauthorized: (error: ApiError) => void };

/** Every call rejects with an ApiError unless the server answers 2xx. */
export type ApiClient = Pick<Client<paths>, 'GET' | 'POST' | 'PUT' | 'DELETE'> & {
  baseUrl: string;
  setSession: (session: ApiSession | null) => void;
  getAuthHeaders: () => HttpHeaders;
  getMediaUrl: (key: string, size: ImageSize) => string;
  /** Applies the session and the error handling to a transport other than fetch, such as a file upload. */
  sendRequest: (transport: (headers: HttpHeaders) => Promise<HttpResponse>) => Promise<HttpResponse>;
};

/** Unwraps a call that has a response body: `await getResponseData(apiClient.GET('/sync'))`. */
export async function getResponseData<Data>(call: Promise<{ data?: Data }>): Promise<NonNullable<Data>> {
  const { data } = await call;
  if (data === undefined || data === null) {
    throw new ApiError({ code: 'service_unavailable', message: 'The response has no body' });
  }
  return data;
}

async function fetchWithTimeout(
  fetchUrl: Fetch,
  request: Request,
  authHeaders: HttpHeaders,
): Promise<HttpResponse> {
  const headers = { ...authHeaders };
  request.headers.forEach((value, name) => (headers[name] = value));
  const body = (await request.text()) || undefined;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetchUrl(request.url, {
      method: request.method,
      signal: controller.signal,
      headers,
      body,
    });
    return { status: response.status, body: await response.text() };
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new ApiError({ code: 'timeout', message: `No response within ${REQUEST_TIMEOUT_MS} ms` });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(apiBaseUrl: string, fetchUrl: Fetch = fetch): ApiClient {
  const baseUrl = apiBaseUrl.replace(/\/$/, '');
  let session: ApiSession | null = null;

  const getAuthHeaders = (): HttpHeaders => (session ? { Authorization: `Bearer ${session.token}` } : {});

  const sendRequest: ApiClient['sendRequest'] = async (transport) => {
    const requestSession = session;
    const response = await transport(getAuthHeaders()).catch((error: unknown) => {
      throw error instanceof ApiError
        ? error
        : new ApiError({ code: 'network_failure', message: `${error}` });
    });
    if (response.status >= 200 && response.status < 300) return response;

    const error = parseErrorResponse(response.status, response.body);
    // A late 401 for a previous session must not end the current one.
    if (response.status === 401 && requestSession === session) session?.onUnauthorized(error);
    throw error;
  };

  const { GET, POST, PUT, DELETE } = createClient<paths>({
    baseUrl,
    fetch: async (request) => {
      const { status, body } = await sendRequest((headers) => fetchWithTimeout(fetchUrl, request, headers));
      return new Response(body || null, { status });
    },
  });

  return {
    GET,
    POST,
    PUT,
    DELETE,
    baseUrl,
    getAuthHeaders,
    sendRequest,
    getMediaUrl: (key, size) => `${baseUrl}/media/${key}?size=${size}`,
    setSession: (nextSession) => {
      session = nextSession;
    },
  };
}
