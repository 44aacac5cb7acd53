import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { PixelRectangle } from '../../analysis/pixels.ts';
import { findPointBounds } from './areas.ts';
import { clampValue, interpolatePoints, type Point, sampleRange, type Surface } from './geometry.ts';

const MESH_COLUMN_COUNT = 11;
const MESH_ROW_COUNT = 41;
/** In pixels. Closes rounding gaps between neighboring triangles. */
const EDGE_TOLERANCE = 1e-4;

/** One piece of a garment: where it is in the texture, and where it goes in the photo. */
export type Panel = {
  source: Surface;
  target: Surface;
  /** Returns the opacity (0 to 1) at (`x`, `y`) of the photo, given the texture's. The default is 1. */
  getOpacity?: (x: number, y: number, textureOpacity: number) => number;
};

type Vertex = { source: Point; target: Point };
type Triangle = [Vertex, Vertex, Vertex];

export type Mesh = Pick<Panel, 'getOpacity'> & { rows: Vertex[][] };

/** An image that covers only one area of the photo. */
type Layer = RgbaImage & PixelRectangle;

export function createMesh({ source, target, getOpacity }: Panel): Mesh {
  const columns = sampleRange(0, 1, MESH_COLUMN_COUNT);
  const rows = sampleRange(0, 1, MESH_ROW_COUNT).map((v) =>
    columns.map((u) => ({ source: source(u, v), target: target(u, v) })),
  );
  return { rows, getOpacity };
}

export function findMeshBounds(meshes: Mesh[]): PixelRectangle {
  return findPointBounds(meshes.flatMap(({ rows }) => rows.flat().map(({ target }) => target)));
}

/** Writes the bilinear RGBA sample of `texture` at (`x`, `y`) into `output` at `offset`. */
function sampleTexture(texture: RgbaImage, x: number, y: number, output: Buffer, offset: number): void {
  const { data, width, height } = texture;
  const column = clampValue(x - 0.5, 0, width - 1);
  const row = clampValue(y - 0.5, 0, height - 1);
  const left = Math.trunc(column);
  const top = Math.trunc(row);
  // Weights in 256ths keep the blend in integers.
  const rightWeight = Math.trunc((column - left) * 256);
  const lowerWeight = Math.trunc((row - top) * 256);
  const rightStep = rightWeight > 0 ? 4 : 0;
  const lowerStep = lowerWeight > 0 ? width * 4 : 0;
  for (let channel = 0; channel < 4; channel++) {
    const upper = (top * width + left) * 4 + channel;
    const lower = upper + lowerStep;
    const upperValue = data[upper]! * (256 - rightWeight) + data[upper + rightStep]! * rightWeight;
    const lowerValue = data[lower]! * (256 - rightWeight) + data[lower + rightStep]! * rightWeight;
    output[offset + channel] = (upperValue * (256 - lowerWeight) + lowerValue * lowerWeight) >> 16;
  }
}

/** Returns the vertex on the edge from `upper` to `lower` whose target is in row `y`. */
function findCrossing(upper: Vertex, lower: Vertex, y: number): Vertex {
  const fraction = (y - upper.target.y) / (lower.target.y - upper.target.y);
  return {
    source: interpolatePoints(upper.source, lower.source, fraction),
    target: interpolatePoints(upper.target, lower.target, fraction),
  };
}

/** Fills the pixels of row `y` whose centers lie from `start` to `end`. */
function drawSpan(
  layer: Layer,
  texture: RgbaImage,
  { getOpacity }: Mesh,
  y: number,
  start: Vertex,
  end: Vertex,
): void {
  const left = Math.max(layer.left, Math.ceil(start.target.x - 0.5 - EDGE_TOLERANCE));
  const right = Math.min(layer.left + layer.width, end.target.x - 0.5 + EDGE_TOLERANCE);
  const spanWidth = Math.max(end.target.x - start.target.x, EDGE_TOLERANCE);
  const stepX = (end.source.x - start.source.x) / spanWidth;
  const stepY = (end.source.y - start.source.y) / spanWidth;
  let sourceX = start.source.x + (left + 0.5 - start.target.x) * stepX;
  let sourceY = start.source.y + (left + 0.5 - start.target.x) * stepY;
  const { data } = layer;
  let offset = ((y - layer.top) * layer.width + left - layer.left) * 4;
  for (let x = left; x < right; x++, offset += 4, sourceX += stepX, sourceY += stepY) {
    sampleTexture(texture, sourceX, sourceY, data, offset);
    data[offset + 3] = getOpacity ? 255 * getOpacity(x + 0.5, y + 0.5, data[offset + 3]! / 255) : 255;
  }
}

function drawTriangle(layer: Layer, texture: RgbaImage, mesh: Mesh, triangle: Triangle): void {
  const [top, middle, bottom] = triangle.sort((first, second) => first.target.y - second.target.y);
  const endY = Math.min(layer.top + layer.height, bottom.target.y - 0.5);
  for (let y = Math.max(layer.top, Math.ceil(top.target.y - 0.5)); y < endY; y++) {
    const centerY = y + 0.5;
    const first = findCrossing(top, bottom, centerY);
    const second =
      centerY < middle.target.y ? findCrossing(top, middle, centerY) : findCrossing(middle, bottom, centerY);
    if (first.target.x < second.target.x) drawSpan(layer, texture, mesh, y, first, second);
    else drawSpan(layer, texture, mesh, y, second, first);
  }
}

/** Returns a transparent image of `area` of the photo, with `texture` stretched over each mesh. */
export function warpTexture(texture: RgbaImage, meshes: Mesh[], area: PixelRectangle): RgbaImage {
  const layer: Layer = { ...area, data: Buffer.alloc(area.width * area.height * 4) };
  for (const mesh of meshes) {
    for (let row = 1; row < MESH_ROW_COUNT; row++) {
      const [upper, lower] = [mesh.rows[row - 1]!, mesh.rows[row]!];
      for (let column = 1; column < MESH_COLUMN_COUNT; column++) {
        drawTriangle(layer, texture, mesh, [upper[column - 1]!, upper[column]!, lower[column]!]);
        drawTriangle(layer, texture, mesh, [upper[column - 1]!, lower[column]!, lower[column - 1]!]);
      }
    }
  }
  return layer;
}
