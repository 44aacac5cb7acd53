import { addDays, lightFormat } from 'date-fns';
import type { Account } from './account';
import type { DevServer } from './devServer';

export const COLD_RAIN_FORECAST = [
  { tempMax: 8, tempMin: 3, precipProb: 80, conditions: 'Rain', icon: 'rain' },
  { tempMax: 9, tempMin: 4, precipProb: 20, conditions: 'Cloudy', icon: 'cloudy' },
  { tempMax: 11, tempMin: 5, precipProb: 10, conditions: 'Partly cloudy', icon: 'partly-cloudy' },
].map((day, index) => ({ date: lightFormat(addDays(new Date(), index), 'yyyy-MM-dd'), ...day }));

/** Moves `account` to `city`, where it is 8 °C and raining. Other cities keep their forecasts. */
export async function moveToColdRain(server: DevServer, account: Account, city = 'Leeds'): Promise<void> {
  await server.setWeather(COLD_RAIN_FORECAST, city);
  await account.saveRecord('user', { locationMode: 'city', city, units: 'C' }, account.user.id);
}
