import type { Conversation } from '../conversation/conversation.ts';
import type { Garment } from '../engine/garment.ts';
import type { IntentOf } from '../intent/intent.ts';
import { splitIntoWords } from '../intent/normalizeText.ts';
import type { StylistReply, StylistWearLog } from '../stylist.ts';
import { formatDay, formatPeriod, formatShortDate } from '../wording/datePhrases.ts';
import {
  formatBullets,
  formatCount,
  formatGarment,
  formatList,
  getNoun,
  joinSentences,
} from '../wording/phrases.ts';
import { createOutfitReply, createTextReply } from '../wording/replies.ts';

const MAX_LINE_COUNT = 7;

/** Also makes "cousin's" match "cousin", because normalized words have no apostrophes. */
function removePlural(word: string): string {
  return word.replace(/s$/, '');
}

/** The logs whose note and outfit name have the most of `searchWords`, and how many that is. */
function searchLogs(
  logs: StylistWearLog[],
  searchWords: string[],
): { matchingLogs: StylistWearLog[]; wordCount: number } {
  const wordCounts = logs.map(({ note, outfitName }) => {
    const logWords = splitIntoWords(`${note} ${outfitName ?? ''}`).map(removePlural);
    return searchWords.filter((word) => logWords.includes(removePlural(word))).length;
  });
  const wordCount = wordCounts.reduce((highest, count) => Math.max(highest, count), 0);
  return { matchingLogs: logs.filter((_, index) => wordCounts[index] === wordCount), wordCount };
}

function findGarments({ itemIds }: StylistWearLog, garments: Garment[]): Garment[] {
  return itemIds.flatMap((itemId) => garments.find(({ id }) => id === itemId) ?? []);
}

/** Archived and deleted items, and those of other closets, are not in the context, so they are only counted. */
function describeLog(log: StylistWearLog, garments: Garment[], formatName: typeof getNoun): string {
  const names = findGarments(log, garments).map(formatName);
  const otherCount = log.itemIds.length - names.length;
  if (otherCount > 0) names.push(`${formatCount(otherCount, 'piece')} not in this closet`);
  const caption = log.note || log.outfitName;
  return `${formatList(names)}${caption ? ` (“${caption}”)` : ''}`;
}

function describeNoLog({ period, reference }: IntentOf<'wearLookup'>, today: string): string {
  const subject = reference === undefined ? 'anything' : `an outfit with “${reference.phrase}”`;
  return period === undefined
    ? `You haven’t logged ${subject} yet.`
    : `You didn’t log ${subject} ${formatPeriod(period, today)}.`;
}

export async function answerWearLookup(
  intent: IntentOf<'wearLookup'>,
  { garments, today, listWearLogs }: Conversation,
): Promise<StylistReply> {
  const { period, reference, searchWords } = intent;
  const referencedIds = new Set(reference?.matches.map(({ id }) => id));
  const logs = (await listWearLogs(period)).filter(
    ({ itemIds }) => reference === undefined || itemIds.some((id) => referencedIds.has(id)),
  );
  const { matchingLogs, wordCount } = searchLogs(logs, searchWords);
  const [latestLog] = matchingLogs;
  if (latestLog === undefined) {
    return createTextReply(`${describeNoLog(intent, today)} You can add a day in the Calendar tab.`);
  }

  const isNoteSearch = period === undefined && reference === undefined && searchWords.length > 0;
  if (isNoteSearch && wordCount === 0) {
    return createTextReply(
      `None of your calendar notes mentions “${searchWords.join(' ')}.” Tell me the date, and I’ll look it up.`,
    );
  }

  if (period !== undefined && matchingLogs.length > 1) {
    const subject = reference === undefined ? '' : ` with “${reference.phrase}”`;
    const ending = matchingLogs.length > MAX_LINE_COUNT ? ', most recently' : '';
    return createTextReply(
      formatBullets(
        `You logged ${formatCount(matchingLogs.length, 'outfit')}${subject} ${formatPeriod(period, today)}${ending}:`,
        matchingLogs
          .slice(0, MAX_LINE_COUNT)
          .map((log) => `${formatShortDate(log.date)}: ${describeLog(log, garments, getNoun)}`),
      ),
    );
  }

  const earlierCount = matchingLogs.length - 1;
  const text = joinSentences(
    isNoteSearch && wordCount < searchWords.length && 'This is the closest I can find.',
    `${formatDay(latestLog.date, today)}, you wore ${describeLog(latestLog, garments, formatGarment)}.`,
    isNoteSearch &&
      earlierCount > 0 &&
      `The Calendar tab has ${formatCount(earlierCount, 'earlier entry', 'earlier entries')} like it.`,
  );
  return createOutfitReply(text, findGarments(latestLog, garments));
}
