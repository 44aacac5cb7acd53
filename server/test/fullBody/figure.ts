import sharp from 'sharp';
import type { HumanParser } from '../../src/analysis/fullBody/humanParser.ts';
import { LABEL, type Label, LABEL_COUNT } from '../../src/analysis/fullBody/labels.ts';
import type { RgbaImage } from '../../src/analysis/garmentAnalyzer.ts';
import type { MatteModel } from '../../src/analysis/matteModel.ts';
import { openImage, readRgbaImage } from '../../src/analysis/pixels.ts';

export type Rgb = [number, number, number];

export const FIGURE_WIDTH = 300;
export const FIGURE_HEIGHT = 600;
const TAG_COUNT = 59;

/** The figure is drawn in one flat color per label, so the fake models can read the labels back. */
export const FIGURE_COLORS = {
  background: [235, 235, 235],
  skin: [190, 135, 100],
  hair: [50, 30, 20],
  top: [200, 30, 40],
  bottom: [30, 50, 120],
  outerwear: [40, 130, 130],
  shoes: [120, 120, 20],
  bag: [255, 0, 255],
} satisfies Partial<Record<Label, Rgb>>;

type FigureLabel = keyof typeof FIGURE_COLORS;

export function drawShape(label: FigureLabel, path: string): string {
  return `<path d="${path}" fill="rgb(${FIGURE_COLORS[label].join()})"/>`;
}

/** A standing person in a long-sleeved top, trousers and shoes. */
const FIGURE_SHAPES = [
  drawShape('bottom', 'M102 270h96v270h-40l-8-200-8 200h-40z'),
  drawShape('skin', 'M126 45h48v55h-9v25h-30v-25h-9zM84 295h20v42h-20zM196 295h20v42h-20z'),
  drawShape('top', 'M88 132l47-14q15 16 30 0l47 14 6 163h-24v-10h-88v10h-24z'),
  drawShape('hair', 'M122 26h56v24h-56zM174 50h12v110h-12z'),
  drawShape('shoes', 'M100 535h42v40h-42zM158 535h42v40h-42z'),
].join('');

export const LONG_COAT = drawShape('outerwear', 'M86 130l44-12v310h-62zM214 130l-26-8v38h-18v268h62z');

export function renderSvg(shapes: string, width: number, height: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" shape-rendering="crispEdges">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function drawEmptyPhoto(shapes = ''): Promise<Buffer> {
  const wall = drawShape('background', `M0 0h${FIGURE_WIDTH}v${FIGURE_HEIGHT}H0z`);
  return renderSvg(wall + shapes, FIGURE_WIDTH, FIGURE_HEIGHT);
}

export function drawFigurePhoto(extraShapes = ''): Promise<Buffer> {
  return drawEmptyPhoto(FIGURE_SHAPES + extraShapes);
}

/** Returns the key of `palette` whose color is nearest to the pixel at `index`. */
export function findNearestColor<Name extends string>(
  palette: Record<Name, Rgb>,
  { data }: RgbaImage,
  index: number,
): Name {
  let nearest: { name: Name; distance: number } | undefined;
  for (const name in palette) {
    const distance = Math.hypot(...palette[name].map((value, channel) => value - data[index * 4 + channel]!));
    if (!nearest || distance < nearest.distance) nearest = { name, distance };
  }
  return nearest!.name;
}

export function createFakeMatteModel(): MatteModel {
  return {
    async computeMatte(source) {
      const image = await readRgbaImage(openImage(source));
      const data = Uint8Array.from({ length: image.width * image.height }, (_, index) =>
        findNearestColor(FIGURE_COLORS, image, index) === 'background' ? 0 : 255,
      );
      return { ...image, data };
    },
  };
}

/** `tagIndex` is the dataset tag that the parser reports everywhere. */
export function createFakeHumanParser({ personProbability = 1, tagIndex = 0 } = {}): HumanParser {
  return {
    async computeProbabilities(person) {
      const { width, height } = person;
      const labels = new Float32Array(width * height * LABEL_COUNT);
      const tags = new Float32Array(width * height * TAG_COUNT);
      const areas = new Float32Array(LABEL_COUNT);
      for (let index = 0; index < width * height; index++) {
        const label = LABEL[findNearestColor(FIGURE_COLORS, person, index)];
        labels[index * LABEL_COUNT + label] = 1;
        tags[index * TAG_COUNT + tagIndex] = 1;
        areas[label]!++;
      }
      const presence = areas.slice(0, LABEL.bag + 1).map((area) => (area > 0.01 * width * height ? 1 : 0));
      presence[0] = personProbability;
      return {
        labels: { data: labels, width, height, channelCount: LABEL_COUNT },
        tags: { data: tags, width, height, channelCount: TAG_COUNT },
        presence,
      };
    },
  };
}
