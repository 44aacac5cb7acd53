import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COLORS, GARMENT_TYPES_BY_CATEGORY, OCCASIONS, SEASONS } from '../../src/items/vocabulary.ts';
import { createGarment, isRightForTemperature } from '../../src/stylist/engine/garment.ts';
import type { StylistItem } from '../../src/stylist/stylist.ts';
import { createForecast } from '../weather/createForecast.ts';
import { QUESTIONS } from './questions.ts';
import { createStylistItem, startConversation, TODAY } from './stylistFixtures.ts';

const PARAMETERS = { seed: 2027, numRuns: 200 };

const itemsArbitrary = fc
  .array(
    fc.record({
      garmentType: fc.constantFrom(...Object.values(GARMENT_TYPES_BY_CATEGORY).flat()),
      color: fc.constantFrom(...COLORS),
      material: fc.constantFrom('', '', '', 'Wool ', 'Linen '),
      seasons: fc.subarray([...SEASONS]),
      occasions: fc.subarray([...OCCASIONS]),
      lastWorn: fc.constantFrom(null, '2027-01-14', '2027-01-02', '2026-06-01'),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((drafts) =>
    drafts.map(({ garmentType, color, material, ...fields }, index) =>
      createStylistItem(`${material}${garmentType} ${index}`, garmentType, color, fields),
    ),
  );

const scenarioArbitrary = fc.record({
  items: itemsArbitrary,
  tempMax: fc.integer({ min: -15, max: 42 }),
  precipProb: fc.integer({ min: 0, max: 100 }),
  question: fc.constantFrom(
    'What should I wear?',
    'Job interview',
    'Gym',
    'A wedding',
    'Something for a date',
  ),
  followUp: fc.constantFrom('Another one', 'Something warmer', 'Lighter', 'Dressier', 'More colorful'),
});

type Suggestion = { outfit: StylistItem[]; wearableItems: StylistItem[]; tempMax: number };

/** Checks the replies to a question and to a follow-up, for random closets and forecasts. */
function checkSuggestions(checkSuggestion: (suggestion: Suggestion) => void): Promise<void> {
  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ items, tempMax, precipProb, question, followUp }) => {
      const ask = startConversation({
        items,
        forecast: createForecast({ tempMax, tempMin: tempMax - 8, precipProb }),
      });
      const wearableItems = items.filter((item) =>
        isRightForTemperature(createGarment(item, TODAY), tempMax),
      );
      const replies = [await ask(question), await ask(followUp)];
      // A follow-up may answer that the closet has nothing warmer, without an outfit.
      for (const { itemNames } of replies.filter(
        (reply, index) => index === 0 || reply.itemNames.length > 0,
      )) {
        const outfit = items.filter(({ id }) => itemNames.includes(id));
        expect(outfit, 'distinct items of the closet').toHaveLength(itemNames.length);
        checkSuggestion({ outfit, wearableItems, tempMax });
      }
    },
  );
  return fc.assert(property, PARAMETERS);
}

function countSlot(items: StylistItem[], slot: string): number {
  return items.filter((item) => createGarment(item, TODAY).slot === slot).length;
}

function hasBase(items: StylistItem[]): boolean {
  return countSlot(items, 'dress') > 0 || (countSlot(items, 'top') > 0 && countSlot(items, 'bottom') > 0);
}

describe('every suggestion', () => {
  it('has a top and a bottom, or a dress, and shoes, where the closet allows', () =>
    checkSuggestions(({ outfit, wearableItems }) => {
      if (!hasBase(wearableItems) || countSlot(wearableItems, 'shoes') === 0) return;
      expect(hasBase(outfit)).toBe(true);
      expect(countSlot(outfit, 'shoes')).toBe(1);
    }));

  it('has outerwear at 14 °C and below, where the closet allows', () =>
    checkSuggestions(({ outfit, wearableItems, tempMax }) => {
      if (tempMax > 14 || !hasBase(wearableItems) || countSlot(wearableItems, 'outerwear') === 0) return;
      expect(countSlot(outfit, 'outerwear')).toBe(1);
    }));

  it('has at most one piece for the upper and one for the lower body', () =>
    checkSuggestions(({ outfit }) => {
      expect(countSlot(outfit, 'top') + countSlot(outfit, 'dress')).toBeLessThanOrEqual(1);
      expect(countSlot(outfit, 'bottom') + countSlot(outfit, 'dress')).toBeLessThanOrEqual(1);
    }));

  it('has no shorts, sandals, tank top or linen below 15 °C', () =>
    checkSuggestions(({ outfit, tempMax }) => {
      if (tempMax >= 15) return;
      expect(outfit.filter(({ name }) => /shorts|sandals|tank-top|Linen/.test(name))).toEqual([]);
    }));

  it('has no wool, knitwear, coat or boots above 26 °C', () =>
    checkSuggestions(({ outfit, tempMax }) => {
      if (tempMax <= 26) return;
      expect(
        outfit.filter(({ name }) => /Wool|sweater|cardigan|hoodie|coat|puffer|boots|scarf/.test(name)),
      ).toEqual([]);
    }));
});

describe('every reply', () => {
  it('is readable text, for any closet and any sequence of messages', () => {
    const messageArbitrary = fc.oneof(
      { arbitrary: fc.constantFrom(...Object.keys(QUESTIONS)), weight: 9 },
      { arbitrary: fc.string({ unit: 'grapheme' }), weight: 1 },
    );
    const property = fc.asyncProperty(
      itemsArbitrary,
      fc.array(messageArbitrary, { maxLength: 6 }),
      async (items, messages) => {
        const ask = startConversation({ items });
        for (const message of messages) {
          const { text } = await ask(message);
          expect(text).toMatch(/^\p{Lu}.{10}/u);
          expect(text).not.toMatch(/undefined|null|NaN|Infinity| {2}| [.,]/);
        }
      },
    );
    return fc.assert(property, PARAMETERS);
  });
});
