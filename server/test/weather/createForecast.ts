import type { ForecastDay } from '../../src/weather/schemas.ts';

const DATES = ['2027-01-15', '2027-01-16', '2027-01-17'];

export const COLD_RAIN = { tempMax: 8, tempMin: 3, precipProb: 80, conditions: 'Rain', icon: 'rain' };
export const HEAT_WAVE = { tempMax: 35, tempMin: 24, precipProb: 0, conditions: 'Sunny', icon: 'clear' };
export const MILD = { tempMax: 18, tempMin: 11, precipProb: 10, conditions: 'Cloudy', icon: 'cloudy' };

/** Three days from Friday, January 15, 2027. A day without its own entry repeats the first. */
export function createForecast(...days: Partial<ForecastDay>[]): ForecastDay[] {
  return DATES.map((date, index) => ({ date, ...MILD, ...(days[index] ?? days[0]) }));
}
