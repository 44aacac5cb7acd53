import type { Mask } from './pixels.ts';

/** The pixels of one row from index `start` up to, but not including, `end`. */
export type PixelRun = { start: number; end: number };

export type Region = { runs: PixelRun[]; area: number };

export type ConnectedComponents = {
  /** Each pixel's index into `areas`, or -1 for a pixel below the threshold. */
  componentIndices: Int32Array;
  /** The pixel count of each component. */
  areas: number[];
};

function findRuns({ data, width }: Mask, minValue: number, maxValue: number): PixelRun[] {
  const runs: PixelRun[] = [];
  for (let rowEnd = width; rowEnd <= data.length; rowEnd += width) {
    for (let index = rowEnd - width; index < rowEnd; index++) {
      const start = index;
      while (index < rowEnd && data[index]! >= minValue && data[index]! <= maxValue) index++;
      if (index > start) runs.push({ start, end: index });
    }
  }
  return runs;
}

/**
 * Groups the pixels with a value from `minValue` to `maxValue` into 4-connected regions.
 * It joins runs with union-find, which is many times faster on a matte than a flood fill.
 */
export function findRegions(mask: Mask, minValue: number, maxValue = 255): Region[] {
  const runs = findRuns(mask, minValue, maxValue);
  const parents = runs.map((_, index) => index);

  function findRoot(runIndex: number): number {
    let index = runIndex;
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  }

  let firstAbove = 0;
  runs.forEach(({ start, end }, index) => {
    while (runs[firstAbove]!.end <= start - mask.width) firstAbove++;
    for (let above = firstAbove; runs[above]!.start < end - mask.width; above++) {
      parents[findRoot(index)] = findRoot(above);
    }
  });

  const regionsByRoot = new Map<number, Region>();
  runs.forEach((run, index) => {
    const root = findRoot(index);
    const region = regionsByRoot.get(root) ?? { runs: [], area: 0 };
    region.runs.push(run);
    region.area += run.end - run.start;
    regionsByRoot.set(root, region);
  });
  return [...regionsByRoot.values()];
}

/** Labels each pixel whose value is at least `threshold` with its 4-connected component. */
export function findConnectedComponents(mask: Mask, threshold: number): ConnectedComponents {
  const regions = findRegions(mask, threshold);
  const componentIndices = new Int32Array(mask.data.length).fill(-1);
  regions.forEach(({ runs }, componentIndex) => {
    for (const { start, end } of runs) componentIndices.fill(componentIndex, start, end);
  });
  return { componentIndices, areas: regions.map(({ area }) => area) };
}

/** Clears the pixels below `threshold`, and the components below `minAreaRatio` of the largest. */
export function removeSmallComponents(mask: Mask, threshold: number, minAreaRatio: number): Mask {
  const regions = findRegions(mask, threshold);
  const minArea = regions.reduce((largest, { area }) => Math.max(largest, area), 0) * minAreaRatio;
  const data = new Uint8Array(mask.data.length);
  for (const { runs } of regions.filter(({ area }) => area >= minArea)) {
    for (const { start, end } of runs) data.set(mask.data.subarray(start, end), start);
  }
  return { ...mask, data };
}
