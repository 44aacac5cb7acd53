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
  const left = Math.min(...boxes.map((box) => box.x - box.width / 2));
  const right = Math.max(...boxes.map((box) => box.x + box.width / 2));
  const top = Math.min(...boxes.map((box) => box.y - box.height / 2));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height / 2));
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

/** Returns the width of the smallest 3:4 frame around `nodes`. */
function getFrameWidth(nodes: PositionedNode[]): number {
  const { width, height } = getBounds(nodes);
  return Math.max(width, height * CANVAS_ASPECT_RATIO);
}

/** A lower cost draws the items larger and leaves less of the frame's width or height unused. */
function getCost(nodes: PositionedNode[]): number {
  const { width, height } = getBounds(nodes);
  const unusedSize = Math.abs(width - height * CANVAS_ASPECT_RATIO);
  return getFrameWidth(nodes) + UNUSED_SIZE_WEIGHT * unusedSize;
}

function findBestArrangement(items: Item[]): PositionedNode[] {
  return listColumnArrangements(items.map(createLayoutNode))
    .flatMap((columns) => {
      const minHeight = Math.max(...columns.map(getColumnHeight));
      return HEIGHT_FACTORS.map((factor) => positionColumns(columns, minHeight * factor));
    })
    .map((nodes) => ({ nodes, cost: getCost(nodes) }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).nodes;
}

function round(fraction: number): number {
  return Number(fraction.toPrecision(4));
}

/** Arranges `items` as a flat lay. The result is back to front, and independent of the order of `items`. */
export function createAutomaticPlacements(items: Item[]): CollagePlacement[] {
  if (items.length === 0) return [];
  const nodes = findBestArrangement([...items].sort((first, second) => (first.id < second.id ? -1 : 1)));
  const bounds = getBounds(nodes);
  const scale = CONTENT_FRACTION / getFrameWidth(nodes);
  const spread = Math.min(MAX_SPREAD, getFrameWidth(nodes) / bounds.width);
  const getLayer = (node: PositionedNode): number => BACK_TO_FRONT.indexOf(node.item.category);

  return nodes
    .sort((first, second) => getLayer(first) - getLayer(second))
    .map((node) => ({
      itemId: node.item.id,
      x: round(0.5 + (node.x - bounds.x) * spread * scale),
      y: round(0.5 + (node.y - bounds.y) * scale * CANVAS_ASPECT_RATIO),
      width: round(node.imageWidth * scale),
      rotation: node.rotation,
    }));
}
