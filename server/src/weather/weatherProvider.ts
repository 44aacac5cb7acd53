import type { ForecastDay } from './schemas.ts';

export type WeatherLocation = { city: string } | { lat: number; lon: number };

export interface WeatherProvider {
  /**
   * Resolves to consecutive days, today first, or to null when the provider does not know `location`.
   * Rejects when the provider is unavailable. The caller aborts `signal` at its timeout.
   */
  getForecast(location: WeatherLocation, signal: AbortSignal): Promise<ForecastDay[] | null>;
}
