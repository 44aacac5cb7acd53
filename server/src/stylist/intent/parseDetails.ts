import type { StylistContext } from '../stylist.ts';
import { parseDay, parseStatedWeather } from './circumstances.ts';
import type { Adjustment, OutfitDetails } from './intent.ts';
import {
  ADJUSTMENTS,
  EVERYTHING_ELSE,
  EXCLUSION_CUES,
  PLANS,
  SEVERAL_OUTFITS,
  UNAVAILABLE,
} from './intentKeywords.ts';
import type { LocatedReference } from './itemReferences.ts';
import { findKeywordValue, hasKeyword, replaceKeywords } from './keywords.ts';
import { EVENTS } from './occasionKeywords.ts';

const LIST_CONTINUATION = /^(\/ ?)?(or|and|nor)( (the|my|a|an|any|those|these))?$|^$/;
const SPECIFIC_DETERMINER =
  /\b(the|my|this|that|these|those|different|another|other|swap|switch|change|replace)$/;

/** Whether the last cue in `precedingText` excludes what follows. Of two that end together, the longer wins. */
function endsWithExclusionCue(precedingText: string): boolean {
  const cues = EXCLUSION_CUES.flatMap(([{ pattern }, isExclusion]) =>
    [...precedingText.matchAll(pattern)].map((match) => ({
      isExclusion,
      endIndex: match.index + match[0].length,
      length: match[0].length,
    })),
  );
  cues.sort((first, second) => second.endIndex - first.endIndex || second.length - first.length);
  return cues[0]?.isExclusion ?? false;
}

function splitByPolarity(
  words: string[],
  references: LocatedReference[],
): Pick<OutfitDetails, 'included' | 'excluded'> {
  const result: Pick<OutfitDetails, 'included' | 'excluded'> = { included: [], excluded: [] };
  let isExcluded = false;
  references.forEach((reference, index) => {
    const precedingText = words.slice(references[index - 1]?.endIndex ?? 0, reference.startIndex).join(' ');
    const followingText = words.slice(reference.endIndex, references[index + 1]?.startIndex).join(' ');
    // "No heels or boots" carries the exclusion on to the boots.
    if (!LIST_CONTINUATION.test(precedingText)) isExcluded = endsWithExclusionCue(precedingText);
    if (isExcluded || hasKeyword(followingText, UNAVAILABLE)) {
      result.excluded.push({ ...reference, isSpecific: SPECIFIC_DETERMINER.test(precedingText) });
    } else {
      result.included.push(reference);
    }
  });
  return result;
}

/** `text` is `words` with each of `references` replaced by a placeholder. */
export function parseDetails(
  text: string,
  words: string[],
  references: LocatedReference[],
  { today, units }: Pick<StylistContext, 'today' | 'units'>,
): OutfitDetails {
  // An adjustment's words are consumed, so that "too cold" states no weather and "less formal" no event.
  const adjustments: Adjustment[] = [];
  let remainingText = text;
  for (const [keywords, adjustment] of ADJUSTMENTS) {
    if (hasKeyword(remainingText, keywords)) adjustments.push(adjustment);
    remainingText = replaceKeywords(remainingText, keywords, '');
  }

  const day = parseDay(remainingText, today);
  const event = findKeywordValue(remainingText, EVENTS);
  const weather = parseStatedWeather(remainingText, units);
  return {
    day,
    event,
    weather,
    hasUnknownPlans: event === undefined && weather === undefined && hasKeyword(remainingText, PLANS),
    asksForSeveral: hasKeyword(text, SEVERAL_OUTFITS),
    replacesRest: hasKeyword(text, EVERYTHING_ELSE),
    adjustments,
    ...splitByPolarity(words, references),
  };
}
