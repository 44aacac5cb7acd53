import { describe, expect, it } from 'vitest';
import { findConnectedComponents } from '../../src/analysis/connectedComponents.ts';

function getAreas(...rows: string[]): number[] {
  const data = Uint8Array.from(rows.join(''), (pixel) => (pixel === '#' ? 255 : 0));
  return findConnectedComponents({ data, width: rows[0]!.length, height: rows.length }, 128).areas;
}

describe('findConnectedComponents', () => {
  it('joins branches that meet in a later row', () => {
    expect(getAreas('#.#.#', '#.#.#', '#####')).toEqual([11]);
  });

  it('separates pixels that touch only diagonally', () => {
    expect(getAreas('#.', '.#')).toEqual([1, 1]);
  });

  it('does not join the end of a row to the start of the next', () => {
    expect(getAreas('..#', '#..')).toEqual([1, 1]);
  });
});
