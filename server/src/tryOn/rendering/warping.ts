import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import { clampValue, interpolateLinear, type Point, sampleRange, type Surface } from './geometry.ts';

const MESH_COLUMN_COUNT = 17;
const MESH_ROW_COUNT = 41;

/** One piece of a garment: where it is in the texture, and where it goes in the photo. */
export type Panel = {
  source: Surface;
  target: Surface;
  /** Returns the opacity (0 to 1) at `point` of the photo, given the texture's. The default is 1. */
  getOpacity?: (point: Point, textureOpacity: number) => number;
};

type Vertex = { source: Point; target: Point };

/** Writes the bilinear RGBA sample at (`x`, `y`) into `sample`. */
function sampleTexture({ data, width, height }: RgbaImage, x: number, y: number, sample: Float32Array): void {
  const column = clampValue(x - 0.5, 0, width - 1);
  const row = clampValue(y - 0.5, 0, height - 1);
  const left = Math.floor(column) * 4;
  const right = Math.ceil(column) * 4;
  const upper = Math.floor(row) * width * 4;
  const lower = Math.ceil(row) * width * 4;
  const columnFraction = column - Math.floor(column);
  const rowFraction = row - Math.floor(row);
  for (let channel = 0; channel < 4; channel++) {
    sample[channel] = interpolateLinear(
      interpolateLinear(data[upper + left + channel]!, data[upper + right + channel]!, columnFraction),
      interpolateLinear(data[lower + left + channel]!, data[lower + right + channel]!, columnFraction),
      rowFraction,
    );
  }
}

function computeSignedArea(first: Point, second: Point, third: Point): number {
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}

function drawTriangle(
  layer: RgbaImage,
  texture: RgbaImage,
  panel: Panel,
  vertices: [Vertex, Vertex, Vertex],
): void {
  const [first, second, third] = vertices;
  const area = computeSignedArea(first.target, second.target, third.target);
  if (area === 0) return;
  const columns = vertices.map(({ target }) => target.x);
  const rows = vertices.map(({ target }) => target.y);
  const [left, right] = [
    Math.max(0, Math.floor(Math.min(...columns))),
    Math.min(layer.width, Math.max(...columns)),
  ];
  const [top, bottom] = [
    Math.max(0, Math.floor(Math.min(...rows))),
    Math.min(layer.height, Math.max(...rows)),
  ];
  const sample = new Float32Array(4);

  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const point = { x: x + 0.5, y: y + 0.5 };
      const firstWeight = computeSignedArea(point, second.target, third.target) / area;
      const secondWeight = computeSignedArea(first.target, point, third.target) / area;
      const thirdWeight = 1 - firstWeight - secondWeight;
      // The tolerance closes rounding gaps between neighboring triangles.
      if (Math.min(firstWeight, secondWeight, thirdWeight) < -1e-6) continue;
      sampleTexture(
        texture,
        firstWeight * first.source.x + secondWeight * second.source.x + thirdWeight * third.source.x,
        firstWeight * first.source.y + secondWeight * second.source.y + thirdWeight * third.source.y,
        sample,
      );
      sample[3] = 255 * (panel.getOpacity?.(point, sample[3]! / 255) ?? 1);
      const offset = (y * layer.width + x) * 4;
      for (let channel = 0; channel < 4; channel++) layer.data[offset + channel] = sample[channel]!;
    }
  }
}

/** Returns a transparent image of `size` with each panel of `texture` stretched onto its target. */
export function warpPanels(texture: RgbaImage, panels: Panel[], { width, height }: RgbaImage): RgbaImage {
  const layer = { data: Buffer.alloc(width * height * 4), width, height };
  for (const panel of panels) {
    const mesh = sampleRange(0, 1, MESH_ROW_COUNT).map((v) =>
      sampleRange(0, 1, MESH_COLUMN_COUNT).map((u) => ({
        source: panel.source(u, v),
        target: panel.target(u, v),
      })),
    );
    for (let row = 1; row < MESH_ROW_COUNT; row++) {
      const [upper, lower] = [mesh[row - 1]!, mesh[row]!];
      for (let column = 1; column < MESH_COLUMN_COUNT; column++) {
        drawTriangle(layer, texture, panel, [upper[column - 1]!, upper[column]!, lower[column]!]);
        drawTriangle(layer, texture, panel, [upper[column - 1]!, lower[column]!, lower[column - 1]!]);
      }
    }
  }
  return layer;
}
