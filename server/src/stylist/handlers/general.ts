import type { Conversation } from '../conversation/conversation.ts';
import { getOutlook } from '../conversation/outlook.ts';
import { TODAY } from '../intent/circumstances.ts';
import type { IntentOf, Topic } from '../intent/intent.ts';
import type { StylistReply } from '../stylist.ts';
import { formatBullets, joinSentences } from '../wording/phrases.ts';
import { createTextReply } from '../wording/replies.ts';
import { formatTemperature } from '../wording/weatherPhrases.ts';

const ABILITIES = [
  'what to wear today, tomorrow or for an occasion',
  'what goes with one of your pieces',
  'what to buy next',
  'your trends, and what you’re neglecting',
  'what you wore on a day, and when you last wore something',
];

export const SMALL_TALK_TEXTS = {
  greeting: 'Hi! Tell me where you’re headed, or ask what to wear today.',
  thanks: 'Anytime! Tap Wear today when you put an outfit on, and I’ll keep your rotation fresh.',
  help: formatBullets(
    'I’m Hemline’s built-in stylist, and I work from your closet and the forecast. Ask me:',
    ABILITIES,
  ),
  unknown: formatBullets('Sorry, I didn’t understand that. You can ask me:', ABILITIES),
};

export const UNSUPPORTED_TEXTS: Record<Topic, string> = {
  cost: 'I don’t see prices, but the Insights tab shows the cost per wear of each piece. I can tell you what you wear most and least.',
  tryOn:
    'Tap Try on at the top of this screen to preview pieces on a photo of you. I can pick the outfit first, if you like.',
  packing:
    'I plan one outfit at a time, so I can’t write a full list. Tell me a day’s plans and weather, like “sightseeing on a hot day,” and I’ll start there.',
  care: 'That’s outside what I know. I can help with what to wear, what goes together and what to buy.',
  fashion: 'I don’t follow fashion, but I know your closet. Ask for your own trends, or what to buy next.',
  someoneElse: 'I only know the clothes in your closet, so I can only dress you.',
  editing:
    'I can’t change your closet from here. Add pieces in the Closet tab, and open one to edit, archive or delete it.',
};

export function answerWeather(
  { day = TODAY }: IntentOf<'weather'>,
  conversation: Conversation,
): StylistReply {
  const { forecast, units } = conversation;
  if (forecast === 'weather unknown') {
    return createTextReply(
      'I don’t have a forecast right now. Tap the weather at the top to check your location, or tell me what it’s like outside.',
    );
  }
  const forecastDay = forecast[day.offset];
  if (forecastDay === undefined)
    return createTextReply('I only have the forecast for today and the next two days.');

  const { precipitation } = getOutlook(day, {}, conversation);
  const [high, low] = [forecastDay.tempMax, forecastDay.tempMin].map((celsius) =>
    formatTemperature(celsius, units),
  );
  return createTextReply(
    joinSentences(
      `${day.label}: ${forecastDay.conditions.toLowerCase()}, with a high of ${high} and a low of ${low}.`,
      `The chance of ${precipitation === 'snow' ? 'snow' : 'rain'} is ${Math.round(forecastDay.precipProb)}%${precipitation === 'rain' ? ', so take an umbrella' : ''}.`,
    ),
  );
}
