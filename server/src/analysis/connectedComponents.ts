import type { Mask } from './pixels.ts';

export type ConnectedComponents = {
  /** Each pixel's index into `areas`, or -1 for a pixel below the threshold. */
  componentIndices: Int32Array;
  /** The pixel count of each component. */
  areas: number[];
};

/** Groups the pixels whose value is at least `threshold` into 4-connected components. */
export function findConnectedComponents(mask: Mask, threshold: number): ConnectedComponents {
  const { data, width } = mask;
  const componentIndices = new Int32Array(data.length).fill(-1);
  const areas: number[] = [];
  const queue = new Int32Array(data.length);
  let queueLength = 0;

  function visitPixel(index: number): void {
    if (data[index]! < threshold || componentIndices[index] !== -1) return;
    componentIndices[index] = areas.length;
    queue[queueLength++] = index;
  }

  for (let seed = 0; seed < data.length; seed++) {
    queueLength = 0;
    visitPixel(seed);
    for (let head = 0; head < queueLength; head++) {
      const index = queue[head]!;
      const x = index % width;
      if (x > 0) visitPixel(index - 1);
      if (x < width - 1) visitPixel(index + 1);
      if (index >= width) visitPixel(index - width);
      if (index < data.length - width) visitPixel(index + width);
    }
    if (queueLength > 0) areas.push(queueLength);
  }
  return { componentIndices, areas };
}

/** Clears the pixels below `threshold`, and the components below `minAreaRatio` of the largest. */
export function removeSmallComponents(mask: Mask, threshold: number, minAreaRatio: number): Mask {
  const { componentIndices, areas } = findConnectedComponents(mask, threshold);
  const minArea = areas.reduce((largest, area) => Math.max(largest, area), 0) * minAreaRatio;
  const data = new Uint8Array(mask.data.length);
  for (let index = 0; index < data.length; index++) {
    const componentIndex = componentIndices[index]!;
    if (componentIndex >= 0 && areas[componentIndex]! >= minArea) data[index] = mask.data[index]!;
  }
  return { ...mask, data };
}
