import type { Conversation } from '../conversation/conversation.ts';
import { isColorful } from '../conversation/planOutfit.ts';
import type { Garment } from '../engine/garment.ts';
import type { IntentOf } from '../intent/intent.ts';
import type { StylistReply } from '../stylist.ts';
import {
  CATEGORY_NOUNS,
  formatBullets,
  formatCount,
  formatGarment,
  formatGarments,
  formatList,
} from '../wording/phrases.ts';
import { createTextReply } from '../wording/replies.ts';
import { findForgottenGarments, findMostWornGarments } from './wearStatistics.ts';

const RECENT_DAY_COUNT = 30;
const MAX_LISTED_ITEM_COUNT = 6;

/** Each distinct value with its count, the most frequent first. */
function countValues<Value>(values: Value[]): [Value, number][] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]);
}

function formatShare(count: number, garments: Garment[]): string {
  return `${Math.round((count / garments.length) * 100)}%`;
}

function describeCategories(garments: Garment[], maxCount?: number): string {
  const counts = countValues(garments.map(({ category }) => category)).slice(0, maxCount);
  return formatList(counts.map(([category, count]) => `${CATEGORY_NOUNS[category]} (${count})`));
}

function describePalette(garments: Garment[]): string | undefined {
  const colorCounts = countValues(garments.flatMap(({ colors }) => colors.slice(0, 1))).slice(0, 3);
  if (colorCounts.length === 0) return undefined;
  const colors = formatList(
    colorCounts.map(([color, count]) => `${color} (${formatShare(count, garments)})`),
  );
  const isMostlyNeutral = garments.filter(isColorful).length < garments.length / 3;
  return `${isMostlyNeutral ? 'you stick to neutrals' : 'you mix in plenty of color'}, led by ${colors}`;
}

function describeWear(garments: Garment[]): string[] {
  const [favorite] = findMostWornGarments(garments);
  if (favorite === undefined) return ['log what you wear, and I can show your habits too'];
  const recentCount = garments.filter(({ unwornDayCount }) => unwornDayCount <= RECENT_DAY_COUNT).length;
  const forgottenCount = findForgottenGarments(garments).length;
  return [
    `you wear ${formatGarment(favorite)} the most (${formatCount(favorite.wearCount, 'wear')})`,
    `you wore ${formatShare(recentCount, garments)} of it in the last ${RECENT_DAY_COUNT} days, with ${formatCount(forgottenCount, 'piece')} forgotten`,
  ];
}

export function answerTrends({ garments }: Conversation): StylistReply {
  const [occasionCount] = countValues(garments.flatMap(({ occasions }) => occasions));
  const lines = [
    describePalette(garments),
    `you own more ${describeCategories(garments, 2)} than anything else`,
    occasionCount &&
      `${formatShare(occasionCount[1], garments)} of your pieces are tagged “${occasionCount[0]}”`,
    ...describeWear(garments),
  ].filter((line) => line !== undefined);
  return createTextReply(
    formatBullets(
      `Here’s what stands out in your closet of ${formatCount(garments.length, 'piece')}:`,
      lines,
    ),
  );
}

export function answerInventory(
  { reference, event, weather }: IntentOf<'inventory'>,
  { garments }: Conversation,
): StylistReply {
  const [occasion, season] = [event?.occasion, weather?.season];
  const tags = [season, occasion].filter((tag) => tag !== undefined);
  if (reference === undefined && tags.length === 0) {
    return createTextReply(
      `This closet has ${formatCount(garments.length, 'piece')}: ${describeCategories(garments)}.`,
    );
  }

  const matches = (reference?.matches ?? garments).filter(
    ({ seasons, occasions }) =>
      (season === undefined || seasons.includes(season)) &&
      (occasion === undefined || occasions.includes(occasion)),
  );
  const description = [
    reference !== undefined && 'like that',
    tags.length > 0 && `tagged ${formatList(tags.map((tag) => `“${tag}”`))}`,
  ]
    .filter(Boolean)
    .join(' ');
  const list = matches.length > 0 ? `: ${formatGarments(matches, MAX_LISTED_ITEM_COUNT)}` : ' in this closet';
  return createTextReply(`You have ${formatCount(matches.length, 'piece')} ${description}${list}.`);
}
