import { COLORS, type Color } from '../../items/vocabulary.ts';
import { createRepetitionOffsets, type Conversation } from '../conversation/conversation.ts';
import { createRequest } from '../conversation/outfitRequest.ts';
import { planOutfit, type PlannedOutfit } from '../conversation/planOutfit.ts';
import { isBaseGarment } from '../engine/closetGaps.ts';
import { getColorHarmony, HARMONY } from '../engine/colorHarmony.ts';
import type { Garment } from '../engine/garment.ts';
import { isOuterwearNeeded } from '../engine/rankOutfits.ts';
import { isAgainstDressCode, scorePair } from '../engine/scoring.ts';
import type { IntentOf } from '../intent/intent.ts';
import type { StylistReply } from '../stylist.ts';
import {
  createOutfitReply,
  createTextReply,
  describeColors,
  describeDressCode,
  describeRotation,
  describeShortfall,
  describeUnseasonable,
  pickFreshReason,
} from '../wording/outfitPhrases.ts';
import {
  formatGarment,
  formatGarments,
  formatList,
  inflectForGarment,
  joinSentences,
} from '../wording/phrases.ts';
import { describeUnmatchedReference, presentOutfit } from './outfit.ts';

const RAIN_SENSITIVE_MAX_RATING = -1.5;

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
      pickFreshReason(conversation, describeRotation(outfit)),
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

function findObjection(
  garment: Garment,
  { outlook, request: { event }, unseasonableGarment }: PlannedOutfit,
): string | undefined {
  const [name, verb] = [formatGarment(garment), inflectForGarment(garment, 'is', 'are')];
  if (garment === unseasonableGarment) {
    return `it’s too ${outlook.tempMax < garment.minTemperature ? 'cold' : 'warm'} for ${name}`;
  }
  if (outlook.precipitation !== 'none' && garment.rainRating <= RAIN_SENSITIVE_MAX_RATING) {
    return `${name} ${verb} not made for ${outlook.precipitation}`;
  }
  if (event !== null && isAgainstDressCode(garment, event)) {
    return `${name} ${verb} too ${garment.formality < event.formality ? 'casual' : 'dressy'} for ${event.label}`;
  }
  return undefined;
}

export function answerSuitability(
  { details }: IntentOf<'suitability'>,
  conversation: Conversation,
): StylistReply {
  const unmatchedText = describeUnmatchedReference(details, conversation);
  const plan = planOutfit(createRequest(details), conversation);
  const [garment] = plan.requestedGarments;
  if (garment === undefined) return presentOutfit(plan, conversation, unmatchedText);

  const objection = findObjection(garment, plan);
  if (objection !== undefined) {
    const request = { ...plan.request, included: [], excludedIds: new Set([garment.id]) };
    return presentOutfit(planOutfit(request, conversation), conversation, `I wouldn’t: ${objection}.`);
  }
  const isOptionalLayer = garment.slot === 'outerwear' && !isOuterwearNeeded(plan.criteria);
  const verdict = isOptionalLayer
    ? `You could do without a layer, but ${formatGarment(garment)} won’t be too warm.`
    : `${formatGarment(garment)} ${inflectForGarment(garment, 'is', 'are')} a good call.`;
  return presentOutfit({ ...plan, requestedGarments: [] }, conversation, verdict);
}

export function answerChoice({ details }: IntentOf<'choice'>, conversation: Conversation): StylistReply {
  const [firstOption] = details.included;
  const matches = details.included.flatMap((reference) => reference.matches);
  if (firstOption === undefined || matches.length === 0)
    return answerPairing({ type: 'pairing', details }, conversation);

  const plan = planOutfit(
    createRequest({ ...details, included: [{ ...firstOption, matches }] }),
    conversation,
  );
  const verdict = `I’d go with ${formatGarments(plan.requestedGarments)}.`;
  const hasVerdict = plan.requestedGarments.length > 0 && plan.unseasonableGarment === undefined;
  return presentOutfit({ ...plan, requestedGarments: [] }, conversation, hasVerdict ? verdict : undefined);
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
