import { sumValues } from '../numbers';
import type { Box } from './canvas';
import {
  getColumnHeight,
  getColumnWidth,
  getRowGap,
  getRowHeight,
  getRowWidth,
  isJoined,
  SMALL_ITEM_GAP,
  type Column,
} from './columns';
import { getBodyLevel, isGarment, type LayoutNode } from './layoutNodes';

/** The box is in the unit of the nominal sizes. */
export type PositionedNode = Box & { node: LayoutNode };

/** How far neighbors overlap side by side, as a fraction of the narrower one. */
const OUTERWEAR_OVERLAP = 0.3;
const HEM_OVERLAP = 0.35;
const GARMENT_OVERLAP = 0.14;
const SMALL_ITEM_CLEARANCE = 0.08;
/** Neighbors that share less than this fraction of the shorter one's height meet only at an empty corner. */
const CORNER_OVERLAP = 0.16;
/** The least distance between the axes of two columns, as a fraction of their mean width. */
const MIN_COLUMN_DISTANCE = 0.45;
/** The space above and below a column's rows, relative to a gap between them. */
const END_GAP_WEIGHT = 0.4;

/** Shares the spare height between the gaps of a column. */
function positionRows(column: Column, spareHeight: number, anchor: number): PositionedNode[] {
  const openGapCount = column.filter((row, index) => {
    const previousRow = column[index - 1];
    return previousRow && !isJoined(previousRow, row);
  }).length;
  const extraGap = spareHeight / (openGapCount + 2 * END_GAP_WEIGHT);
  let top = openGapCount === 0 ? spareHeight * anchor : extraGap * END_GAP_WEIGHT;

  return column.flatMap((row, index) => {
    const previousRow = column[index - 1];
    if (previousRow) top += getRowGap(previousRow, row) + (isJoined(previousRow, row) ? 0 : extraGap);
    const y = top + getRowHeight(row) / 2;
    top += getRowHeight(row);
    let left = -getRowWidth(row) / 2;
    return row.map((node) => {
      const x = left + node.width / 2;
      left += node.width + SMALL_ITEM_GAP;
      return { node, x, y, width: node.width, height: node.height };
    });
  });
}

/** Returns where a column without open gaps sits in its spare height, from 0 at the top to 1 at the bottom. */
function getAnchor(columns: Column[], index: number): number {
  const nodes = columns[index]?.flat() ?? [];
  // A single row of like items would leave most of a portrait canvas empty, so it becomes a zigzag.
  if (columns.every((column) => column.length === 1)) {
    const rowNodes = columns.flat(2);
    if (rowNodes.every(isGarment) || new Set(rowNodes.map(getBodyLevel)).size === 1) return index % 2;
  }
  if (nodes.every((node) => node.item.category === 'top')) return 0.5;
  return sumValues(nodes.map(getBodyLevel)) / nodes.length;
}

function getOverlapFraction(leftNode: LayoutNode, node: LayoutNode): number {
  if (!isGarment(leftNode) && !isGarment(node)) return -SMALL_ITEM_CLEARANCE;
  if (leftNode.item.category === 'outerwear' && isGarment(node)) return OUTERWEAR_OVERLAP;
  const categories = [leftNode.item.category, node.item.category];
  return categories.includes('dress') && categories.includes('shoes') ? HEM_OVERLAP : GARMENT_OVERLAP;
}

/** Returns the least `x` of a column's axis at which its node `right` clears `left`. */
function getMinAxis(left: PositionedNode, right: PositionedNode): number {
  const sharedHeight = (left.height + right.height) / 2 - Math.abs(left.y - right.y);
  if (sharedHeight < CORNER_OVERLAP * Math.min(left.height, right.height)) return -Infinity;
  const overlap = getOverlapFraction(left.node, right.node) * Math.min(left.width, right.width);
  return left.x + (left.width + right.width) / 2 - overlap - right.x;
}

/** Returns `columns` laid out at each of `heights`, every column as far left as its neighbors allow. */
export function positionColumns(columns: Column[], heights: number[]): PositionedNode[][] {
  const measuredColumns = columns.map((column, index) => ({
    column,
    columnHeight: getColumnHeight(column),
    anchor: getAnchor(columns, index),
    minDistance:
      (MIN_COLUMN_DISTANCE * (getColumnWidth(columns[index - 1] ?? []) + getColumnWidth(column))) / 2,
  }));

  return heights.map((height) => {
    const positionedNodes: PositionedNode[] = [];
    let axis = 0;
    for (const { column, columnHeight, anchor, minDistance } of measuredColumns) {
      const columnNodes = positionRows(column, height - columnHeight, anchor);
      axis += minDistance;
      for (const left of positionedNodes) {
        for (const right of columnNodes) axis = Math.max(axis, getMinAxis(left, right));
      }
      for (const columnNode of columnNodes) columnNode.x += axis;
      positionedNodes.push(...columnNodes);
    }
    return positionedNodes;
  });
}
