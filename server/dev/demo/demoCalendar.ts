import { addDays, differenceInBusinessDays, getMonth, isWeekend, subDays } from 'date-fns';
import { SEASONS, type Occasion, type Season } from '../../src/items/vocabulary.ts';
import type { GarmentName } from './artwork/garments.ts';
import { ALL_YEAR, COLD, COOL, WARM } from './demoItems.ts';

/** A set of garments worn together. One with a name is a saved outfit; the others are logged as loose items. */
export type DemoOutfit = {
  name: string | null;
  occasion: Occasion;
  seasons: Season[];
  garments: GarmentName[];
};

export type DemoEntry = { date: Date; outfit: DemoOutfit; note: string };

const HISTORY_DAY_COUNT = 183;

function defineOutfit(
  name: string | null,
  occasion: Occasion,
  seasons: Season[],
  ...garments: GarmentName[]
): DemoOutfit {
  return { name, occasion, seasons, garments };
}

const FRIDAY_OUTFIT = defineOutfit(
  'Friday at the office',
  'work',
  COOL,
  'leather-jacket',
  'white-shirt',
  'gray-pants',
  'black-boots',
);
const GALLERY_OUTFIT = defineOutfit(
  'Gallery opening',
  'outing',
  ALL_YEAR,
  'pink-blouse',
  'green-skirt',
  'brown-loafers',
  'burgundy-bag',
);
const MEETING_OUTFIT = defineOutfit(
  'Client meeting',
  'work',
  ALL_YEAR,
  'navy-blazer',
  'blue-shirt',
  'beige-pants',
  'brown-loafers',
);
const EVENING_OUTFIT = defineOutfit(
  'Evening out',
  'formal',
  ALL_YEAR,
  'black-dress',
  'red-heels',
  'burgundy-bag',
);
const PICNIC_OUTFIT = defineOutfit(
  'Picnic in the park',
  'outing',
  WARM,
  'floral-dress',
  'straw-hat',
  'brown-sandals',
  'canvas-tote',
);
const UNWORN_OUTFIT = defineOutfit(
  'Autumn date',
  'date',
  COLD,
  'burgundy-turtleneck',
  'brown-skirt',
  'black-boots',
);
const POLO_OUTFIT = defineOutfit(
  null,
  'casual',
  WARM,
  'green-polo',
  'denim-shorts',
  'white-sneakers',
  'navy-backpack',
);
const RUNNING_OUTFIT = defineOutfit(
  'Morning run',
  'sport',
  ALL_YEAR,
  'purple-tank',
  'navy-leggings',
  'running-shoes',
);
const WRAP_DRESS_OUTFIT = defineOutfit(null, 'work', ALL_YEAR, 'navy-dress', 'brown-loafers', 'canvas-tote');

const ROTATING_OUTFITS = [
  FRIDAY_OUTFIT,
  GALLERY_OUTFIT,
  defineOutfit('Rainy commute', 'work', COOL, 'yellow-raincoat', 'breton-top', 'blue-jeans', 'black-boots'),
  defineOutfit('Slow Sunday', 'casual', COLD, 'cream-sweater', 'blue-jeans', 'white-sneakers', 'canvas-tote'),
  MEETING_OUTFIT,
  defineOutfit(
    'First frost',
    'work',
    COLD,
    'wool-coat',
    'burgundy-turtleneck',
    'black-jeans',
    'black-boots',
    'plaid-scarf',
  ),
  defineOutfit(null, 'work', COOL, 'orange-cardigan', 'blue-jeans', 'white-sneakers'),
  defineOutfit(null, 'work', COLD, 'cream-sweater', 'green-skirt', 'black-boots'),
  defineOutfit(null, 'work', ALL_YEAR, 'blue-shirt', 'blue-jeans', 'brown-loafers'),
  defineOutfit(null, 'work', WARM, 'white-t-shirt', 'beige-pants', 'white-sneakers'),
  defineOutfit(null, 'work', WARM, 'breton-top', 'green-skirt', 'white-sneakers'),
  defineOutfit(null, 'date', ALL_YEAR, 'leather-jacket', 'black-t-shirt', 'black-jeans', 'black-boots'),
  defineOutfit(null, 'casual', COLD, 'flannel-shirt', 'blue-jeans', 'black-boots'),
  defineOutfit(
    null,
    'casual',
    ['winter'],
    'olive-puffer',
    'gray-hoodie',
    'black-jeans',
    'white-sneakers',
    'yellow-beanie',
  ),
  defineOutfit(null, 'casual', WARM, 'denim-jacket', 'white-t-shirt', 'black-jeans', 'white-sneakers'),
  defineOutfit(null, 'casual', ['summer'], 'white-t-shirt', 'denim-shorts', 'brown-sandals', 'sunglasses'),
];

/** The rotation never uses these outfits, so every season has rarely worn and forgotten garments. */
const ONE_OFF_ENTRIES_BY_DAYS_AGO = new Map([
  [37, { outfit: RUNNING_OUTFIT, note: '10K along the river' }],
  [44, { outfit: WRAP_DRESS_OUTFIT, note: 'Conference talk' }],
  [51, { outfit: RUNNING_OUTFIT, note: '' }],
  [65, { outfit: RUNNING_OUTFIT, note: '' }],
  [73, { outfit: WRAP_DRESS_OUTFIT, note: '' }],
  [96, { outfit: EVENING_OUTFIT, note: 'Opening night at the theater' }],
  [142, { outfit: PICNIC_OUTFIT, note: 'Picnic by the river' }],
  [158, { outfit: EVENING_OUTFIT, note: 'Cousin’s wedding' }],
  [170, { outfit: PICNIC_OUTFIT, note: 'Garden party' }],
  [177, { outfit: POLO_OUTFIT, note: 'Day trip to the coast' }],
]);

const NOTES_BY_OCCASION: Partial<Record<Occasion, string[]>> = {
  work: ['Dinner with team', 'Quarterly review', 'Workshop day', 'Lunch at the café', 'Big presentation'],
  casual: ['Farmers’ market', 'Brunch with friends', 'Long walk by the canal'],
  outing: ['Museum, then dinner', 'Birthday lunch'],
  date: ['Jazz night', 'Dinner and a movie'],
};

export const SAVED_OUTFITS = [
  ...ROTATING_OUTFITS,
  RUNNING_OUTFIT,
  EVENING_OUTFIT,
  PICNIC_OUTFIT,
  UNWORN_OUTFIT,
].filter((outfit) => outfit.name !== null);

/** The season in the northern hemisphere. */
function getSeason(date: Date): Season | undefined {
  return SEASONS[Math.floor(((getMonth(date) + 10) % 12) / 3)];
}

function chooseRotatingEntry(today: Date, daysAgo: number): DemoEntry | null {
  const date = subDays(today, daysAgo);
  const candidates = ROTATING_OUTFITS.filter(
    ({ occasion, seasons }) =>
      seasons.some((season) => season === getSeason(date)) && isWeekend(date) !== (occasion === 'work'),
  );
  const workdayCount = differenceInBusinessDays(today, date);
  const sequenceNumber = isWeekend(date) ? daysAgo - workdayCount : workdayCount;
  // Multiples of the golden ratio spread evenly, so the choice varies and consecutive days differ.
  const outfit = candidates[Math.floor(((sequenceNumber * 0.618) % 1) * candidates.length)];
  const isSkipped = daysAgo % 11 === 5 || daysAgo % 17 === 13;
  if (!outfit || isSkipped) return null;

  const notes = NOTES_BY_OCCASION[outfit.occasion] ?? [];
  const note = daysAgo % 4 === 2 ? notes[Math.floor(daysAgo / 4) % notes.length] : undefined;
  return { date, outfit, note: note ?? '' };
}

/** Returns six months of entries that end yesterday. The same `today` gives the same entries. */
export function createWearHistory(today: Date): DemoEntry[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_value, index) => index + 1).flatMap((daysAgo) => {
    const date = subDays(today, daysAgo);
    const oneOffEntry = ONE_OFF_ENTRIES_BY_DAYS_AGO.get(daysAgo);
    return (oneOffEntry ? { date, ...oneOffEntry } : chooseRotatingEntry(today, daysAgo)) ?? [];
  });
}

export function createPlans(today: Date): DemoEntry[] {
  return [
    { date: today, outfit: FRIDAY_OUTFIT, note: 'Dinner with team' },
    { date: addDays(today, 2), outfit: MEETING_OUTFIT, note: 'Pitch at 10:00' },
    { date: addDays(today, 6), outfit: GALLERY_OUTFIT, note: 'Print exhibition' },
  ];
}
