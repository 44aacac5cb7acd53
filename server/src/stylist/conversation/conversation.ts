import { createGarment, type Garment } from '../engine/garment.ts';
import type { Intent } from '../intent/intent.ts';
import { createClosetIndex, type ClosetIndex, type ItemReference } from '../intent/itemReferences.ts';
import { parseIntent } from '../intent/parseIntent.ts';
import type { StylistContext } from '../stylist.ts';
import {
  createRequest,
  DEFAULT_REQUEST,
  narrowReference,
  refineRequest,
  type OutfitRequest,
} from './outfitRequest.ts';
import { planOutfit, type Wardrobe } from './planOutfit.ts';

export type Conversation = Wardrobe & {
  closetIndex: ClosetIndex;
  request: OutfitRequest;
  /** The outfits suggested today, oldest first. */
  outfits: Garment[][];
  subject?: ItemReference;
};

export function createWardrobe(context: StylistContext): Wardrobe {
  return { ...context, garments: context.items.map(createGarment) };
}

/** Before any reply, a follow-up is about today's suggestion, which the app shows above the messages. */
export function getCurrentOutfit(conversation: Conversation): Garment[] {
  return conversation.outfits.at(-1) ?? planOutfit(DEFAULT_REQUEST, conversation).outfit;
}

/** The request after `intent`, for a reply that suggested `outfit`. */
function getNextRequest(conversation: Conversation, intent: Intent, outfit: Garment[]): OutfitRequest {
  if (intent.type === 'followUp') {
    return refineRequest(conversation.request, intent.details, getCurrentOutfit(conversation));
  }
  if (intent.type === 'earlierOutfit')
    return { ...conversation.request, adjustments: [], included: [], excludedIds: new Set() };
  if (!('details' in intent)) return outfit.length > 0 ? DEFAULT_REQUEST : conversation.request;

  const request = createRequest(intent.details);
  if (intent.type === 'outfit') return request;
  // The reply settled which of several "black pants" the user meant, or advised against them.
  const included = request.included.map((reference) => narrowReference(reference, outfit));
  return { ...request, included };
}

function getSubject(intent: Intent): ItemReference | undefined {
  if ('details' in intent) return intent.details.included[0];
  return 'reference' in intent ? intent.reference : undefined;
}

/** The stylist stores nothing: it rebuilds its state by parsing today's messages again. */
export function replayConversation(context: StylistContext): Conversation {
  const wardrobe = createWardrobe(context);
  const garmentsById = new Map(wardrobe.garments.map((garment) => [garment.id, garment]));
  const closetIndex = createClosetIndex(wardrobe.garments);
  let conversation: Conversation = { ...wardrobe, closetIndex, request: DEFAULT_REQUEST, outfits: [] };

  const messages = context.messages.filter(({ date }) => date === context.today);
  messages.forEach((message, index) => {
    if (message.role !== 'user') return;
    const intent = parseIntent(message.text, conversation);
    const outfit = (messages[index + 1]?.outfitSuggestion ?? []).flatMap((id) => garmentsById.get(id) ?? []);
    conversation = {
      ...conversation,
      request: getNextRequest(conversation, intent, outfit),
      outfits: outfit.length > 0 ? [...conversation.outfits, outfit] : conversation.outfits,
      subject: getSubject(intent) ?? (intent.type === 'followUp' ? conversation.subject : undefined),
    };
  });
  return conversation;
}

/** Lowers the garments of earlier suggestions, the latest most, so that replies vary. */
export function createRepetitionOffsets(outfits: Garment[][], latestPenalty: number): Map<string, number> {
  return new Map(
    outfits.flatMap((outfit, index) =>
      outfit.map(({ id }) => [id, -latestPenalty / (outfits.length - index)] as const),
    ),
  );
}
