import { forecastSchema } from './schemas.ts';
import type { WeatherProvider } from './weatherProvider.ts';

/** Reads forecasts from `weatherUrl`. Without a URL every request rejects, so weather is unavailable. */
export function createHttpWeatherProvider(weatherUrl: string | undefined): WeatherProvider {
  return {
    async getForecast(location, signal) {
      if (weatherUrl === undefined) throw new Error('WEATHER_URL is not set');

      const url = new URL(weatherUrl);
      for (const [name, value] of Object.entries(location)) url.searchParams.set(name, String(value));

      const response = await fetch(url, { signal, headers: { accept: 'application/json' } });
      if (response.ok) return forecastSchema.parse(await response.json());

      await response.body?.cancel();
      if (response.status === 404) return null;
      throw new Error(`WEATHER_URL responded with status ${response.status}; expected 200 or 404`);
    },
  };
}
