import type { RgbaImage } from '../garmentAnalyzer.ts';
import type { ProbabilityMap } from './humanParser.ts';

const RADIUS_CELLS = 2;
const SPATIAL_SIGMA_CELLS = 1.1;
const COLOR_SIGMA = 14;
/** Keeps the spatial weights in effect for a pixel that resembles none of the cells around it. */
const MIN_COLOR_WEIGHT = 0.002;

/** Indexed by the sum of the absolute differences of the four channels. */
const COLOR_WEIGHTS = Float32Array.from(
  { length: 4 * 255 + 1 },
  (_, distance) => Math.exp(-0.5 * (distance / 3 / COLOR_SIGMA) ** 2) + MIN_COLOR_WEIGHT,
);

/** Most cells hold one or two labels, and skipping the rest makes the filter several times faster. */
const MIN_PROBABILITY = 0.005;

type Tap = { cell: number; weight: number };

/** Returns, for each output position along one axis, the nearby cells and their spatial weights. */
function createTaps(cellCount: number, outputCount: number): Tap[][] {
  return Array.from({ length: outputCount }, (_, position) => {
    const center = ((position + 0.5) * cellCount) / outputCount - 0.5;
    const first = Math.max(0, Math.round(center) - RADIUS_CELLS);
    const last = Math.min(cellCount - 1, Math.round(center) + RADIUS_CELLS);
    return Array.from({ length: last - first + 1 }, (_, offset) => ({
      cell: first + offset,
      weight: Math.exp(-0.5 * ((first + offset - center) / SPATIAL_SIGMA_CELLS) ** 2),
    }));
  });
}

function listSignificantChannels({ data, width, height, channelCount }: ProbabilityMap): number[][] {
  const channels = Array.from({ length: channelCount }, (_, channel) => channel);
  return Array.from({ length: width * height }, (_, cell) =>
    channels.filter((channel) => data[cell * channelCount + channel]! >= MIN_PROBABILITY),
  );
}

/**
 * Joint bilateral upsampling: enlarges `map` to the size of `guide` so that its boundaries follow
 * the guide's color edges. `cellColors` is the guide at the size of `map`. Transparent pixels get zeros.
 */
export function upsampleAlongEdges(
  map: ProbabilityMap,
  cellColors: RgbaImage,
  guide: RgbaImage,
): ProbabilityMap {
  const { channelCount } = map;
  const { width, height } = guide;
  const data = new Float32Array(width * height * channelCount);
  const columnTaps = createTaps(map.width, width);
  const rowTaps = createTaps(map.height, height);
  const channelsByCell = listSignificantChannels(map);

  for (let pixel = 0; pixel < width * height; pixel++) {
    if (guide.data[pixel * 4 + 3] === 0) continue;
    const offset = pixel * channelCount;
    let weightSum = 0;
    for (const row of rowTaps[Math.floor(pixel / width)]!) {
      for (const column of columnTaps[pixel % width]!) {
        const cell = row.cell * map.width + column.cell;
        let distance = 0;
        for (let channel = 0; channel < 4; channel++) {
          distance += Math.abs(guide.data[pixel * 4 + channel]! - cellColors.data[cell * 4 + channel]!);
        }
        const weight = row.weight * column.weight * COLOR_WEIGHTS[distance]!;
        weightSum += weight;
        for (const channel of channelsByCell[cell]!) {
          data[offset + channel]! += weight * map.data[cell * channelCount + channel]!;
        }
      }
    }
    for (let channel = 0; channel < channelCount; channel++) data[offset + channel]! /= weightSum;
  }
  return { data, width, height, channelCount };
}
