import type { CollageLayout, CollagePlacement, Item } from '../../types/records';
import { createAutomaticPlacements } from './automaticLayout';
import { clampValue, sumValues } from '../numbers';
import { clampPlacement, getOverlapArea, getPlacementBounds, type Box } from './canvas';
import { getItemAspectRatio } from '../itemImage';

export const COLLAGE_BACKGROUNDS = [
  { name: 'Stone', color: '#F1EEE6' },
  { name: 'White', color: '#FFFFFF' },
  { name: 'Butter', color: '#FBE9B7' },
  { name: 'Blush', color: '#EBD9D3' },
  { name: 'Sage', color: '#DAE3D6' },
  { name: 'Sky', color: '#D9E2EC' },
] as const;

/** The centers to try for an added item, along each axis. */
const CANDIDATE_POSITIONS = [0, 0.2, 0.35, 0.5, 0.65, 0.8, 1];
const ADDED_ITEM_MARGIN = 0.02;

export function createAutomaticLayout(
  items: Item[],
  backgroundColor: string = COLLAGE_BACKGROUNDS[0].color,
): CollageLayout {
  return { backgroundColor, placements: createAutomaticPlacements(items) };
}

export function areLayoutsEqual(first: CollageLayout, second: CollageLayout): boolean {
  const keys = ['itemId', 'x', 'y', 'width', 'rotation'] as const;
  return (
    first.backgroundColor === second.backgroundColor &&
    first.placements.length === second.placements.length &&
    first.placements.every((placement, index) =>
      keys.every((key) => placement[key] === second.placements[index]?.[key]),
    )
  );
}

/** Moves `placement` to where it covers the least of `occupiedBoxes`, preferring its own position. */
function moveToFreeSpace(
  placement: CollagePlacement,
  aspectRatio: number,
  occupiedBoxes: Box[],
): CollagePlacement {
  const bounds = getPlacementBounds(placement, aspectRatio);
  const keepInside = (center: number, size: number): number =>
    clampValue(center, size / 2 + ADDED_ITEM_MARGIN, 1 - size / 2 - ADDED_ITEM_MARGIN);
  const candidates = CANDIDATE_POSITIONS.flatMap((x) =>
    CANDIDATE_POSITIONS.map((y) => ({ x: keepInside(x, bounds.width), y: keepInside(y, bounds.height) })),
  );
  const { x, y } = [placement, ...candidates]
    .map(({ x, y }) => ({
      x,
      y,
      area: sumValues(occupiedBoxes.map((box) => getOverlapArea({ ...bounds, x, y }, box))),
    }))
    .reduce((best, candidate) => (candidate.area < best.area ? candidate : best));
  return { ...placement, x, y };
}

/**
 * Returns a layout with exactly one placement per item. Stored placements stay where the user left them, and an
 * item without one goes in front, in the freest space.
 */
export function resolveCollageLayout(items: Item[], storedLayout: CollageLayout | null): CollageLayout {
  if (storedLayout === null) return createAutomaticLayout(items);

  const unplacedAspectRatios = new Map(items.map((item) => [item.id, getItemAspectRatio(item)]));
  const placements: CollagePlacement[] = [];
  const occupiedBoxes: Box[] = [];
  const addPlacement = (placement: CollagePlacement, aspectRatio: number): void => {
    placements.push(placement);
    occupiedBoxes.push(getPlacementBounds(placement, aspectRatio));
    unplacedAspectRatios.delete(placement.itemId);
  };

  for (const placement of storedLayout.placements) {
    const aspectRatio = unplacedAspectRatios.get(placement.itemId);
    if (aspectRatio !== undefined) addPlacement(clampPlacement(placement, aspectRatio), aspectRatio);
  }
  for (const placement of unplacedAspectRatios.size > 0 ? createAutomaticPlacements(items) : []) {
    const aspectRatio = unplacedAspectRatios.get(placement.itemId);
    if (aspectRatio !== undefined) {
      addPlacement(moveToFreeSpace(placement, aspectRatio, occupiedBoxes), aspectRatio);
    }
  }
  return { backgroundColor: storedLayout.backgroundColor, placements };
}

/** Returns the layout to store when an outfit's items change. One that the user never moved stays automatic. */
export function updateLayoutItems(
  storedLayout: CollageLayout | null,
  previousItems: Item[],
  items: Item[],
): CollageLayout | null {
  if (storedLayout === null) return null;
  const { backgroundColor } = storedLayout;
  return areLayoutsEqual(storedLayout, createAutomaticLayout(previousItems, backgroundColor))
    ? createAutomaticLayout(items, backgroundColor)
    : resolveCollageLayout(items, storedLayout);
}

export function replacePlacement(layout: CollageLayout, placement: CollagePlacement): CollageLayout {
  return {
    ...layout,
    placements: layout.placements.map((other) => (other.itemId === placement.itemId ? placement : other)),
  };
}

/** Moves an item in front of all others or behind them. */
export function moveToLayer(layout: CollageLayout, itemId: string, layer: 'front' | 'back'): CollageLayout {
  const moved = layout.placements.filter((placement) => placement.itemId === itemId);
  const others = layout.placements.filter((placement) => placement.itemId !== itemId);
  return { ...layout, placements: layer === 'front' ? [...others, ...moved] : [...moved, ...others] };
}

/** Pairs each placement with its item, back to front. */
export function listPlacedItems(
  items: Item[],
  layout: CollageLayout,
): { item: Item; placement: CollagePlacement }[] {
  return layout.placements.flatMap((placement) => {
    const item = items.find(({ id }) => id === placement.itemId);
    return item ? [{ item, placement }] : [];
  });
}
