import { describe, expect, it } from 'vitest';
import { replayConversation } from '../../src/stylist/conversation/conversation.ts';
import type { Intent } from '../../src/stylist/intent/intent.ts';
import { parseIntent } from '../../src/stylist/intent/parseIntent.ts';
import type { ItemReference } from '../../src/stylist/intent/itemReferences.ts';
import { QUESTIONS } from './questions.ts';
import { createContext } from './stylistFixtures.ts';

const conversation = replayConversation(createContext());

function formatReference({ matches }: ItemReference): string {
  return matches.map(({ name }) => name).join(' | ') || 'nothing';
}

/** The intent's type and every detail that it holds, in the notation of `QUESTIONS`. */
function formatIntent(intent: Intent): string {
  const details = 'details' in intent ? intent.details : undefined;
  const { day, event, weather } = {
    day: undefined,
    event: undefined,
    weather: undefined,
    ...intent,
    ...details,
  };
  return [
    intent.type,
    'topic' in intent && intent.topic,
    'colors' in intent && intent.colors.join(' '),
    'reference' in intent && intent.reference && formatReference(intent.reference),
    'period' in intent && intent.period && [...new Set([intent.period.from, intent.period.to])].join(' to '),
    day && day.offset !== 0 && `day ${day.offset}`,
    event?.label,
    details?.hasUnknownPlans && 'unknown plans',
    details?.hasPlaceName && 'other place',
    weather?.temperatureRange && `${[...new Set(weather.temperatureRange.map(Math.round))].join(' to ')} °C`,
    weather?.precipitation,
    weather?.season,
    ...(details?.adjustments ?? []),
    ...(details?.included.map((reference) => `+${formatReference(reference)}`) ?? []),
    ...(details?.excluded.map((reference) => `-${formatReference(reference)}`) ?? []),
  ]
    .filter(Boolean)
    .join(', ');
}

describe('parseIntent', () => {
  it.each(Object.entries(QUESTIONS))('reads "%s" as %s', (question, expectedIntent) => {
    expect(formatIntent(parseIntent(question, conversation))).toBe(expectedIntent);
  });

  it('reads a temperature without a unit in the units of the user', () => {
    const intent = parseIntent('What do I wear when it is 41 degrees?', { ...conversation, units: 'F' });

    expect(formatIntent(intent)).toBe('outfit, 5 °C');
  });
});
