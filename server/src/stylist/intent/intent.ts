import type { Color } from '../../items/vocabulary.ts';
import type { Day, StatedWeather } from './circumstances.ts';
import type { ItemReference } from './itemReferences.ts';
import type { Event } from './occasionKeywords.ts';
import type { PastPeriod } from './pastPeriods.ts';

export type Adjustment = 'warmer' | 'cooler' | 'dressier' | 'moreCasual' | 'moreColorful' | 'moreNeutral';

/** Subjects that the stylist recognizes and cannot help with itself. */
export type Topic = 'cost' | 'tryOn' | 'packing' | 'care' | 'editing' | 'someoneElse' | 'fashion';

export type ExcludedReference = ItemReference & {
  /** True for "not these shoes" and "different shoes", false for "no heels". */
  isSpecific: boolean;
};

/** What one message says about the outfit that the user has in mind. */
export type OutfitDetails = {
  day?: Day;
  event?: Event;
  weather?: StatedWeather;
  /** The user named plans that match no known event. */
  hasUnknownPlans?: boolean;
  /** The user named a place, which may have other weather than the forecast. */
  hasPlaceName?: boolean;
  /** The user asked for several outfits at once. */
  asksForSeveral?: boolean;
  /** The user wants to keep the included items and change all others. */
  replacesRest?: boolean;
  adjustments: Adjustment[];
  included: ItemReference[];
  excluded: ExcludedReference[];
};

export type Intent =
  | { type: 'outfit'; details: OutfitDetails }
  | { type: 'pairing'; details: OutfitDetails }
  | { type: 'compatibility'; details: OutfitDetails }
  | { type: 'suitability'; details: OutfitDetails }
  | { type: 'choice'; details: OutfitDetails }
  | { type: 'earlierOutfit'; position: 'first' | 'previous' }
  | { type: 'followUp'; details: OutfitDetails }
  | { type: 'colorAdvice'; colors: Color[] }
  | { type: 'explanation' }
  | { type: 'warmthCheck' }
  | { type: 'shopping'; reference?: ItemReference; event?: Event; weather?: StatedWeather }
  | { type: 'trends' }
  | { type: 'mostWorn'; reference?: ItemReference; period?: PastPeriod }
  | { type: 'neglected'; reference?: ItemReference; period?: PastPeriod }
  | { type: 'lastWorn'; reference?: ItemReference }
  | { type: 'wearLookup'; reference?: ItemReference; period?: PastPeriod; searchWords: string[] }
  | { type: 'inventory'; reference?: ItemReference; event?: Event; weather?: StatedWeather }
  | { type: 'weather'; day?: Day }
  | { type: 'unsupported'; topic: Topic }
  | { type: 'help' | 'thanks' | 'greeting' | 'unknown' };

export type IntentOf<Type extends Intent['type']> = Extract<Intent, { type: Type }>;
