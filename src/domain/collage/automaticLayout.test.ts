import fc from 'fast-check';
import { createItem } from '../../../test/recordFactories';
import type { Category, GarmentType, Item } from '../../types/records';
import { CATEGORIES, GARMENT_TYPES_BY_CATEGORY } from '../../types/vocabulary';
import { getItemAspectRatio } from '../itemImage';
import { LIMITS } from '../limits';
import { createAutomaticPlacements } from './automaticLayout';
import { containsPoint, getPlacementBounds, type Box } from './canvas';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 150 };
const SAMPLE_OFFSETS = [-0.4, -0.2, 0, 0.2, 0.4];

function createItemArbitrary(category: Category, maxAspectRatio = 1.6): fc.Arbitrary<Item> {
  return fc
    .record({
      id: fc.noBias(fc.noShrink(fc.uuid())),
      garmentType: fc.constantFrom<GarmentType | null>(null, ...GARMENT_TYPES_BY_CATEGORY[category]),
      cutoutAspectRatio: fc.integer({ min: -10, max: 10 }).map((step) => maxAspectRatio ** (step / 10)),
    })
    .map((fields) => createItem({ ...fields, category }));
}

function createItemsArbitrary(maxLength: number, maxAspectRatio: number): fc.Arbitrary<Item[]> {
  const itemArbitrary = fc.oneof(
    ...CATEGORIES.map((category) => createItemArbitrary(category, maxAspectRatio)),
  );
  return fc.array(itemArbitrary, { minLength: 1, maxLength, size: 'max' });
}

const anyItems = createItemsArbitrary(LIMITS.wearItemCount, 8);
const outfitItems = createItemsArbitrary(LIMITS.maxOutfitItemCount, 2.5);
const smallItems = fc.array(fc.oneof(createItemArbitrary('bag'), createItemArbitrary('accessory')), {
  maxLength: 3,
});
const [top, bottom, dress, outerwear, shoes] = [
  createItemArbitrary('top'),
  createItemArbitrary('bottom'),
  createItemArbitrary('dress'),
  createItemArbitrary('outerwear'),
  createItemArbitrary('shoes'),
];

function getBounds(items: Item[], item: Item): Box {
  const placement = createAutomaticPlacements(items).find(({ itemId }) => itemId === item.id)!;
  return getPlacementBounds(placement, getItemAspectRatio(item));
}

/** For each item, the fraction of sample points on it that no item in front covers. */
function getVisibleFractions(items: Item[]): number[] {
  const layers = createAutomaticPlacements(items).map((placement) => ({
    placement,
    aspectRatio: getItemAspectRatio(items.find(({ id }) => id === placement.itemId)!),
  }));
  return layers.map(({ placement, aspectRatio }, index) => {
    const { x, y, width, height } = getPlacementBounds(placement, aspectRatio);
    const points = SAMPLE_OFFSETS.flatMap((offsetX) =>
      SAMPLE_OFFSETS.map((offsetY) => ({ x: x + offsetX * width, y: y + offsetY * height })),
    );
    const visiblePoints = points.filter((point) =>
      layers.slice(index + 1).every((front) => !containsPoint(front.placement, front.aspectRatio, point, 0)),
    );
    return visiblePoints.length / points.length;
  });
}

describe('createAutomaticPlacements', () => {
  it('places every item exactly once', () => {
    const property = fc.property(anyItems, (items) => {
      const placedIds = createAutomaticPlacements(items).map(({ itemId }) => itemId);
      expect(placedIds.sort()).toEqual(items.map(({ id }) => id).sort());
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('clips no item', () => {
    const property = fc.property(anyItems, (items) => {
      for (const placement of createAutomaticPlacements(items)) {
        const item = items.find(({ id }) => id === placement.itemId)!;
        const { x, y, width, height } = getPlacementBounds(placement, getItemAspectRatio(item));
        expect(Math.min(x - width / 2, y - height / 2)).toBeGreaterThan(0);
        expect(Math.max(x + width / 2, y + height / 2)).toBeLessThan(1);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves more than half of every item visible', () => {
    const property = fc.property(outfitItems, (items) => {
      expect(Math.min(...getVisibleFractions(items))).toBeGreaterThan(0.5);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same layout for any order of the items', () => {
    const property = fc.property(outfitItems, (items) => {
      expect(createAutomaticPlacements([...items].reverse())).toEqual(createAutomaticPlacements(items));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('puts the top directly above the bottom', () => {
    const property = fc.property(fc.tuple(top, bottom, outerwear, shoes), smallItems, (mainItems, others) => {
      const items = [...mainItems, ...others];
      const [topBounds, bottomBounds] = [getBounds(items, mainItems[0]), getBounds(items, mainItems[1])];
      expect(topBounds.x).toBeCloseTo(bottomBounds.x);
      expect(topBounds.y).toBeLessThan(bottomBounds.y);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('puts outerwear beside and behind the top', () => {
    const property = fc.property(fc.tuple(outerwear, top, bottom), smallItems, (mainItems, others) => {
      const items = [...mainItems, ...others];
      expect(getBounds(items, mainItems[0]).x).toBeLessThan(getBounds(items, mainItems[1]).x - 0.1);
      expect(createAutomaticPlacements(items)[0]?.itemId).toBe(mainItems[0].id);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('puts shoes in the lower half', () => {
    const garments = fc.oneof(fc.tuple(top, bottom), fc.tuple(outerwear, top, bottom), fc.tuple(dress));
    const property = fc.property(shoes, garments, smallItems, (shoesItem, garmentItems, others) => {
      expect(getBounds([shoesItem, ...garmentItems, ...others], shoesItem).y).toBeGreaterThan(0.5);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('draws a dress at full height', () => {
    const dressItem = createItem({ category: 'dress', garmentType: 'dress', cutoutAspectRatio: 0.5 });
    const shoesItem = createItem({ category: 'shoes', garmentType: 'heels' });

    expect(getBounds([dressItem, shoesItem], dressItem).height).toBeGreaterThan(0.8);
  });

  it('draws shoes smaller than the top', () => {
    const property = fc.property(fc.tuple(top, shoes, bottom), (items) => {
      const [topBounds, shoesBounds] = [getBounds(items, items[0]), getBounds(items, items[1])];
      expect(shoesBounds.width * shoesBounds.height).toBeLessThan(topBounds.width * topBounds.height);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
