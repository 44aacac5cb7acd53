import { createRepetitionOffsets, type Conversation } from '../conversation/conversation.ts';
import { createRequest } from '../conversation/outfitRequest.ts';
import { planOutfit, type PlannedOutfit, type Wardrobe } from '../conversation/planOutfit.ts';
import type { IntentOf, OutfitDetails } from '../intent/intent.ts';
import type { StylistReply } from '../stylist.ts';
import {
  describeBase,
  describeColors,
  describeDressCode,
  describeNoMatch,
  describeRotation,
  describeShortfall,
  describeUnseasonable,
  describeWeatherAdvice,
  selectUnusedReason,
} from '../wording/outfitPhrases.ts';
import { formatGarments, joinSentences } from '../wording/phrases.ts';
import { createOutfitReply, createTextReply } from '../wording/replies.ts';
import { introduceOutlook } from '../wording/weatherPhrases.ts';

const REPETITION_PENALTY = 1;

export const EMPTY_CLOSET_REPLY = createTextReply(
  'This closet is empty so far. Add a top, a bottom and a pair of shoes in the Closet tab, and I’ll start putting outfits together.',
);

function introduceOutfit(plan: PlannedOutfit, wardrobe: Wardrobe): string {
  const { request, outlook, outfit, requestedGarments } = plan;
  const weather = introduceOutlook(outlook, wardrobe.units);
  if (plan.unseasonableGarment !== undefined) {
    return joinSentences(
      describeUnseasonable(plan, wardrobe),
      `When it comes, wear ${describeBase(outfit)}.`,
    );
  }
  if (request.event !== null) {
    return `For ${request.event.label}, I’d wear ${describeBase(outfit)}. ${weather} ${describeWeatherAdvice(plan, true)}.`;
  }
  return joinSentences(
    requestedGarments.length > 0 && `Here’s a look with ${formatGarments(requestedGarments)}.`,
    `${weather} ${describeWeatherAdvice(plan, false)}.`,
  );
}

/** The outfit with its reasons. `preface` comes first. */
export function presentOutfit(plan: PlannedOutfit, wardrobe: Wardrobe, preface?: string): StylistReply {
  const shortfall = describeShortfall(plan, wardrobe);
  if (plan.outfit.length === 0) {
    return createTextReply(joinSentences(preface, 'I can’t put an outfit together.', shortfall));
  }
  const reason =
    describeDressCode(plan) ??
    selectUnusedReason(wardrobe, describeRotation(plan.outfit), describeColors(plan.outfit));
  return createOutfitReply(
    joinSentences(preface, introduceOutfit(plan, wardrobe), reason, shortfall),
    plan.outfit,
  );
}

export function describeUnmatchedReference(
  { included }: OutfitDetails,
  wardrobe: Wardrobe,
): string | undefined {
  const reference = included.find(({ matches }) => matches.length === 0);
  return reference && describeNoMatch(reference, wardrobe);
}

function describeCaveat({
  hasUnknownPlans,
  hasPlaceName,
  asksForSeveral,
  weather,
}: OutfitDetails): string | undefined {
  if (hasPlaceName && weather === undefined) {
    return 'I only know your local weather, so tell me if it’s different there.';
  }
  if (hasUnknownPlans) {
    return 'I don’t know the dress code for that, so tell me if it should be dressier or more casual.';
  }
  return asksForSeveral ? 'Here’s the first. Say “another one” for the next.' : undefined;
}

export function answerOutfit({ details }: IntentOf<'outfit'>, conversation: Conversation): StylistReply {
  const scoreOffsets = createRepetitionOffsets(conversation.outfits, REPETITION_PENALTY);
  const plan = planOutfit(createRequest(details), conversation, { scoreOffsets });
  const caveat = describeCaveat(details);
  return presentOutfit(plan, conversation, describeUnmatchedReference(details, conversation) ?? caveat);
}
