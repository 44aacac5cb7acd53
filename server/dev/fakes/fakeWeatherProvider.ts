import { addDays, lightFormat } from 'date-fns';
import express, { type Router } from 'express';
import { z } from 'zod';
import { forecastSchema, type ForecastDay } from '../../src/weather/schemas.ts';
import type { WeatherProvider } from '../../src/weather/weatherProvider.ts';

/** The one city that the fake does not know. */
export const UNKNOWN_CITY = 'Atlantis';

const DEFAULT_DAYS = [
  { tempMax: 14, tempMin: 8, precipProb: 10, conditions: 'Partly cloudy', icon: 'partly-cloudy' },
  { tempMax: 11, tempMin: 6, precipProb: 80, conditions: 'Rain', icon: 'rain' },
  { tempMax: 18, tempMin: 10, precipProb: 0, conditions: 'Sunny', icon: 'clear' },
];

export interface FakeWeatherProvider extends WeatherProvider {
  /** Sets the forecast of `city`, or of every other location. Null simulates an outage. */
  setForecast(forecast: ForecastDay[] | null, city?: string): void;
}

function createDefaultForecast(): ForecastDay[] {
  return DEFAULT_DAYS.map((day, index) => ({
    date: lightFormat(addDays(new Date(), index), 'yyyy-MM-dd'),
    ...day,
  }));
}

export function createFakeWeatherProvider(): FakeWeatherProvider {
  const forecastsByCity = new Map<string | undefined, ForecastDay[] | null>();

  return {
    setForecast(forecast, city) {
      forecastsByCity.set(city?.toLowerCase(), forecast);
    },

    async getForecast(location) {
      const city = 'city' in location ? location.city.toLowerCase() : undefined;
      if (city === UNKNOWN_CITY.toLowerCase()) return null;

      const forecast = forecastsByCity.get(forecastsByCity.has(city) ? city : undefined);
      if (forecast === null) throw new Error('The fake weather provider is set to an outage');
      return forecast ?? createDefaultForecast();
    },
  };
}

/**
 * Serves `PUT /dev/weather[?city=]`. Mount it before the API's JSON parser, which refuses the body `null`.
 */
export function createFakeWeatherRouter(weatherProvider: FakeWeatherProvider): Router {
  return express.Router().put('/dev/weather', express.json({ strict: false }), (request, response) => {
    const { city } = z.object({ city: z.string().optional() }).parse(request.query);
    const forecast = forecastSchema.nullable().safeParse(request.body);
    if (!forecast.success) {
      response.status(400).type('text').send(z.prettifyError(forecast.error));
      return;
    }
    weatherProvider.setForecast(forecast.data, city);
    response.status(204).end();
  });
}
