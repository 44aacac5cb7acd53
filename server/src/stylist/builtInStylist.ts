import { LIMITS } from '../limits.ts';
import { createWardrobe, replayConversation, type Conversation } from './conversation/conversation.ts';
import { DEFAULT_REQUEST } from './conversation/outfitRequest.ts';
import { getRequestOutlook } from './conversation/outlook.ts';
import { createCriteria, planOutfit } from './conversation/planOutfit.ts';
import { rankAdditions } from './engine/finishOutfit.ts';
import { answerInventory, answerTrends } from './handlers/closetSummary.ts';
import { answerExplanation, answerWarmthCheck } from './handlers/explanation.ts';
import { answerEarlierOutfit, answerFollowUp } from './handlers/followUp.ts';
import { answerWeather, SMALL_TALK_TEXTS, UNSUPPORTED_TEXTS } from './handlers/general.ts';
import { answerOutfit, EMPTY_CLOSET_REPLY, presentOutfit } from './handlers/outfit.ts';
import { answerColorAdvice, answerCompatibility, answerPairing } from './handlers/pairing.ts';
import { answerShopping } from './handlers/shopping.ts';
import { answerChoice, answerSuitability } from './handlers/verdict.ts';
import { answerWearLookup } from './handlers/wearLookup.ts';
import { answerLastWorn, answerMostWorn, answerNeglected } from './handlers/wearStatistics.ts';
import { TOMORROW } from './intent/circumstances.ts';
import type { Intent } from './intent/intent.ts';
import { createReference } from './intent/itemReferences.ts';
import { parseIntent } from './intent/parseIntent.ts';
import type { Stylist, StylistContext, StylistQuestion, StylistReply } from './stylist.ts';
import { describeNoMatch } from './wording/outfitPhrases.ts';
import { formatGarments } from './wording/phrases.ts';
import { createTextReply } from './wording/replies.ts';
import { introduceOutlook } from './wording/weatherPhrases.ts';

const MAX_ALTERNATIVE_COUNT = 12;
const INTENT_TYPES_WITHOUT_CLOSET: Intent['type'][] = [
  'weather',
  'colorAdvice',
  'shopping',
  'unsupported',
  'help',
  'thanks',
  'greeting',
  'unknown',
];

async function answerIntent(intent: Intent, conversation: Conversation): Promise<StylistReply> {
  if (conversation.garments.length === 0 && !INTENT_TYPES_WITHOUT_CLOSET.includes(intent.type)) {
    return EMPTY_CLOSET_REPLY;
  }
  if (intent.type !== 'shopping' && 'reference' in intent && intent.reference?.matches.length === 0) {
    return createTextReply(describeNoMatch(intent.reference, conversation));
  }

  switch (intent.type) {
    case 'outfit':
      return answerOutfit(intent, conversation);
    case 'followUp':
      return answerFollowUp(intent, conversation);
    case 'explanation':
      return answerExplanation(conversation);
    case 'warmthCheck':
      return answerWarmthCheck(conversation);
    case 'earlierOutfit':
      return answerEarlierOutfit(intent, conversation);
    case 'choice':
      return answerChoice(intent, conversation);
    case 'pairing':
      return answerPairing(intent, conversation);
    case 'compatibility':
      return answerCompatibility(intent, conversation);
    case 'suitability':
      return answerSuitability(intent, conversation);
    case 'colorAdvice':
      return answerColorAdvice(intent, conversation);
    case 'shopping':
      return answerShopping(intent, conversation);
    case 'trends':
      return answerTrends(conversation);
    case 'inventory':
      return answerInventory(intent, conversation);
    case 'mostWorn':
      return answerMostWorn(intent, conversation);
    case 'neglected':
      return answerNeglected(intent, conversation);
    case 'lastWorn':
      return answerLastWorn(intent, conversation);
    case 'wearLookup':
      return answerWearLookup(intent, conversation);
    case 'weather':
      return answerWeather(intent, conversation);
    case 'unsupported':
      return createTextReply(UNSUPPORTED_TEXTS[intent.topic]);
    default:
      return createTextReply(SMALL_TALK_TEXTS[intent.type]);
  }
}

function getIntent({ text, itemId }: StylistQuestion, conversation: Conversation): Intent {
  const garment = conversation.garments.find(({ id }) => id === itemId);
  if (garment === undefined) return parseIntent(text, conversation);
  return {
    type: 'pairing',
    details: { adjustments: [], included: [createReference(garment)], excluded: [] },
  };
}

export function createBuiltInStylist(): Stylist {
  return {
    async answerQuestion(question, context) {
      const conversation = replayConversation(context);
      return answerIntent(getIntent(question, conversation), conversation);
    },
  };
}

/** An everyday outfit for today. It ignores `context.messages`. */
export function suggestOutfit(context: StylistContext): StylistReply {
  if (context.items.length === 0) return EMPTY_CLOSET_REPLY;
  const wardrobe = createWardrobe(context);
  return presentOutfit(planOutfit(DEFAULT_REQUEST, wardrobe), wardrobe);
}

/** Names every piece, for a notification that has no outfit card. Null when the closet makes no outfit. */
export function describeOutfitForTomorrow(context: StylistContext): string | null {
  const { outfit, outlook } = planOutfit({ ...DEFAULT_REQUEST, day: TOMORROW }, createWardrobe(context));
  if (outfit.length < LIMITS.minOutfitItemCount) return null;
  const introduction = outlook.source === 'forecast' ? introduceOutlook(outlook, context.units) : 'Tomorrow,';
  return `${introduction} try ${formatGarments(outfit, outfit.length)}.`;
}

/** The ids of the items that can replace `itemId` beside `keptItemIds`, under the request in `context.messages`. */
export function rankReplacements(itemId: string, keptItemIds: string[], context: StylistContext): string[] {
  const conversation = replayConversation(context);
  const { garments } = conversation;
  const request = conversation.getRequest();
  const replaced = garments.find(({ id }) => id === itemId);
  if (replaced === undefined) return [];

  const candidates = garments.filter(
    (garment) =>
      garment !== replaced &&
      garment.slot === replaced.slot &&
      (garment.slot !== 'accessory' || garment.garmentType === replaced.garmentType) &&
      !request.excludedIds.has(garment.id),
  );
  const criteria = createCriteria(request, getRequestOutlook(request, context), conversation);
  return rankAdditions(
    garments.filter(({ id }) => keptItemIds.includes(id)),
    candidates,
    criteria,
  )
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ id }) => id);
}
