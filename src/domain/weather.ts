import { isSameDay } from 'date-fns';
import type { Schemas, User } from '../types/records';

export type ForecastDay = Schemas['ForecastDay'];
export type WeatherLocation = { city: string } | { lat: number; lon: number };
export type WeatherSnapshot = { location: WeatherLocation; days: ForecastDay[]; fetchedAt: number };

const FORECAST_MAX_AGE_MS = 3 * 60 * 60_000;

/** Null until the user has shared a position or typed a city. */
export function getWeatherLocation({ locationMode, city, lat, lon }: User): WeatherLocation | null {
  if (locationMode === 'city') return city === null ? null : { city };
  return lat === null || lon === null ? null : { lat, lon };
}

/** A snapshot from before midnight is stale at any age, because its first day is no longer today. */
export function isSnapshotFresh(
  snapshot: WeatherSnapshot | null,
  location: WeatherLocation | null,
  nowMs: number,
): boolean {
  return (
    snapshot !== null &&
    JSON.stringify(snapshot.location) === JSON.stringify(location) &&
    nowMs - snapshot.fetchedAt <= FORECAST_MAX_AGE_MS &&
    isSameDay(nowMs, snapshot.fetchedAt)
  );
}

/** One decimal is about 11 km: enough for a forecast, too coarse for an address. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

/** "8°", in `units`. */
export function formatDegrees(celsius: number, units: User['units']): string {
  return `${Math.round(units === 'F' ? (celsius * 9) / 5 + 32 : celsius)}°`;
}
