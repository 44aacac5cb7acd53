import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { fetchForecast } from '../../src/weather/forecast.ts';
import { createHttpWeatherProvider } from '../../src/weather/httpWeatherProvider.ts';
import { COLD_RAIN, createForecast } from './createForecast.ts';

const FORECAST = createForecast(COLD_RAIN);
const LEEDS = { city: 'Leeds' };

async function startWeatherServer(listener: RequestListener) {
  const requestUrls: (string | undefined)[] = [];
  const server = createServer(listener).on('request', (request) => requestUrls.push(request.url));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  // A server that listens on a TCP port has an AddressInfo, not a pipe name.
  const { port } = server.address() as AddressInfo;
  return { provider: createHttpWeatherProvider(`http://127.0.0.1:${port}/forecast?key=k`), requestUrls };
}

function startWeatherServerWithBody(body: string, status = 200) {
  return startWeatherServer((_request, response) => response.writeHead(status).end(body));
}

describe('the HTTP weather provider', () => {
  it('returns the forecast that the service sends', async () => {
    const { provider } = await startWeatherServerWithBody(JSON.stringify(FORECAST));

    expect(await fetchForecast(provider, LEEDS)).toEqual({ status: 'available', forecast: FORECAST });
  });

  it('keeps three days of a longer forecast', async () => {
    const { provider } = await startWeatherServerWithBody(JSON.stringify([...FORECAST, ...FORECAST]));

    expect(await fetchForecast(provider, LEEDS)).toEqual({ status: 'available', forecast: FORECAST });
  });

  it('appends the encoded city to the parameters of WEATHER_URL', async () => {
    const { provider, requestUrls } = await startWeatherServerWithBody(JSON.stringify(FORECAST));

    await fetchForecast(provider, { city: 'São Paulo&key=x' });

    expect(requestUrls).toEqual(['/forecast?key=k&city=S%C3%A3o+Paulo%26key%3Dx']);
  });

  it('sends rounded coordinates', async () => {
    const { provider, requestUrls } = await startWeatherServerWithBody(JSON.stringify(FORECAST));

    await fetchForecast(provider, { lat: 53.80076, lon: -1.54908 });

    expect(requestUrls).toEqual(['/forecast?key=k&lat=53.8&lon=-1.5']);
  });

  it('reports an unknown location for status 404', async () => {
    const { provider } = await startWeatherServerWithBody('', 404);

    expect(await fetchForecast(provider, LEEDS)).toEqual({ status: 'unknownLocation' });
  });

  it.each([
    ['status 500', '', 500],
    ['an HTML body', '<html></html>', 200],
    ['an empty array', '[]', 200],
    ['a day with missing fields', '[{"date":"2027-01-15"}]', 200],
    ['a temperature in kelvins', JSON.stringify(createForecast({ tempMax: 281 })), 200],
  ])('is unavailable for %s', async (_description, body, status) => {
    const { provider } = await startWeatherServerWithBody(body, status);

    expect(await fetchForecast(provider, LEEDS)).toMatchObject({ status: 'unavailable' });
  });

  it.each<[string, RequestListener]>([
    ['never responds', () => {}],
    ['never finishes the body', (_request, response) => response.write('[')],
  ])('times out when the service %s', async (_description, listener) => {
    const { provider } = await startWeatherServer(listener);

    const result = await fetchForecast(provider, LEEDS, 50);

    expect(result).toMatchObject({ status: 'unavailable', error: { name: 'TimeoutError' } });
  });

  it('is unavailable without WEATHER_URL', async () => {
    const result = await fetchForecast(createHttpWeatherProvider(undefined), LEEDS);

    expect(result).toMatchObject({ status: 'unavailable' });
  });
});
