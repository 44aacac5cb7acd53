import type { Conversation } from '../conversation/conversation.ts';
import { DEFAULT_REQUEST } from '../conversation/outfitRequest.ts';
import { getOutlook } from '../conversation/outlook.ts';
import { planOutfit } from '../conversation/planOutfit.ts';
import { isRightForTemperature, type Garment } from '../engine/garment.ts';
import { TODAY } from '../intent/circumstances.ts';
import type { IntentOf } from '../intent/intent.ts';
import { createReference } from '../intent/itemReferences.ts';
import type { PastPeriod } from '../intent/pastPeriods.ts';
import type { StylistReply } from '../stylist.ts';
import { formatPastDate, formatPeriod } from '../wording/datePhrases.ts';
import {
  formatBullets,
  formatCount,
  formatDuration,
  formatGarment,
  formatTimes,
  getNoun,
  inflectForGarment,
} from '../wording/phrases.ts';
import { createOutfitReply, createTextReply } from '../wording/replies.ts';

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
    return createTextReply('Which piece do you mean? Name it as it is in your closet.');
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

/** `garments` with the wear counts of `period` only. */
async function countWearsInPeriod(
  garments: Garment[],
  period: PastPeriod,
  { listWearLogs }: Conversation,
): Promise<Garment[]> {
  const wearCounts = new Map<string, number>();
  for (const { itemIds } of await listWearLogs(period)) {
    for (const id of itemIds) wearCounts.set(id, (wearCounts.get(id) ?? 0) + 1);
  }
  return garments.map((garment) => ({ ...garment, wearCount: wearCounts.get(garment.id) ?? 0 }));
}

export async function answerMostWorn(
  { reference, period }: IntentOf<'mostWorn'>,
  conversation: Conversation,
): Promise<StylistReply> {
  const garments = reference?.matches ?? conversation.garments;
  const countedGarments =
    period === undefined ? garments : await countWearsInPeriod(garments, period, conversation);
  const lines = findMostWornGarments(countedGarments)
    .slice(0, MAX_LINE_COUNT)
    .map((garment) => `${getNoun(garment)}: ${formatCount(garment.wearCount, 'wear')}`);
  if (lines.length === 0) return NO_HISTORY_REPLY;
  const heading =
    period === undefined
      ? 'You reach for these the most:'
      : `You wore these the most ${formatPeriod(period, conversation.today)}:`;
  return createTextReply(formatBullets(heading, lines));
}

export async function answerNeglected(
  { reference, period }: IntentOf<'neglected'>,
  conversation: Conversation,
): Promise<StylistReply> {
  if (conversation.garments.every(({ wearCount }) => wearCount === 0)) return NO_HISTORY_REPLY;

  const garments = reference?.matches ?? conversation.garments;
  const forgottenGarments =
    period === undefined
      ? findForgottenGarments(garments)
      : (await countWearsInPeriod(garments, period, conversation))
          .filter(({ wearCount }) => wearCount === 0)
          .sort((first, second) => second.unwornDayCount - first.unwornDayCount);
  const timeSpan =
    period === undefined
      ? `in the last ${FORGOTTEN_DAY_COUNT} days`
      : formatPeriod(period, conversation.today);
  if (forgottenGarments.length === 0) {
    return createTextReply(`Nothing is being neglected: you wore all of it ${timeSpan}.`);
  }

  const heading = `You left ${formatCount(forgottenGarments.length, 'piece')} unworn ${timeSpan}${forgottenGarments.length > MAX_LINE_COUNT ? ', starting with' : ''}:`;
  const lines = forgottenGarments
    .slice(0, MAX_LINE_COUNT)
    .map(
      (garment) =>
        `${getNoun(garment)}: ${garment.lastWorn === null ? 'never worn' : formatDuration(garment.unwornDayCount)}`,
    );
  const list = formatBullets(heading, lines);

  const { tempMax, precipitation } = getOutlook(TODAY, {}, conversation);
  const wearableGarment = forgottenGarments.find(
    (garment) =>
      garment.slot !== 'other' &&
      isRightForTemperature(garment, tempMax) &&
      (precipitation === 'none' || garment.rainRating >= 0),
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
