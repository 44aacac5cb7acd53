import {
  createKeepOffsets,
  createRepetitionOffsets,
  KEEP_SCORE,
  type Conversation,
} from '../conversation/conversation.ts';
import { DEFAULT_REQUEST, refineRequest, type OutfitRequest } from '../conversation/outfitRequest.ts';
import { isColorful, planOutfit, type PlannedOutfit } from '../conversation/planOutfit.ts';
import { getMeanFormality, isLayer, sumWarmth, type Garment } from '../engine/garment.ts';
import type { Adjustment, IntentOf, OutfitDetails } from '../intent/intent.ts';
import type { StylistReply } from '../stylist.ts';
import {
  describeBase,
  describeColors,
  describeRotation,
  describeShortfall,
  selectUnusedReason,
} from '../wording/outfitPhrases.ts';
import { formatGarments, formatList, joinSentences } from '../wording/phrases.ts';
import { createOutfitReply, createTextReply } from '../wording/replies.ts';
import { describeUnmatchedReference, presentOutfit } from './outfit.ts';

const ALTERNATIVE_PENALTY = 4;
const MAX_NAMED_CHANGE_COUNT = 2;

type AdjustmentRule = {
  comparative: string;
  adjective: string;
  measure: (outfit: Garment[]) => number;
  minIncrease: number;
};

const countColorful = (outfit: Garment[]) => outfit.filter(isColorful).length;

const ADJUSTMENT_RULES: Record<Adjustment, AdjustmentRule> = {
  warmer: { comparative: 'warmer', adjective: 'warm', measure: sumWarmth, minIncrease: 0.5 },
  cooler: {
    comparative: 'lighter',
    adjective: 'light',
    measure: (outfit) => -sumWarmth(outfit),
    minIncrease: 0.5,
  },
  dressier: { comparative: 'dressier', adjective: 'dressy', measure: getMeanFormality, minIncrease: 0.2 },
  moreCasual: {
    comparative: 'more relaxed',
    adjective: 'casual',
    measure: (outfit) => -getMeanFormality(outfit),
    minIncrease: 0.2,
  },
  moreColorful: {
    comparative: 'more colorful',
    adjective: 'colorful',
    measure: countColorful,
    minIncrease: 1,
  },
  moreNeutral: {
    comparative: 'more understated',
    adjective: 'understated',
    measure: (outfit) => -countColorful(outfit),
    minIncrease: 1,
  },
};

/** Leaves out the bag and the accessory, which are chosen after the outfit is ranked. */
function getClothes(outfit: Garment[]): Garment[] {
  return outfit.filter(({ slot }) => slot !== 'bag' && slot !== 'accessory');
}

function isSameOutfit(first: Garment[], second: Garment[]): boolean {
  const [firstClothes, secondClothes] = [getClothes(first), getClothes(second)];
  return (
    firstClothes.length === secondClothes.length && firstClothes.every((garment) => second.includes(garment))
  );
}

function describeChange(previousOutfit: Garment[], { outfit, requestedGarments }: PlannedOutfit): string {
  const removed = previousOutfit.filter((garment) => !outfit.includes(garment));
  const added = outfit.filter((garment) => !previousOutfit.includes(garment));
  if (Math.max(removed.length, added.length) > MAX_NAMED_CHANGE_COUNT) {
    const layers = added.filter(isLayer);
    return `Try ${describeBase(outfit)}${layers.length > 0 ? `, under ${formatGarments(layers)}` : ''}.`;
  }
  if (added.length > 0 && removed.length > 0)
    return `I swapped ${formatGarments(removed)} for ${formatGarments(added)}.`;
  if (added.length > 0) return `I added ${formatGarments(added)}.`;
  if (removed.length > 0) return `I left out ${formatGarments(removed)}.`;
  return requestedGarments.length > 0
    ? `This outfit already has ${formatGarments(requestedGarments)}.`
    : 'This outfit already does that.';
}

function presentChange(
  plan: PlannedOutfit,
  previousOutfit: Garment[],
  conversation: Conversation,
  preface?: string,
): StylistReply {
  if (plan.unseasonableGarment !== undefined || plan.outfit.length === 0)
    return presentOutfit(plan, conversation);

  const added = plan.outfit.filter((garment) => !previousOutfit.includes(garment));
  const reason =
    added.length > 0 &&
    selectUnusedReason(conversation, describeRotation(added), describeColors(plan.outfit, added[0]));
  const text = joinSentences(
    preface,
    describeChange(previousOutfit, plan),
    reason,
    describeShortfall(plan, conversation),
  );
  return createOutfitReply(text, plan.outfit);
}

function hasNewCircumstances({ day, event, weather }: OutfitDetails, request: OutfitRequest): boolean {
  return (
    (day !== undefined && day.offset >= 0 && day.offset !== request.day.offset) ||
    (event !== undefined && event !== request.event) ||
    weather !== undefined
  );
}

export function answerFollowUp({ details }: IntentOf<'followUp'>, conversation: Conversation): StylistReply {
  const unmatchedText = describeUnmatchedReference(details, conversation);
  if (unmatchedText !== undefined) return createTextReply(unmatchedText);

  const previousRequest = conversation.getRequest();
  const previousOutfit = conversation.getCurrentOutfit();
  const request = refineRequest(previousRequest, details, previousOutfit);
  const shownOutfits = conversation.outfits.length > 0 ? conversation.outfits : [previousOutfit];

  if (hasNewCircumstances(details, previousRequest) || previousOutfit.length === 0) {
    const scoreOffsets = createRepetitionOffsets(shownOutfits, request.day === previousRequest.day ? 0 : 2);
    return presentOutfit(planOutfit(request, conversation, { scoreOffsets }), conversation);
  }

  const rules = details.adjustments.map((adjustment) => ADJUSTMENT_RULES[adjustment]);
  // "Make the black dress more casual" is not measured against an outfit that lacks the dress.
  const namesNewGarment = details.included.some(
    ({ matches }) => !matches.some((garment) => previousOutfit.includes(garment)),
  );
  if (rules.length > 0 && namesNewGarment)
    return presentOutfit(planOutfit(request, conversation), conversation);
  if (rules.length > 0) {
    const plan = planOutfit(request, conversation, {
      scoreOffsets: createKeepOffsets(previousOutfit, KEEP_SCORE.adjustment),
      isAcceptable: (outfit) =>
        rules.every(
          ({ measure, minIncrease }) =>
            measure(getClothes(outfit)) - measure(getClothes(previousOutfit)) >= minIncrease,
        ),
    });
    if (plan.outfit.length > 0) {
      return presentChange(
        plan,
        previousOutfit,
        conversation,
        `Here’s something ${formatList(rules.map((rule) => rule.comparative))}.`,
      );
    }
    const quality = formatList(rules.map((rule) => rule.adjective));
    return createTextReply(
      `That last outfit is about as ${quality} as this closet gets for that weather. Ask for another one, or ask what to buy.`,
    );
  }

  if (!details.replacesRest && (details.included.length > 0 || details.excluded.length > 0)) {
    const plan = planOutfit(request, conversation, {
      scoreOffsets: createKeepOffsets(previousOutfit, KEEP_SCORE.itemChange),
    });
    return presentChange(plan, previousOutfit, conversation);
  }

  const plan = planOutfit(request, conversation, {
    scoreOffsets: createRepetitionOffsets(shownOutfits, ALTERNATIVE_PENALTY),
    isAcceptable: (outfit) => !shownOutfits.some((shownOutfit) => isSameOutfit(outfit, shownOutfit)),
  });
  return plan.outfit.length > 0
    ? presentChange(plan, previousOutfit, conversation, 'Here’s another.')
    : createTextReply(
        'That’s every outfit I can make for this from your closet. Ask what to buy, and I’ll show you what would add the most.',
      );
}

export function answerEarlierOutfit(
  { position }: IntentOf<'earlierOutfit'>,
  conversation: Conversation,
): StylistReply {
  const { outfits } = conversation;
  const earlierOutfit = outfits.length > 1 ? outfits.at(position === 'first' ? 0 : -2) : undefined;
  const outfit = earlierOutfit ?? planOutfit(DEFAULT_REQUEST, conversation).outfit;
  if (outfit.length === 0) return createTextReply('I haven’t suggested an outfit yet today.');
  return createOutfitReply(`Here it is again: ${describeBase(outfit)}.`, outfit);
}
