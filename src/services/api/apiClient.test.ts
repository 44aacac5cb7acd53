import { createErrorResponse, createFakeApi, FAKE_API_URL } from '../../../test/createFakeApi';
import { createApiClient, REQUEST_TIMEOUT_MS, type Fetch } from './apiClient';

afterEach(() => jest.useRealTimers());

it('rejects with the code and the reset time of an error response', async () => {
  const api = createFakeApi();
  api.handle('GET /sync', () => createErrorResponse(429, 'rate_limited', '2027-01-11T00:00:00Z'));

  const call = createApiClient(FAKE_API_URL, api.fetch).GET('/sync');

  await expect(call).rejects.toMatchObject({ code: 'rate_limited', resetsAt: '2027-01-11T00:00:00Z' });
});

it('treats a proxy’s HTML error page as an unavailable service', async () => {
  const fetchUrl: Fetch = async () => ({ status: 502, text: async () => '<h1>Bad Gateway</h1>' });

  const call = createApiClient(FAKE_API_URL, fetchUrl).GET('/sync');

  await expect(call).rejects.toMatchObject({ code: 'service_unavailable', status: 502 });
});

it('rejects with network_failure when no response arrives', async () => {
  const api = createFakeApi();
  api.isReachable = false;

  const call = createApiClient(FAKE_API_URL, api.fetch).GET('/sync');

  await expect(call).rejects.toMatchObject({ code: 'network_failure' });
});

it('aborts a request at the timeout', async () => {
  jest.useFakeTimers();
  const fetchUrl: Fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  const outcome = createApiClient(FAKE_API_URL, fetchUrl)
    .GET('/sync')
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

it('does not end the current session for a 401 of the previous one', async () => {
  const api = createFakeApi();
  const apiClient = createApiClient(FAKE_API_URL, api.fetch);
  const onUnauthorized = jest.fn();
  apiClient.setSession({ token: 'previous', onUnauthorized });
  api.handle('GET /sync', () => {
    apiClient.setSession({ token: 'current', onUnauthorized });
    return createErrorResponse(401, 'unauthorized');
  });

  await expect(apiClient.GET('/sync')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
