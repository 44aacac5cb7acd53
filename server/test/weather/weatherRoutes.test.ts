import { describe, expect, it, vi } from 'vitest';
import { createFakeWeatherProvider, UNKNOWN_CITY } from '../../dev/fakes/fakeWeatherProvider.ts';
import { createTestUser } from '../support/testServer.ts';
import { COLD_RAIN, createForecast } from './createForecast.ts';

async function createUserWithWeather() {
  const weatherProvider = createFakeWeatherProvider();
  return { weatherProvider, ...(await createTestUser({ weatherProvider })) };
}

describe('GET /weather', () => {
  it('returns today and two more days for a city', async () => {
    const { client, weatherProvider } = await createUserWithWeather();
    weatherProvider.setForecast(createForecast(COLD_RAIN), 'Leeds');

    expect((await client.get('/weather?city=Leeds')).body).toEqual(createForecast(COLD_RAIN));
  });

  it('rounds coordinates before it sends them on', async () => {
    const { client, weatherProvider } = await createUserWithWeather();
    const getForecast = vi.spyOn(weatherProvider, 'getForecast');

    await client.get('/weather?lat=53.80076&lon=-1.54908').expect(200);

    expect(getForecast.mock.lastCall?.[0]).toEqual({ lat: 53.8, lon: -1.5 });
  });

  it('returns 404 for an unknown city', async () => {
    const { client } = await createUserWithWeather();

    const response = await client.get('/weather').query({ city: UNKNOWN_CITY });

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'unknown_city' } } });
  });

  it('returns 503 while the provider is down', async () => {
    const { client, weatherProvider } = await createUserWithWeather();
    weatherProvider.setForecast(null);

    const response = await client.get('/weather?city=Leeds');

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'weather_unavailable' } } });
  });

  it.each(['', 'city=', 'lat=53.8', 'lat=&lon=', 'lat=91&lon=0', 'lat=north&lon=0'])(
    'returns 400 for the query "%s"',
    async (query) => {
      const { client } = await createUserWithWeather();

      expect((await client.get(`/weather?${query}`)).status).toBe(400);
    },
  );

  it('returns 401 without a session', async () => {
    const { server } = await createUserWithWeather();

    expect((await server.anonymousClient.get('/weather?city=Leeds')).status).toBe(401);
  });
});
