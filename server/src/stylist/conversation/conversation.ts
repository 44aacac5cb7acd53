import { createGarment, type Garment } from '../engine/garment.ts';
import { createClosetIndex, type ClosetIndex } from '../intent/closetIndex.ts';
import type { Intent, OutfitDetails } from '../intent/intent.ts';
import type { ItemReference } from '../intent/itemReferences.ts';
import { parseIntent } from '../intent/parseIntent.ts';
import type { StylistContext } from '../stylist.ts';
import {
  createRequest,
  DEFAULT_REQUEST,
  hasCircumstances,
  narrowReference,
  refineRequest,
  type OutfitRequest,
} from './outfitRequest.ts';
import { planOutfit, type Wardrobe } from './planOutfit.ts';

/** Naming an item changes as little else as possible, while an adjustment may change more. */
export const KEEP_SCORE = { itemChange: 6, adjustment: 0.7 };

/** The state after today's messages. Each getter parses only the earlier messages that it depends on. */
export type Conversation = Wardrobe & {
  closetIndex: ClosetIndex;
  /** The outfits suggested today, oldest first. */
  outfits: Garment[][];
  /** Before any reply, this is today's pick, which the app shows above the messages. */
  getCurrentOutfit: () => Garment[];
  getRequest: () => OutfitRequest;
  getSubject: () => ItemReference | undefined;
  getLastIntent: () => Intent | undefined;
};

export function createWardrobe(context: StylistContext): Wardrobe {
  return { ...context, garments: context.items.map((item) => createGarment(item, context.today)) };
}

function memoizeValue<Value extends object>(computeValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= computeValue());
}

/** "Can I wear sneakers?" and "which shoes?" are about the current day and occasion, unless they name their own. */
export function createVerdictRequest(details: OutfitDetails, conversation: Conversation): OutfitRequest {
  const request = createRequest(details);
  if (hasCircumstances(details)) return request;
  const { day, event, weather } = conversation.getRequest();
  return { ...request, day, event, weather };
}

/** The request after `intent`, for a reply that suggested `outfit`. */
function getNextRequest(conversation: Conversation, intent: Intent, outfit: Garment[]): OutfitRequest {
  if (intent.type === 'followUp') {
    return refineRequest(conversation.getRequest(), intent.details, conversation.getCurrentOutfit());
  }
  if (intent.type === 'earlierOutfit')
    return { ...conversation.getRequest(), adjustments: [], included: [], excludedIds: new Set() };
  if (!('details' in intent)) return outfit.length > 0 ? DEFAULT_REQUEST : conversation.getRequest();

  const isVerdict = intent.type === 'suitability' || intent.type === 'choice';
  const request = isVerdict
    ? createVerdictRequest(intent.details, conversation)
    : createRequest(intent.details);
  if (intent.type === 'outfit') return request;
  // The reply settled which of several "black pants" the user meant, or advised against them.
  const included = request.included.map((reference) => narrowReference(reference, outfit));
  return { ...request, included };
}

function getNextSubject(conversation: Conversation, intent: Intent): ItemReference | undefined {
  if (intent.type === 'followUp') return intent.details.included[0] ?? conversation.getSubject();
  if (intent.type === 'choice') return undefined;
  if ('details' in intent) return intent.details.included[0];
  return 'reference' in intent ? intent.reference : undefined;
}

/** The state after `question` and a reply that suggested `outfit`, which is empty for a text reply. */
function appendExchange(conversation: Conversation, question: string, outfit: Garment[]): Conversation {
  const getIntent = memoizeValue(() => parseIntent(question, conversation));
  return {
    ...conversation,
    ...(outfit.length > 0 && { outfits: [...conversation.outfits, outfit], getCurrentOutfit: () => outfit }),
    getRequest: memoizeValue(() => getNextRequest(conversation, getIntent(), outfit)),
    getSubject: () => getNextSubject(conversation, getIntent()),
    getLastIntent: getIntent,
  };
}

/** The stylist stores nothing: it rebuilds its state from today's messages. */
export function replayConversation(context: StylistContext): Conversation {
  const wardrobe = createWardrobe(context);
  const garmentsById = new Map(wardrobe.garments.map((garment) => [garment.id, garment]));
  let conversation: Conversation = {
    ...wardrobe,
    closetIndex: createClosetIndex(wardrobe.garments),
    outfits: [],
    getCurrentOutfit: memoizeValue(() => planOutfit(DEFAULT_REQUEST, wardrobe).outfit),
    getRequest: () => DEFAULT_REQUEST,
    getSubject: () => undefined,
    getLastIntent: () => undefined,
  };

  const messages = context.messages.filter(({ date }) => date === context.today);
  messages.forEach(({ role, text }, index) => {
    if (role !== 'user') return;
    const outfit = (messages[index + 1]?.outfitSuggestion ?? []).flatMap((id) => garmentsById.get(id) ?? []);
    conversation = appendExchange(conversation, text, outfit);
  });
  return conversation;
}

/** Raises the garments of `outfit` by `score`, so that a reply changes few of them. */
export function createKeepOffsets(outfit: Garment[], score: number): Map<string, number> {
  return new Map(outfit.map(({ id }) => [id, score]));
}

/** Lowers the garments of earlier suggestions, the latest most, so that replies vary. */
export function createRepetitionOffsets(outfits: Garment[][], latestPenalty: number): Map<string, number> {
  return new Map(
    outfits.flatMap((outfit, index) =>
      outfit.map(({ id }) => [id, -latestPenalty / (outfits.length - index)] as const),
    ),
  );
}
