import type { PlannedOutfit, Wardrobe } from '../conversation/planOutfit.ts';
import { isBaseGarment } from '../engine/closetGaps.ts';
import { getColorHarmony, HARMONY } from '../engine/colorHarmony.ts';
import { isRightForTemperature, type Garment, type Slot } from '../engine/garment.ts';
import { findMissingSlots } from '../engine/rankOutfits.ts';
import { isAgainstDressCode } from '../engine/scoring.ts';
import type { ItemReference } from '../intent/itemReferences.ts';
import {
  capitalizeFirstLetter,
  formatDuration,
  formatGarment,
  formatGarments,
  formatList,
  getNoun,
  inflectForGarment,
  joinSentences,
} from './phrases.ts';
import { introduceOutlook } from './weatherPhrases.ts';

const NOTABLE_UNWORN_DAY_COUNT = 21;
const MISSING_SLOT_NOUNS: Partial<Record<Slot, string>> = {
  top: 'tops',
  bottom: 'bottoms',
  shoes: 'shoes',
  outerwear: 'jacket or coat',
};

function findBySlot(outfit: Garment[], ...slots: Slot[]): Garment | undefined {
  return slots.map((slot) => outfit.find((garment) => garment.slot === slot)).find(Boolean);
}

/** Such as "the white shirt with the black pants and the loafers". */
export function describeBase(outfit: Garment[]): string {
  const [first = outfit[0], ...rest] = (['top', 'dress', 'bottom', 'shoes'] as const).flatMap(
    (slot) => findBySlot(outfit, slot) ?? [],
  );
  if (first === undefined) return '';
  return rest.length === 0 ? formatGarment(first) : `${formatGarment(first)} with ${formatGarments(rest)}`;
}

/** What to do about the weather, as a clause. `isBaseNamed` leaves out what `describeBase` has said. */
export function describeWeatherAdvice({ outfit, outlook }: PlannedOutfit, isBaseNamed: boolean): string {
  const [outerwear, midLayer, shoes] = (['outerwear', 'midLayer', 'shoes'] as const).map((slot) =>
    findBySlot(outfit, slot),
  );
  const innerGarment = findBySlot(outfit, 'midLayer', 'top', 'dress');
  const layers = [midLayer, outerwear].filter((garment) => garment !== undefined);

  if (isBaseNamed) return layers.length > 0 ? `I’d add ${formatGarments(layers)}` : 'I didn’t add a layer';
  if (outerwear !== undefined && innerGarment !== undefined) {
    const hasRainShoes = outlook.precipitation !== 'none' && shoes !== undefined && shoes.rainRating > 0;
    const footwearAdvice = hasRainShoes ? ` and keep your feet dry in ${formatGarment(shoes)}` : '';
    return `I’d layer ${formatGarment(innerGarment)} under your ${getNoun(outerwear)}${footwearAdvice}`;
  }
  const layerAdvice = midLayer !== undefined && outfit.length > 2 ? `, plus ${formatGarment(midLayer)}` : '';
  return `I’d wear ${describeBase(outfit)}${layerAdvice}`;
}

export function describeRotation(outfit: Garment[]): string | undefined {
  const [longestUnworn] = outfit
    .filter(({ lastWorn }) => lastWorn !== null)
    .sort((first, second) => second.unwornDayCount - first.unwornDayCount);
  if (longestUnworn === undefined) return undefined;
  if (longestUnworn.unwornDayCount >= NOTABLE_UNWORN_DAY_COUNT) {
    return `You haven’t worn ${formatGarment(longestUnworn)} in ${formatDuration(longestUnworn.unwornDayCount)}.`;
  }
  const neverWorn = outfit.find(({ wearCount }) => wearCount === 0);
  return neverWorn && `You haven’t worn ${formatGarment(neverWorn)} yet.`;
}

export function describeColors(outfit: Garment[], anchor?: Garment): string | undefined {
  const mainGarments = outfit.filter(({ slot }) => slot !== 'accessory' && slot !== 'bag');
  const colors = mainGarments.flatMap((garment) => garment.colors.slice(0, 1));
  const firstColor = (anchor ?? findBySlot(outfit, 'top', 'dress'))?.colors[0];
  const partnerColor = colors.findLast((color) => getColorHarmony(firstColor, color) === HARMONY.classic);
  if (partnerColor !== undefined) return `${firstColor} and ${partnerColor} is a classic pairing.`;
  return new Set(colors).size === 1 && colors.length > 1 ? `All ${colors[0]} keeps it simple.` : undefined;
}

export function describeDressCode({
  outfit,
  request: { event },
  requestedGarments,
}: PlannedOutfit): string | undefined {
  if (event === null) return undefined;
  const mainGarments = outfit.filter(isBaseGarment);
  const mismatches = mainGarments.filter((garment) => isAgainstDressCode(garment, event));
  const [mismatch] = mismatches;
  if (mismatch !== undefined) {
    const verb = mismatches.length > 1 ? 'are' : inflectForGarment(mismatch, 'is', 'are');
    const problem = mismatch.formality < event.formality ? 'casual' : 'dressy';
    const qualifier = requestedGarments.length > 0 ? '' : ', but it’s the closest this closet gets';
    return `${formatGarments(mismatches)} ${verb} on the ${problem} side for ${event.label}${qualifier}.`;
  }
  const taggedGarments = mainGarments.filter(({ occasions }) => occasions.includes(event.occasion));
  if (taggedGarments.length < 2) return undefined;
  const subject =
    taggedGarments.length === mainGarments.length ? 'the main pieces' : formatGarments(taggedGarments);
  return `${subject} are tagged “${event.occasion}” in your closet.`;
}

/** Says which parts of the outfit are missing and why, or that nothing keeps the rain off. */
export function describeShortfall(
  { outfit, criteria }: PlannedOutfit,
  { garments }: Wardrobe,
): string | undefined {
  const nounsByCause = { unowned: [] as string[], unseasonable: [] as string[], excluded: [] as string[] };
  for (const slot of findMissingSlots(outfit, criteria)) {
    const owned = garments.filter((garment) => garment.slot === slot);
    const isWearable = owned.some((garment) => isRightForTemperature(garment, criteria.conditions.tempMax));
    const cause = owned.length === 0 ? 'unowned' : isWearable ? 'excluded' : 'unseasonable';
    // Going without a layer on request needs no comment.
    if (cause === 'excluded' && slot === 'outerwear') continue;
    nounsByCause[cause].push(`no ${MISSING_SLOT_NOUNS[slot]}`);
  }
  const { unowned, unseasonable, excluded } = nounsByCause;
  const isExposedToRain =
    criteria.conditions.precipitation === 'rain' &&
    !outfit.some(({ slot, rainRating }) => slot === 'outerwear' && rainRating > 0);

  return (
    joinSentences(
      unowned.length > 0 && `This closet has ${formatList(unowned)} yet.`,
      unseasonable.length > 0 && `This closet has ${formatList(unseasonable)} for that temperature.`,
      excluded.length > 0 && `That leaves ${formatList(excluded)} to choose from.`,
      isExposedToRain && outfit.length > 0 && 'Take an umbrella.',
    ) || undefined
  );
}

export function describeUnseasonable(
  { unseasonableGarment: garment, outlook }: PlannedOutfit,
  { units }: Wardrobe,
): string | undefined {
  if (garment === undefined) return undefined;
  const betterDay = outlook.tempMax < garment.minTemperature ? 'warmer' : 'cooler';
  return `${introduceOutlook(outlook, units)} I’d save ${formatGarment(garment)} for a ${betterDay} day.`;
}

/** Says that nothing fits `reference`, and names what the closet has of that kind. */
export function describeNoMatch({ phrase, term }: ItemReference, { garments }: Wardrobe): string {
  const sameKind = garments.filter(
    ({ garmentType }) => garmentType !== null && term?.types.includes(garmentType),
  );
  return joinSentences(
    `I can’t find ${term === null ? 'anything for ' : ''}“${phrase}” in this closet.`,
    sameKind.length > 0 && `You do have ${formatGarments(sameKind)}.`,
  );
}

/** The first of `reasons` that the stylist has not already given today. */
export function selectUnusedReason(
  { messages, today }: Wardrobe,
  ...reasons: (string | undefined)[]
): string | undefined {
  const isRepeated = (reason: string) =>
    messages.some(({ text, date }) => date === today && text.includes(capitalizeFirstLetter(reason)));
  return reasons.find((reason) => reason !== undefined && !isRepeated(reason));
}
