import type { ForecastDay } from './schemas.ts';
import type { WeatherLocation, WeatherProvider } from './weatherProvider.ts';

const WEATHER_TIMEOUT_MS = 3000;
const FORECAST_DAY_COUNT = 3;

export type ForecastResult =
  | { status: 'available'; forecast: ForecastDay[] }
  | { status: 'unknownLocation' }
  | { status: 'unavailable'; error: unknown };

/** Never rejects: a slow or failing provider gives the status `unavailable`. */
export async function fetchForecast(
  weatherProvider: WeatherProvider,
  location: WeatherLocation,
  timeoutMs = WEATHER_TIMEOUT_MS,
): Promise<ForecastResult> {
  try {
    const days = await weatherProvider.getForecast(roundLocation(location), AbortSignal.timeout(timeoutMs));
    if (days === null) return { status: 'unknownLocation' };
    return { status: 'available', forecast: days.slice(0, FORECAST_DAY_COUNT) };
  } catch (error) {
    return { status: 'unavailable', error };
  }
}

function roundLocation(location: WeatherLocation): WeatherLocation {
  return 'city' in location
    ? location
    : { lat: roundCoordinate(location.lat), lon: roundCoordinate(location.lon) };
}

/** One decimal is about 11 km: enough for a forecast, too coarse for an address. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}
