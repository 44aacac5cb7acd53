import type { Season } from '../../items/vocabulary.ts';
import type { ForecastDay } from '../../weather/schemas.ts';
import { shiftDate } from '../calendarDates.ts';
import { getSeasonOnDate } from '../calendarSeason.ts';
import type { Conditions } from '../engine/scoring.ts';
import type { Day, StatedWeather } from '../intent/circumstances.ts';
import type { StylistContext } from '../stylist.ts';
import type { OutfitRequest } from './outfitRequest.ts';

const WET_MIN_PRECIP_PROB = 50;
const TYPICAL_DAILY_RANGE = 7;
/** Further ahead than this, the season says more than the last day of the forecast. */
const MAX_EXTRAPOLATED_DAY_COUNT = 14;
/** A heated home, and still below the limit for shorts and sandals. */
const INDOOR_MIN_TEMPERATURE = 17;
const TYPICAL_HIGH_BY_SEASON: Record<Season, number> = { spring: 17, summer: 26, autumn: 14, winter: 6 };

/** The conditions to dress for, and where they come from, so that a reply can say so. */
export type Outlook = Conditions & { day: Day; season: Season } & (
    | { source: 'forecast'; precipProb: number }
    | {
        source:
          | 'statedTemperature'
          | 'statedWeather'
          | 'typicalSeason'
          | 'lastForecastDay'
          | 'calendarSeason'
          | 'indoors';
      }
  );

function getPrecipitation({ precipProb, conditions, icon }: ForecastDay): Conditions['precipitation'] {
  const description = `${conditions} ${icon}`;
  if (/snow|sleet/i.test(description)) return 'snow';
  return precipProb >= WET_MIN_PRECIP_PROB || /rain|storm|drizzle|shower/i.test(description)
    ? 'rain'
    : 'none';
}

/** An unseasonable day is dressed for by its temperature, not by the calendar. */
function getSeasonForTemperature(tempMax: number, calendarSeason: Season): Season {
  if (tempMax >= 24) return 'summer';
  if (tempMax <= 8) return 'winter';
  if (calendarSeason === 'summer') return tempMax >= 20 ? 'summer' : 'spring';
  return calendarSeason === 'winter' && tempMax > 12 ? 'autumn' : calendarSeason;
}

function createDryDay(tempMax: number): Conditions {
  return { tempMax, tempMin: tempMax - TYPICAL_DAILY_RANGE, precipitation: 'none' };
}

function createTypicalOutlook(day: Day, season: Season): Outlook {
  return { ...createDryDay(TYPICAL_HIGH_BY_SEASON[season]), day, season, source: 'typicalSeason' };
}

function getExpectedOutlook(day: Day, context: StylistContext): Outlook {
  const { forecast, season, today } = context;
  if (day.offset > MAX_EXTRAPOLATED_DAY_COUNT) {
    return createTypicalOutlook(day, getSeasonOnDate(shiftDate(today, day.offset), context));
  }

  const days = forecast === 'weather unknown' ? [] : forecast;
  const forecastDay = days[day.offset] ?? days.at(-1);
  if (forecastDay === undefined) {
    return { ...createDryDay(TYPICAL_HIGH_BY_SEASON[season]), day, season, source: 'calendarSeason' };
  }

  const { tempMax, tempMin, precipProb } = forecastDay;
  const outlook = { tempMax, tempMin, day, season: getSeasonForTemperature(tempMax, season) };
  return day.offset < days.length
    ? { ...outlook, precipitation: getPrecipitation(forecastDay), precipProb, source: 'forecast' }
    : { ...outlook, precipitation: 'none', source: 'lastForecastDay' };
}

/** What the user says about the weather overrides the forecast, unless the forecast already agrees. */
export function getOutlook(day: Day, stated: StatedWeather, context: StylistContext): Outlook {
  const expected = getExpectedOutlook(day, context);
  if (stated.season !== undefined && stated.temperatureRange === undefined) {
    return { ...createTypicalOutlook(day, stated.season), precipitation: stated.precipitation ?? 'none' };
  }

  const [lowest, highest] = stated.temperatureRange ?? [
    -Infinity,
    stated.precipitation === 'snow' ? 2 : Infinity,
  ];
  const isTemperatureExpected = expected.tempMax >= lowest && expected.tempMax <= highest;
  const precipitation = stated.precipitation ?? (isTemperatureExpected ? expected.precipitation : 'none');
  const isNothingStated = stated.temperatureRange === undefined && stated.precipitation === undefined;
  const isConfirmed =
    expected.source === 'forecast' && isTemperatureExpected && precipitation === expected.precipitation;
  if (isNothingStated || isConfirmed) return expected;

  const tempMax = isTemperatureExpected
    ? expected.tempMax
    : Number.isFinite(lowest)
      ? (lowest + highest) / 2
      : highest;
  return {
    ...createDryDay(tempMax),
    precipitation,
    day,
    season: getSeasonForTemperature(tempMax, context.season),
    source: lowest === highest ? 'statedTemperature' : 'statedWeather',
  };
}

export function getRequestOutlook({ day, weather, event }: OutfitRequest, context: StylistContext): Outlook {
  const outlook = getOutlook(day, weather, context);
  if (!event?.isAtHome) return outlook;
  const tempMax = Math.max(outlook.tempMax, INDOOR_MIN_TEMPERATURE);
  return { ...createDryDay(tempMax), day, season: outlook.season, source: 'indoors' };
}
