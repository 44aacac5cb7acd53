import type { Category, CollagePlacement, Item } from '../../types/records';
import { CANVAS_ASPECT_RATIO, type Box } from './canvas';
import { getColumnHeight, listColumnArrangements } from './columns';
import { createLayoutNode } from './layoutNodes';
import { positionColumns, type PositionedNode } from './positionColumns';

/** The fraction of the canvas width and height that the items may cover; the rest is the margin. */
const CONTENT_FRACTION = 0.9;
/** The heights to try for an arrangement, relative to its tallest column. More height staggers the columns. */
const HEIGHT_FACTORS = [1, 1.1, 1.25, 1.5];
/** Spare width moves the columns apart by at most this factor. */
const MAX_SPREAD = 1.2;
const UNUSED_SIZE_WEIGHT = 0.15;
const BACK_TO_FRONT: Category[] = [
  'outerwear',
  'bottom',
  'dress',
  'top',
  'other',
  'bag',
  'shoes',
  'accessory',
];

function getBounds(boxes: Box[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y, width, height } of boxes) {
    left = Math.min(left, x - width / 2);
    right = Math.max(right, x + width / 2);
    top = Math.min(top, y - height / 2);
    bottom = Math.max(bottom, y + height / 2);
  }
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

/** Returns the width of the smallest 3:4 frame around `bounds`. */
function getFrameWidth({ width, height }: Box): number {
  return Math.max(width, height * CANVAS_ASPECT_RATIO);
}

/** A lower cost draws the items larger and leaves less of the frame's width or height unused. */
function getCost(bounds: Box): number {
  const unusedSize = Math.abs(bounds.width - bounds.height * CANVAS_ASPECT_RATIO);
  return getFrameWidth(bounds) + UNUSED_SIZE_WEIGHT * unusedSize;
}

function findBestArrangement(items: Item[]): PositionedNode[] {
  const arrangements = listColumnArrangements(items.map(createLayoutNode))
    .map((columns) => ({ columns, minHeight: Math.max(...columns.map(getColumnHeight)) }))
    .sort((first, second) => first.minHeight - second.minHeight);

  let bestNodes: PositionedNode[] = [];
  let bestCost = Infinity;
  for (const { columns, minHeight } of arrangements) {
    // A frame that is taller than the best one so far draws the items smaller, so it is not tried.
    const heights = HEIGHT_FACTORS.map((factor) => minHeight * factor).filter(
      (height) => height * CANVAS_ASPECT_RATIO < bestCost,
    );
    if (heights.length === 0) break;
    for (const nodes of positionColumns(columns, heights)) {
      const cost = getCost(getBounds(nodes));
      if (cost < bestCost) [bestNodes, bestCost] = [nodes, cost];
    }
  }
  return bestNodes;
}

function roundFraction(fraction: number): number {
  return Number(fraction.toPrecision(4));
}

/** Arranges `items` as a flat lay. The result is back to front, and independent of the order of `items`. */
export function createAutomaticPlacements(items: Item[]): CollagePlacement[] {
  if (items.length === 0) return [];
  const nodes = findBestArrangement([...items].sort((first, second) => (first.id < second.id ? -1 : 1)));
  const bounds = getBounds(nodes);
  const scale = CONTENT_FRACTION / getFrameWidth(bounds);
  const spread = Math.min(MAX_SPREAD, getFrameWidth(bounds) / bounds.width);
  const getLayer = ({ node }: PositionedNode): number => BACK_TO_FRONT.indexOf(node.item.category);

  return nodes
    .sort((first, second) => getLayer(first) - getLayer(second))
    .map(({ node, x, y }) => ({
      itemId: node.item.id,
      x: roundFraction(0.5 + (x - bounds.x) * spread * scale),
      y: roundFraction(0.5 + (y - bounds.y) * scale * CANVAS_ASPECT_RATIO),
      width: roundFraction(node.imageWidth * scale),
      rotation: node.rotation,
    }));
}
