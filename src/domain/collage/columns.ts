import type { Category } from '../../types/records';
import { sumValues } from '../numbers';
import { getBodyLevel, isGarment, type LayoutNode } from './layoutNodes';

/** One garment, or small items side by side. */
export type Row = [LayoutNode, ...LayoutNode[]];
export type Column = Row[];

export const SMALL_ITEM_GAP = 5;
const ROW_GAP = 4;
/** How far a top's hem covers the waistband below it, as a fraction of the shorter of the two. */
const WAIST_OVERLAP = 0.08;
/** A dress counts as taller than it is, so that it keeps its column to itself. */
const DRESS_HEIGHT_WEIGHT = 1.5;
const MAX_COLUMN_COUNT = 5;
const GARMENT_ORDER: Category[] = ['outerwear', 'dress', 'top', 'bottom', 'other'];

export function getRowWidth(row: Row): number {
  return sumValues(row.map((node) => node.width)) + SMALL_ITEM_GAP * (row.length - 1);
}

export function getRowHeight(row: Row): number {
  return Math.max(...row.map((node) => node.height));
}

function isWaistJoint(upperRow: Row, lowerRow: Row): boolean {
  return ['top', 'outerwear'].includes(upperRow[0].item.category) && lowerRow[0].item.category === 'bottom';
}

/** A joined pair, a top on its bottom or a hat above a garment, takes no share of the spare height. */
export function isJoined(upperRow: Row, lowerRow: Row): boolean {
  return isWaistJoint(upperRow, lowerRow) || (!isGarment(upperRow[0]) && isGarment(lowerRow[0]));
}

/** Returns the least distance between two consecutive rows; it is negative where they overlap. */
export function getRowGap(upperRow: Row, lowerRow: Row): number {
  return isWaistJoint(upperRow, lowerRow)
    ? -WAIST_OVERLAP * Math.min(getRowHeight(upperRow), getRowHeight(lowerRow))
    : ROW_GAP;
}

export function getColumnHeight(column: Column): number {
  return sumValues(
    column.map((row, index) => {
      const previousRow = column[index - 1];
      return getRowHeight(row) + (previousRow ? getRowGap(previousRow, row) : 0);
    }),
  );
}

export function getColumnWidth(column: Column): number {
  return Math.max(0, ...column.map(getRowWidth));
}

/** Orders `nodes` from head to feet and puts small items side by side where a garment leaves the width. */
function createColumn(nodes: LayoutNode[]): Column {
  const maxRowWidth = Math.max(...nodes.map((node) => node.width));
  // No small item may come between a top and its bottom.
  const getLevel = (node: LayoutNode): number =>
    hasCategory(nodes, 'bottom') && !isGarment(node) ? Math.round(getBodyLevel(node)) : getBodyLevel(node);
  const column: Column = [];
  for (const node of [...nodes].sort((first, second) => getLevel(first) - getLevel(second))) {
    const row = column.at(-1);
    const fitsRow = row && !isGarment(row[0]) && getRowWidth([...row, node]) <= maxRowWidth;
    if (fitsRow && !isGarment(node)) row.push(node);
    else column.push([node]);
  }
  return column;
}

function findShortestGroup(groups: LayoutNode[][]): LayoutNode[] {
  const getHeight = (group: LayoutNode[]): number =>
    sumValues(group.map((node) => node.height * (node.item.category === 'dress' ? DRESS_HEIGHT_WEIGHT : 1)));
  return groups.reduce((shortest, group) => (getHeight(group) < getHeight(shortest) ? group : shortest));
}

function hasCategory(nodes: LayoutNode[], category: Category): boolean {
  return nodes.some((node) => node.item.category === category);
}

/** A bottom goes under a top that has none yet. Any other garment goes to the shortest column. */
function groupGarments(garments: LayoutNode[], columnCount: number): LayoutNode[][] {
  const groups = Array.from({ length: columnCount }, (): LayoutNode[] => []);
  for (const garment of garments) {
    const unpairedGroups =
      garment.item.category === 'bottom'
        ? groups.filter((group) => hasCategory(group, 'top') && !hasCategory(group, 'bottom'))
        : [];
    findShortestGroup(unpairedGroups.length > 0 ? unpairedGroups : groups).push(garment);
  }
  return groups;
}

/** Adds `sideColumnCount` columns without garments, then fills the shortest columns with the small items. */
function createColumns(
  garmentGroups: LayoutNode[][],
  smallItems: LayoutNode[],
  sideColumnCount: number,
): Column[] {
  const groups = garmentGroups.map((group) => [...group]);
  for (let index = 0; index < sideColumnCount; index++) {
    // Outerwear holds the left edge, so the first side column then goes to the right.
    const isLeft = (index % 2 === 0) !== hasCategory(garmentGroups.flat(), 'outerwear');
    groups.splice(isLeft ? 0 : groups.length, 0, []);
  }
  for (const node of smallItems) findShortestGroup(groups).push(node);
  return groups.filter((group) => group.length > 0).map(createColumn);
}

/** Lists the ways to divide `nodes` into columns that read as an outfit. */
export function listColumnArrangements(nodes: LayoutNode[]): Column[][] {
  const garments = GARMENT_ORDER.flatMap((category) =>
    nodes.filter((node) => node.item.category === category),
  );
  const smallItems = nodes
    .filter((node) => !isGarment(node))
    .sort((first, second) => getBodyLevel(second) - getBodyLevel(first));
  // Outerwear, a top and up to two dresses each need a column, so that they lie beside each other.
  const dressCount = garments.filter((node) => node.item.category === 'dress').length;
  const minGarmentColumnCount = Math.max(
    Math.min(1, garments.length),
    Number(hasCategory(garments, 'outerwear')) +
      Number(hasCategory(garments, 'top')) +
      Math.min(2, dressCount),
  );

  const arrangements: Column[][] = [];
  for (let count = minGarmentColumnCount; count <= Math.min(garments.length, MAX_COLUMN_COUNT); count++) {
    const garmentGroups = groupGarments(garments, count);
    const maxSideColumnCount = Math.min(smallItems.length, MAX_COLUMN_COUNT - count);
    const minSideColumnCount = count <= 1 ? Math.min(1, smallItems.length) : 0;
    for (let sideCount = minSideColumnCount; sideCount <= maxSideColumnCount; sideCount++) {
      arrangements.push(createColumns(garmentGroups, smallItems, sideCount));
    }
  }
  return arrangements;
}
