import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns';
import type { AppDependencies } from '../dependencies.ts';
import { getRecord } from '../sync/recordRepository.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';
import { fetchForecast } from '../weather/forecast.ts';
import type { WeatherLocation } from '../weather/weatherProvider.ts';
import { getCalendarSeason } from './calendarSeason.ts';
import type { StylistContext } from './stylist.ts';
import { listStylistItems, listWearLogs } from './stylistRepository.ts';

export const CONTEXT_MESSAGE_COUNT = 20;

function getWeatherLocation({ locationMode, city, lat, lon }: EntityRecord<'user'>): WeatherLocation | null {
  if (locationMode === 'city') return city === null ? null : { city };
  return lat === null || lon === null ? null : { lat, lon };
}

async function loadForecast(
  { weatherProvider, logger }: AppDependencies,
  user: EntityRecord<'user'>,
): Promise<StylistContext['forecast']> {
  const location = getWeatherLocation(user);
  if (location === null) return 'weather unknown';

  const result = await fetchForecast(weatherProvider, location);
  if (result.status === 'unavailable')
    logger.warn({ err: result.error }, 'The weather provider is unavailable');
  return result.status === 'available' ? result.forecast : 'weather unknown';
}

/** Throws `not_found` unless `closetId` belongs to the user. */
export async function loadStylistContext(
  dependencies: AppDependencies,
  userId: string,
  closetId: string,
  messages: EntityRecord<'chatMessage'>[] = [],
): Promise<StylistContext> {
  const { pool, clock } = dependencies;
  const [user] = await Promise.all([
    getRecord(pool, userId, 'user', userId),
    getRecord(pool, userId, 'closet', closetId),
  ]);
  const [items, forecast] = await Promise.all([
    listStylistItems(pool, userId, closetId),
    loadForecast(dependencies, user),
  ]);

  const getLocalDate = (time: Date | string) =>
    formatISO(time, { representation: 'date', in: tz(user.timeZone) });
  const today = getLocalDate(clock.now());
  return {
    items,
    forecast,
    messages: messages.map(({ role, text, outfitSuggestion, createdAt }) => ({
      role,
      text,
      outfitSuggestion,
      date: getLocalDate(createdAt),
    })),
    units: user.units,
    today,
    season: getCalendarSeason(today, user),
    listWearLogs: (range) => listWearLogs(pool, userId, range),
  };
}
