import { COLORS, type Color } from '../../items/vocabulary.ts';
import { createRepetitionOffsets, type Conversation } from '../conversation/conversation.ts';
import { createRequest } from '../conversation/outfitRequest.ts';
import { planOutfit, type PlannedOutfit } from '../conversation/planOutfit.ts';
import { isBaseGarment } from '../engine/closetGaps.ts';
import { getColorHarmony, HARMONY } from '../engine/colorHarmony.ts';
import type { Garment } from '../engine/garment.ts';
import { scorePair } from '../engine/scoring.ts';
import type { IntentOf } from '../intent/intent.ts';
import type { StylistReply } from '../stylist.ts';
import {
  describeColors,
  describeDressCode,
  describeRotation,
  describeShortfall,
  describeUnseasonable,
  selectUnusedReason,
} from '../wording/outfitPhrases.ts';
import {
  formatGarment,
  formatGarments,
  formatList,
  inflectForGarment,
  joinSentences,
} from '../wording/phrases.ts';
import { createOutfitReply, createTextReply } from '../wording/replies.ts';
import { describeUnmatchedReference, presentOutfit } from './outfit.ts';

/** In "What shoes go with the dress?", the shoes are the answer and only the dress is the subject. */
function findAnswerGarments({ request: { included }, requestedGarments }: PlannedOutfit): Garment[] {
  const openReferences = included.filter(
    ({ term, matches }) => matches.length > 1 && (term?.types.length ?? 0) > 1,
  );
  if (openReferences.length === included.length) return [];
  return requestedGarments.filter((garment) =>
    openReferences.some(({ matches }) => matches.includes(garment)),
  );
}

function presentPairing(plan: PlannedOutfit, conversation: Conversation, preface?: string): StylistReply {
  const { outfit, request } = plan;
  const answerGarments = findAnswerGarments(plan);
  const subjects = plan.requestedGarments.filter((garment) => !answerGarments.includes(garment));
  const [subject] = subjects;
  if (subject === undefined) return presentOutfit(plan, conversation, preface);

  const otherGarments = outfit.filter((garment) => !subjects.includes(garment));
  const partners = [answerGarments, otherGarments.filter(isBaseGarment), otherGarments].find(
    (garments) => garments.length > 0,
  );
  const verb = subjects.length > 1 ? 'go' : inflectForGarment(subject, 'goes', 'go');
  const occasion = request.event === null ? '' : `For ${request.event.label}, `;
  const text = joinSentences(
    preface,
    partners !== undefined
      ? `${occasion}${formatGarments(subjects)} ${verb} well with ${formatGarments(partners)}.`
      : subjects.length === 1 && `I have nothing to pair with ${formatGarment(subject)}.`,
    preface === undefined && describeColors([subject, ...(partners ?? [])], subject),
    describeUnseasonable(plan, conversation) ??
      describeDressCode(plan) ??
      selectUnusedReason(conversation, describeRotation(outfit)),
    describeShortfall(plan, conversation),
  );
  return createOutfitReply(text, outfit);
}

export function answerPairing({ details }: IntentOf<'pairing'>, conversation: Conversation): StylistReply {
  const unmatchedText = describeUnmatchedReference(details, conversation);
  if (unmatchedText !== undefined) return createTextReply(unmatchedText);

  const scoreOffsets = createRepetitionOffsets(conversation.outfits, 1);
  return presentPairing(planOutfit(createRequest(details), conversation, { scoreOffsets }), conversation);
}

function describeColorPair(first: Color | undefined, second: Color | undefined): string {
  if (first === undefined || second === undefined) return 'they work together';
  if (first === second) return `${first} on ${first} works`;
  const harmony = getColorHarmony(first, second);
  if (harmony === HARMONY.classic) return `${first} and ${second} is a classic pairing`;
  if (harmony === HARMONY.neutral) return `${first} and ${second} sit well together`;
  return `${first} and ${second} ${harmony === HARMONY.bold ? 'is a bold mix' : 'tend to clash'}`;
}

export function answerCompatibility(
  { details }: IntentOf<'compatibility'>,
  conversation: Conversation,
): StylistReply {
  const unmatchedText = describeUnmatchedReference(details, conversation);
  if (unmatchedText !== undefined) return createTextReply(unmatchedText);

  const plan = planOutfit(createRequest(details), conversation);
  const [first, second] = plan.requestedGarments;
  if (first === undefined || second === undefined) {
    return presentPairing(plan, conversation, 'I’d wear those one at a time.');
  }

  const colorVerdict = describeColorPair(first.colors[0], second.colors[0]);
  if (scorePair(first, second) > 0) return presentPairing(plan, conversation, `Yes, ${colorVerdict}.`);

  const [dressier, plainer] = first.formality > second.formality ? [first, second] : [second, first];
  const problem =
    getColorHarmony(first.colors[0], second.colors[0]) < 0
      ? colorVerdict
      : `${formatGarment(dressier)} ${inflectForGarment(dressier, 'is', 'are')} much dressier than ${formatGarment(plainer)}`;
  const request = {
    ...plan.request,
    included: details.included.slice(0, 1),
    excludedIds: new Set(details.included[1]?.matches.map(({ id }) => id)),
  };
  return presentPairing(planOutfit(request, conversation), conversation, `I wouldn’t: ${problem}.`);
}

export function answerColorAdvice(
  { colors: [color, otherColor] }: IntentOf<'colorAdvice'>,
  { garments }: Conversation,
): StylistReply {
  if (otherColor !== undefined)
    return createTextReply(joinSentences(`${describeColorPair(color, otherColor)}.`));

  const partnerColors = COLORS.filter((candidate) => getColorHarmony(color, candidate) === HARMONY.classic);
  const ownedPartners = garments.filter(
    ({ slot, colors }) =>
      (slot === 'top' || slot === 'bottom') &&
      partnerColors.some((partnerColor) => partnerColor === colors[0]),
  );
  return createTextReply(
    joinSentences(
      `${color} goes best with ${formatList(partnerColors)}.`,
      ownedPartners.length > 0 && `In your closet, that means ${formatGarments(ownedPartners)}.`,
    ),
  );
}
