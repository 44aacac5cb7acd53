import { isSameSlot, type Garment } from '../engine/garment.ts';
import { TODAY, type Day, type StatedWeather } from '../intent/circumstances.ts';
import type { Adjustment, ExcludedReference, OutfitDetails } from '../intent/intent.ts';
import type { ItemReference } from '../intent/itemReferences.ts';
import type { Event } from '../intent/occasionKeywords.ts';

/** Everything that the user has asked of the current outfit, over one or more messages. */
export type OutfitRequest = {
  day: Day;
  event: Event | null;
  weather: StatedWeather;
  adjustments: Adjustment[];
  included: ItemReference[];
  excludedIds: ReadonlySet<string>;
};

export const DEFAULT_REQUEST: OutfitRequest = {
  day: TODAY,
  event: null,
  weather: {},
  adjustments: [],
  included: [],
  excludedIds: new Set(),
};

/** "Not these shoes" rules out the pair in `currentOutfit`, and "no heels" rules out all heels. */
function getExcludedGarments(reference: ExcludedReference, currentOutfit: Garment[]): Garment[] {
  const [exactGarments, looseGarments] = [reference.matches, reference.looseMatches].map((matches) =>
    currentOutfit.filter((garment) => matches.includes(garment)),
  );
  if (!reference.isSpecific) {
    const isLayer = reference.matches.some(({ slot }) => slot === 'outerwear');
    return isLayer ? reference.looseMatches : reference.matches;
  }
  return [exactGarments, looseGarments].find((garments) => garments?.length) ?? reference.matches;
}

function isReplacedBy(reference: ItemReference, newReference: ItemReference): boolean {
  const [garment, newGarment] = [reference.matches[0], newReference.matches[0]];
  if (garment === undefined || newGarment === undefined) return false;
  return reference.term === null && newReference.term === null ? true : isSameSlot(garment, newGarment);
}

/** Limits `reference` to the garments that are in `outfit`. */
export function narrowReference(reference: ItemReference, outfit: Garment[]): ItemReference {
  return { ...reference, matches: reference.looseMatches.filter((garment) => outfit.includes(garment)) };
}

export function refineRequest(
  request: OutfitRequest,
  details: OutfitDetails,
  currentOutfit: Garment[],
): OutfitRequest {
  const newlyExcluded = details.excluded.flatMap((reference) =>
    getExcludedGarments(reference, currentOutfit),
  );
  const newlyIncluded = new Set(details.included.flatMap(({ matches }) => matches.map(({ id }) => id)));
  const isNewDay = details.day !== undefined && details.day.offset !== request.day.offset;
  return {
    day: details.day !== undefined && details.day.offset >= 0 ? details.day : request.day,
    event: details.event ?? request.event,
    weather: { ...(isNewDay ? {} : request.weather), ...details.weather },
    adjustments: [
      ...(details.event === undefined && !isNewDay ? request.adjustments : []),
      ...details.adjustments,
    ],
    included: [
      ...request.included.filter(
        (reference) => !details.included.some((other) => isReplacedBy(reference, other)),
      ),
      ...details.included.map((reference) =>
        details.replacesRest ? narrowReference(reference, currentOutfit) : reference,
      ),
    ],
    excludedIds: new Set([
      ...[...request.excludedIds].filter((id) => !newlyIncluded.has(id)),
      ...newlyExcluded.map(({ id }) => id),
    ]),
  };
}

export function createRequest(details: OutfitDetails): OutfitRequest {
  return refineRequest(DEFAULT_REQUEST, details, []);
}

export function hasCircumstances({ day, event, weather }: OutfitDetails): boolean {
  return day !== undefined || event !== undefined || weather !== undefined;
}
