import type { Outlook } from '../conversation/outlook.ts';
import type { Conditions } from '../engine/scoring.ts';
import type { StylistContext } from '../stylist.ts';

type Units = StylistContext['units'];

const WORDS_BY_MAX_TEMPERATURE: [number, string][] = [
  [2, 'freezing'],
  [9, 'cold'],
  [14, 'chilly'],
  [20, 'mild'],
  [26, 'warm'],
  [32, 'hot'],
];

export function formatTemperature(celsius: number, units: Units): string {
  return `${Math.round(units === 'F' ? (celsius * 9) / 5 + 32 : celsius)}°${units}`;
}

/** Such as "cold and wet". */
function describeConditions({ tempMax, precipitation }: Conditions): string {
  const word =
    WORDS_BY_MAX_TEMPERATURE.find(([maxTemperature]) => tempMax <= maxTemperature)?.[1] ?? 'very hot';
  return precipitation === 'none' ? word : `${word} and ${precipitation === 'rain' ? 'wet' : 'snowy'}`;
}

/** The opening of a sentence that goes on with what to do about the weather, such as "I’d wear …". */
export function introduceOutlook(outlook: Outlook, units: Units): string {
  const { day, precipitation, season } = outlook;
  const temperature = formatTemperature(outlook.tempMax, units);
  switch (outlook.source) {
    case 'forecast': {
      const chance =
        precipitation === 'none' ? '' : `, ${Math.round(outlook.precipProb)}% chance of ${precipitation}`;
      const verb = day.offset === 0 ? 'It’s' : 'It’ll be';
      const label = day.offset === 0 ? 'today' : day.label;
      return `${verb} ${describeConditions(outlook)} ${label} (${temperature}${chance}), so`;
    }
    case 'statedTemperature':
      return `For ${temperature}${precipitation === 'none' ? '' : ` and ${precipitation}`},`;
    case 'statedWeather':
      return `For a ${describeConditions(outlook)} day,`;
    case 'typicalSeason':
      return `For ${precipitation === 'none' ? 'a typical' : 'a wet'} ${season} day,`;
    case 'lastForecastDay':
      return `The forecast doesn’t reach ${day.label.replace(/^on /, '')} yet. If it stays around ${temperature},`;
    case 'indoors':
      return 'Since you’re staying in,';
    case 'calendarSeason':
      return 'I don’t have a forecast right now. Going by the season,';
  }
}
