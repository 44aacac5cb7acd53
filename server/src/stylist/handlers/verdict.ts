import {
  createKeepOffsets,
  createVerdictRequest,
  KEEP_SCORE,
  type Conversation,
} from '../conversation/conversation.ts';
import { hasCircumstances } from '../conversation/outfitRequest.ts';
import { planOutfit, type PlannedOutfit } from '../conversation/planOutfit.ts';
import type { Garment } from '../engine/garment.ts';
import { isOuterwearNeeded } from '../engine/rankOutfits.ts';
import { isAgainstDressCode } from '../engine/scoring.ts';
import type { IntentOf, OutfitDetails } from '../intent/intent.ts';
import type { StylistReply } from '../stylist.ts';
import { formatGarment, formatGarments, inflectForGarment } from '../wording/phrases.ts';
import { describeUnmatchedReference, presentOutfit } from './outfit.ts';
import { answerPairing } from './pairing.ts';

const RAIN_SENSITIVE_MAX_RATING = -1.5;

/** Keeps what it can of the current outfit, except for the garments in question, which compete on merit. */
function planVerdictOutfit(details: OutfitDetails, conversation: Conversation): PlannedOutfit {
  const keptGarments = (hasCircumstances(details) ? [] : (conversation.outfits.at(-1) ?? [])).filter(
    (garment) => !details.included.some(({ matches }) => matches.includes(garment)),
  );
  return planOutfit(createVerdictRequest(details, conversation), conversation, {
    scoreOffsets: createKeepOffsets(keptGarments, KEEP_SCORE.itemChange),
  });
}

function findObjection(
  garment: Garment,
  { outlook, request: { event, included }, unseasonableGarment }: PlannedOutfit,
): string | undefined {
  const [name, verb] = [formatGarment(garment), inflectForGarment(garment, 'is', 'are')];
  // At a wedding a white shirt is fine, while a white dress or a white outfit is not.
  const mainColors =
    garment.slot === 'dress'
      ? garment.colors.slice(0, 1)
      : included.flatMap(({ term, colors }) => (term === null ? colors : []));
  const avoidedColor = mainColors.find((color) => event?.avoidedColors?.includes(color));
  if (event !== null && avoidedColor !== undefined)
    return `guests usually avoid ${avoidedColor} at ${event.label}`;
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

function describeApproval(garment: Garment, { criteria, outlook }: PlannedOutfit): string {
  const name = formatGarment(garment);
  if (garment.slot === 'outerwear' && !isOuterwearNeeded(criteria)) {
    return `You could do without a layer, but ${name} won’t be too warm.`;
  }
  if (garment.slot === 'outerwear' && outlook.precipitation === 'rain' && garment.rainRating <= 0) {
    return `${name} will do, but it won’t keep the rain off.`;
  }
  return `${name} ${inflectForGarment(garment, 'is', 'are')} a good call.`;
}

export function answerSuitability(
  { details }: IntentOf<'suitability'>,
  conversation: Conversation,
): StylistReply {
  const unmatchedText = describeUnmatchedReference(details, conversation);
  const plan = planVerdictOutfit(details, conversation);
  const [garment] = plan.requestedGarments;
  if (garment === undefined) return presentOutfit(plan, conversation, unmatchedText);

  const objection = findObjection(garment, plan);
  if (objection !== undefined) {
    const request = { ...plan.request, included: [], excludedIds: new Set([garment.id]) };
    return presentOutfit(planOutfit(request, conversation), conversation, `I wouldn’t: ${objection}.`);
  }
  return presentOutfit({ ...plan, requestedGarments: [] }, conversation, describeApproval(garment, plan));
}

export function answerChoice({ details }: IntentOf<'choice'>, conversation: Conversation): StylistReply {
  const [firstOption] = details.included;
  const matches = details.included.flatMap((reference) => reference.matches);
  if (firstOption === undefined || matches.length === 0)
    return answerPairing({ type: 'pairing', details }, conversation);

  const plan = planVerdictOutfit({ ...details, included: [{ ...firstOption, matches }] }, conversation);
  const verdict = `I’d go with ${formatGarments(plan.requestedGarments)}.`;
  const hasVerdict = plan.requestedGarments.length > 0 && plan.unseasonableGarment === undefined;
  return presentOutfit({ ...plan, requestedGarments: [] }, conversation, hasVerdict ? verdict : undefined);
}
