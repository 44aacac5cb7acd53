import type { Season } from '../items/vocabulary.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';

/** Time zones well south of the equator, for users who gave a city instead of coordinates. */
const SOUTHERN_TIME_ZONE_PATTERN =
  /^(Australia|Antarctica|America\/Argentina)\/|\/(Auckland|Chatham|Johannesburg|Windhoek|Gaborone|Harare|Maputo|Sao_Paulo|Buenos_Aires|Santiago|Montevideo|Asuncion|La_Paz|Lima)$/;

function getSeason(date: string, isSouthern: boolean): Season {
  const monthIndex = (new Date(date).getUTCMonth() + (isSouthern ? 6 : 0)) % 12;
  if (monthIndex < 2 || monthIndex === 11) return 'winter';
  if (monthIndex < 5) return 'spring';
  return monthIndex < 8 ? 'summer' : 'autumn';
}

export function getCalendarSeason(
  date: string,
  { lat, timeZone }: Pick<EntityRecord<'user'>, 'lat' | 'timeZone'>,
): Season {
  return getSeason(date, lat === null ? SOUTHERN_TIME_ZONE_PATTERN.test(timeZone) : lat < 0);
}

/** The season on `date`, in the hemisphere that has `season` on `today`. */
export function getSeasonOnDate(date: string, { today, season }: { today: string; season: Season }): Season {
  return getSeason(date, getSeason(today, true) === season);
}
