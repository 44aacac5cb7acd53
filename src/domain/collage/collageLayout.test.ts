import { createItem } from '../../../test/recordFactories';
import type { CollageLayout } from '../../types/records';
import {
  changePlacement,
  containsPoint,
  findItemIdAtPoint,
  getOverlapArea,
  getPlacementBounds,
} from './canvas';
import { createAutomaticLayout, resolveCollageLayout, updateLayoutItems } from './collageLayout';

const shirt = createItem();
const jeans = createItem({ category: 'bottom', garmentType: 'jeans' });
const boots = createItem({ category: 'shoes', garmentType: 'boots' });
const shirtPlacement = { itemId: shirt.id, x: 0.7, y: 0.2, width: 0.4, rotation: 12 };
const jeansPlacement = { itemId: jeans.id, x: 0.25, y: 0.75, width: 0.45, rotation: 0 };
const storedLayout: CollageLayout = {
  backgroundColor: '#FFFFFF',
  placements: [shirtPlacement, jeansPlacement],
};

describe('resolveCollageLayout', () => {
  it('keeps the stored placements when an item is added', () => {
    const { placements } = resolveCollageLayout([boots, shirt, jeans], storedLayout);

    expect(placements).toEqual([
      shirtPlacement,
      jeansPlacement,
      expect.objectContaining({ itemId: boots.id }),
    ]);
  });

  it('puts an added item into free space', () => {
    const { placements } = resolveCollageLayout([shirt, jeans, boots], storedLayout);

    const [shirtBounds, jeansBounds, bootsBounds] = placements.map((placement) =>
      getPlacementBounds(placement, 1),
    );
    expect(getOverlapArea(bootsBounds!, shirtBounds!) + getOverlapArea(bootsBounds!, jeansBounds!)).toBe(0);
  });

  it('drops the placement of a removed item', () => {
    expect(resolveCollageLayout([jeans], storedLayout).placements).toEqual([jeansPlacement]);
  });

  it('draws an item once if the layout places it twice', () => {
    const layout = { ...storedLayout, placements: [shirtPlacement, shirtPlacement] };

    expect(resolveCollageLayout([shirt], layout).placements).toEqual([shirtPlacement]);
  });
});

describe('updateLayoutItems', () => {
  it('lays out anew a layout that the user never moved', () => {
    const automaticLayout = createAutomaticLayout([shirt, jeans], '#FFFFFF');

    expect(updateLayoutItems(automaticLayout, [shirt, jeans], [shirt, jeans, boots])).toEqual(
      createAutomaticLayout([shirt, jeans, boots], '#FFFFFF'),
    );
  });

  it('keeps a layout that the user moved', () => {
    const layout = updateLayoutItems(storedLayout, [shirt, jeans], [shirt, jeans, boots]);

    expect(layout?.placements.slice(0, 2)).toEqual(storedLayout.placements);
  });
});

describe('changePlacement', () => {
  it('stops the center of an item inside the canvas', () => {
    expect(changePlacement(shirtPlacement, 1, { x: 5, y: -5 })).toMatchObject({ x: 0.96, y: 0.04 });
  });

  it.each([
    [100, 1.6],
    [0, 0.05],
  ])('limits scale %d to width %d', (scale, expectedWidth) => {
    expect(changePlacement(shirtPlacement, 1, { scale }).width).toBe(expectedWidth);
  });

  it('keeps the rotation within one turn', () => {
    expect(changePlacement(shirtPlacement, 1, { rotation: 720 }).rotation).toBe(12);
  });
});

describe('containsPoint', () => {
  const beltPlacement = { itemId: shirt.id, x: 0.5, y: 0.5, width: 0.6, rotation: 90 };

  it('follows the rotation of the item', () => {
    expect(containsPoint(beltPlacement, 10, { x: 0.5, y: 0.7 }, 0)).toBe(true);
    expect(containsPoint(beltPlacement, 10, { x: 0.7, y: 0.5 }, 0)).toBe(false);
  });

  it('widens a slender item to minSide', () => {
    expect(containsPoint(beltPlacement, 10, { x: 0.55, y: 0.5 }, 0.12)).toBe(true);
  });
});

describe('findItemIdAtPoint', () => {
  const frontPlacement = { ...shirtPlacement, itemId: jeans.id, width: 0.5 };

  it('returns the front one of two similar items', () => {
    expect(findItemIdAtPoint([shirtPlacement, frontPlacement], {}, shirtPlacement, 0)).toBe(jeans.id);
  });

  it('reaches a small item behind a large one', () => {
    const smallPlacement = { ...shirtPlacement, width: 0.1 };

    expect(findItemIdAtPoint([smallPlacement, frontPlacement], {}, shirtPlacement, 0)).toBe(shirt.id);
  });
});
