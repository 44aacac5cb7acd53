import { COLORS, GARMENT_TYPES_BY_CATEGORY, type Color, type GarmentType } from '../../items/vocabulary.ts';

export type GarmentTerm = {
  types: readonly GarmentType[];
  /** What people also call by this word, used when no item is of `types`. */
  relatedTypes: readonly GarmentType[];
};

const { top, bottom, outerwear, shoes, bag, accessory } = GARMENT_TYPES_BY_CATEGORY;

const GARMENT_ROWS: [string, readonly GarmentType[], (readonly GarmentType[])?][] = [
  ['top', top],
  ['t shirt, tshirt, tee, tee shirt', ['t-shirt'], ['long-sleeve', 'top']],
  ['long sleeve, longsleeve, henley', ['long-sleeve']],
  ['shirt, button down, button up, dress shirt', ['shirt'], top],
  ['blouse', ['blouse'], ['shirt', 'top']],
  ['polo, polo shirt', ['polo']],
  ['tank, tank top, cami, camisole, vest', ['tank-top']],
  ['sweater, jumper, pullover, knit, knitwear, turtleneck', ['sweater'], ['cardigan', 'hoodie']],
  ['cardigan, cardi', ['cardigan']],
  ['hoodie, hoody, sweatshirt, fleece', ['hoodie'], ['sweater']],
  ['bottom', bottom],
  ['jeans, jean', ['jeans']],
  ['pants, trousers, slacks, chinos, khakis, dress pants', ['pants'], ['jeans', 'leggings', 'sweatpants']],
  ['shorts', ['shorts']],
  ['skirt, miniskirt', ['skirt']],
  ['leggings, tights, yoga pants', ['leggings']],
  ['sweatpants, joggers, sweats', ['sweatpants']],
  ['dress, dresses, gown, frock, sundress', ['dress'], ['jumpsuit']],
  ['jumpsuit, romper, overalls, dungarees', ['jumpsuit']],
  ['outerwear, layer', outerwear],
  ['jacket, bomber', ['jacket'], outerwear],
  ['blazer, suit, suit jacket, sport coat', ['blazer']],
  ['coat, overcoat, trench, trench coat, parka', ['coat'], outerwear],
  ['raincoat, rain coat, rain jacket, anorak, windbreaker', ['raincoat']],
  ['puffer, puffer jacket, down jacket', ['puffer']],
  ['shoe, footwear', shoes],
  ['sneaker, trainer, kicks, runners, running shoe, tennis shoe', ['sneakers']],
  ['boot, booties, wellies', ['boots']],
  ['sandal, flip flop, slides', ['sandals']],
  ['heel, high heel, pumps, stiletto', ['heels']],
  ['flats', ['flats']],
  ['loafer', ['loafers']],
  ['dress shoe, oxfords, brogue', ['shoes'], ['loafers']],
  ['bag, purse, handbag, clutch', bag],
  ['tote, tote bag', ['tote']],
  ['backpack, rucksack', ['backpack']],
  ['accessory, accessories', accessory],
  ['hat, cap, beanie', ['hat']],
  ['scarf, scarves', ['scarf']],
  ['belt', ['belt']],
  ['sunglasses, shades', ['sunglasses']],
  ['jewelry, jewellery, necklace, earring, bracelet', ['jewelry']],
  ['glove, mitten', ['gloves']],
  ['tie, necktie', ['tie']],
  ['bodysuit', ['bodysuit']],
  ['swimwear, swimsuit, bikini, bathing suit', ['swimwear']],
];

/** Garment words of one or two words, singular and plural. */
export const GARMENT_TERMS = new Map<string, GarmentTerm>(
  GARMENT_ROWS.flatMap(([list, types, relatedTypes = []]) =>
    list
      .split(', ')
      .flatMap((phrase) => (phrase.endsWith('s') ? [phrase] : [phrase, `${phrase}s`]))
      .map((phrase) => [phrase, { types, relatedTypes }] as const),
  ),
);

const COLOR_SYNONYMS: Partial<Record<Color, string[]>> = {
  gray: ['charcoal', 'silver'],
  cream: ['ivory', 'ecru'],
  beige: ['tan', 'camel', 'khaki', 'nude'],
  brown: ['chocolate'],
  burgundy: ['maroon'],
  pink: ['blush', 'fuchsia'],
  orange: ['rust', 'coral'],
  yellow: ['mustard', 'gold'],
  green: ['mint', 'emerald', 'teal'],
  blue: ['turquoise'],
  purple: ['violet', 'lilac', 'lavender'],
};

export const COLORS_BY_WORD = new Map(
  COLORS.flatMap((color) => [color, ...(COLOR_SYNONYMS[color] ?? [])].map((word) => [word, color] as const)),
);

/** Colors that people call by each other's name. */
export const SIMILAR_COLORS: Color[][] = [
  ['blue', 'navy'],
  ['white', 'cream'],
  ['cream', 'beige'],
  ['beige', 'brown'],
  ['red', 'burgundy'],
  ['green', 'olive'],
];

/** Words that describe a garment even when no item's name has them. */
export const MATERIAL_WORDS = new Set(
  `leather suede denim wool cashmere silk satin linen cotton velvet corduroy
   striped floral plaid checked sequin`.split(/\s+/),
);

/** Words between a color and a garment that do not identify an item. */
export const FILLER_ADJECTIVES = new Set(
  'new old favorite nice cute little big long dark light bright'.split(' '),
);

/** Frequent words that never describe a garment, also when an item's name has them. */
export const FUNCTION_WORDS = new Set(
  `what should wear today tomorrow with the a an my me i it is are and or but not no for to of in on at
   this that these those some any can could would will do did have when how which something go goes
   about last worn wore wearing you your different other another more less please outfit`.split(/\s+/),
);
