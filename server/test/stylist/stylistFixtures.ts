import { getCategory, type Color, type GarmentType } from '../../src/items/vocabulary.ts';
import { createBuiltInStylist } from '../../src/stylist/builtInStylist.ts';
import type { StylistContext, StylistItem } from '../../src/stylist/stylist.ts';
import { createForecast, MILD } from '../weather/createForecast.ts';

/** The item's id is its name, so that a suggestion reads as a list of names. */
export function createStylistItem(
  name: string,
  garmentType: GarmentType,
  color: Color,
  fields: Partial<StylistItem> = {},
): StylistItem {
  const category = getCategory(garmentType);
  const wear = { wearCount: 3, lastWorn: '2027-01-05' };
  return {
    id: name,
    name,
    category,
    garmentType,
    colors: [color],
    seasons: [],
    occasions: [],
    ...wear,
    ...fields,
  };
}

export const ITEMS = [
  createStylistItem('White shirt', 'shirt', 'white', { occasions: ['work', 'formal'] }),
  createStylistItem('White T-shirt', 't-shirt', 'white', { wearCount: 24 }),
  createStylistItem('Breton top', 'long-sleeve', 'navy'),
  createStylistItem('Wool sweater', 'sweater', 'cream'),
  createStylistItem('Gray cardigan', 'cardigan', 'gray', { lastWorn: '2026-12-11' }),
  createStylistItem('Running top', 't-shirt', 'purple', { occasions: ['sport'] }),
  createStylistItem('Black pants', 'pants', 'black', { occasions: ['work', 'formal'] }),
  createStylistItem('Blue jeans', 'jeans', 'blue'),
  createStylistItem('Green skirt', 'skirt', 'green', { wearCount: 1, lastWorn: '2026-08-20' }),
  createStylistItem('Denim shorts', 'shorts', 'blue'),
  createStylistItem('Black leggings', 'leggings', 'black', { occasions: ['sport'] }),
  createStylistItem('Date night dress', 'dress', 'red', {
    occasions: ['date', 'formal'],
    wearCount: 0,
    lastWorn: null,
  }),
  createStylistItem('Navy blazer', 'blazer', 'navy', { occasions: ['work'] }),
  createStylistItem('Rain jacket', 'raincoat', 'yellow'),
  createStylistItem('Camel coat', 'coat', 'beige'),
  createStylistItem('White sneakers', 'sneakers', 'white', { occasions: ['casual', 'sport'] }),
  createStylistItem('Black boots', 'boots', 'black'),
  createStylistItem('Brown loafers', 'loafers', 'brown', { occasions: ['work'] }),
  createStylistItem('Black heels', 'heels', 'black', { occasions: ['date', 'formal'] }),
  createStylistItem('Brown sandals', 'sandals', 'brown'),
];

export const TODAY = '2027-01-15';

/** A mild Friday. */
export function createContext(fields: Partial<StylistContext> = {}): StylistContext {
  return {
    items: ITEMS,
    forecast: createForecast(MILD),
    messages: [],
    units: 'C',
    today: TODAY,
    season: 'winter',
    listWearLogs: async () => [],
    ...fields,
  };
}

export type TestReply = { text: string; itemNames: string[] };

/** Returns a function that asks the built-in stylist a question and keeps the exchange in the history. */
export function startConversation(
  fields: Partial<StylistContext> = {},
): (text: string, itemId?: string) => Promise<TestReply> {
  const context = createContext(fields);
  return async (text, itemId) => {
    const reply = await createBuiltInStylist().answerQuestion({ text, itemId }, context);
    context.messages = [
      ...context.messages,
      { role: 'user', text, outfitSuggestion: null, date: context.today },
      { role: 'assistant', ...reply, date: context.today },
    ];
    return { text: reply.text, itemNames: reply.outfitSuggestion ?? [] };
  };
}
