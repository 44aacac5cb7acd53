import type { Conversation } from '../conversation/conversation.ts';
import { DEFAULT_REQUEST } from '../conversation/outfitRequest.ts';
import { getOutlook } from '../conversation/outlook.ts';
import { planOutfit } from '../conversation/planOutfit.ts';
import { isRightForTemperature, type Garment } from '../engine/garment.ts';
import { TODAY } from '../intent/circumstances.ts';
import type { IntentOf } from '../intent/intent.ts';
import { createReference } from '../intent/itemReferences.ts';
import type { StylistReply } from '../stylist.ts';
import { createOutfitReply, createTextReply } from '../wording/outfitPhrases.ts';
import {
  formatBullets,
  formatCount,
  formatDuration,
  formatGarment,
  formatGarments,
  formatPastDate,
  formatTimes,
  getNoun,
  inflectForGarment,
} from '../wording/phrases.ts';

const FORGOTTEN_DAY_COUNT = 90;
const MAX_LINE_COUNT = 4;

const NO_HISTORY_REPLY = createTextReply(
  'You haven’t logged wearing any of that yet. Tap Wear today on an outfit, or add days in the Calendar, and I can tell you.',
);

export function findForgottenGarments(garments: Garment[]): Garment[] {
  return garments
    .filter((garment) => garment.unwornDayCount >= FORGOTTEN_DAY_COUNT)
    .sort((first, second) => second.unwornDayCount - first.unwornDayCount);
}

export function findMostWornGarments(garments: Garment[]): Garment[] {
  return garments
    .filter(({ wearCount }) => wearCount > 0)
    .sort((first, second) => second.wearCount - first.wearCount);
}

export function answerLastWorn({ reference }: IntentOf<'lastWorn'>, { today }: Conversation): StylistReply {
  const garments = (reference?.matches ?? []).toSorted(
    (first, second) => first.unwornDayCount - second.unwornDayCount,
  );
  const [garment] = garments;
  if (garment === undefined) {
    return createTextReply(
      'Which piece do you mean? Name it as it is in your closet. To look up an occasion, search your notes in the Calendar.',
    );
  }

  if (garments.length > 1) {
    const lines = garments
      .slice(0, MAX_LINE_COUNT)
      .map(
        (match) =>
          `${getNoun(match)}: ${match.lastWorn === null ? 'never worn' : formatPastDate(match.lastWorn, today)}`,
      );
    return createTextReply(
      formatBullets(`You have ${formatCount(garments.length, 'piece')} like that. Most recent first:`, lines),
    );
  }
  return createTextReply(
    garment.lastWorn === null
      ? `You haven’t logged wearing ${formatGarment(garment)} yet. Ask me what goes with ${inflectForGarment(garment, 'it', 'them')}.`
      : `You last wore ${formatGarment(garment)} ${formatPastDate(garment.lastWorn, today)}. You’ve worn ${inflectForGarment(garment, 'it', 'them')} ${formatTimes(garment.wearCount)} in all.`,
  );
}

export function answerWornOnDay({ day }: IntentOf<'wornOnDay'>, { garments }: Conversation): StylistReply {
  // The context has only each item's last wear, which is reliable for today and yesterday.
  if (day === undefined || (day.offset !== 0 && day.offset !== -1)) {
    return createTextReply(
      'The Calendar tab shows what you wore on any day, and its search finds an occasion by your notes.',
    );
  }
  const wornGarments = garments.filter((garment) => garment.unwornDayCount === -day.offset);
  return createTextReply(
    wornGarments.length > 0
      ? `You wore ${formatGarments(wornGarments, 5)} ${day.label}.`
      : `I don’t see anything from this closet that you last wore ${day.label}. The Calendar tab has your full history.`,
  );
}

export function answerMostWorn(
  { reference }: IntentOf<'mostWorn'>,
  { garments }: Conversation,
): StylistReply {
  const lines = findMostWornGarments(reference?.matches ?? garments)
    .slice(0, MAX_LINE_COUNT)
    .map((garment) => `${getNoun(garment)}: ${formatCount(garment.wearCount, 'wear')}`);
  return lines.length === 0
    ? NO_HISTORY_REPLY
    : createTextReply(formatBullets('You reach for these the most:', lines));
}

export function answerNeglected(
  { reference }: IntentOf<'neglected'>,
  conversation: Conversation,
): StylistReply {
  const { garments } = conversation;
  if (garments.every(({ wearCount }) => wearCount === 0)) return NO_HISTORY_REPLY;

  const forgottenGarments = findForgottenGarments(reference?.matches ?? garments);
  if (forgottenGarments.length === 0) {
    return createTextReply(
      `Nothing is being neglected: you’ve worn all of it in the last ${FORGOTTEN_DAY_COUNT} days.`,
    );
  }

  const heading = `You haven’t worn ${formatCount(forgottenGarments.length, 'piece')} in ${FORGOTTEN_DAY_COUNT} days or more${forgottenGarments.length > MAX_LINE_COUNT ? ', starting with' : ''}:`;
  const lines = forgottenGarments
    .slice(0, MAX_LINE_COUNT)
    .map(
      (garment) =>
        `${getNoun(garment)}: ${garment.lastWorn === null ? 'never worn' : formatDuration(garment.unwornDayCount)}`,
    );
  const list = formatBullets(heading, lines);

  const { tempMax } = getOutlook(TODAY, {}, conversation);
  const wearableGarment = forgottenGarments.find(
    (garment) => garment.slot !== 'other' && isRightForTemperature(garment, tempMax),
  );
  if (wearableGarment === undefined) return createTextReply(list);
  const { outfit } = planOutfit(
    { ...DEFAULT_REQUEST, included: [createReference(wearableGarment)] },
    conversation,
  );
  return outfit.length > 1
    ? createOutfitReply(`${list}\nHere’s a way to wear ${formatGarment(wearableGarment)} today.`, outfit)
    : createTextReply(list);
}
