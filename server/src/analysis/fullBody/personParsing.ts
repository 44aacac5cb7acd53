import { removeSmallComponents } from '../connectedComponents.ts';
import type { RgbaImage } from '../garmentAnalyzer.ts';
import type { MatteModel } from '../matteModel.ts';
import {
  findMaskBounds,
  type Mask,
  openMask,
  openRgbaImage,
  type PixelRectangle,
  readMask,
  readRgbaImage,
  resizeMask,
} from '../pixels.ts';
import { upsampleAlongEdges } from './bilateralUpsampling.ts';
import {
  type HumanParser,
  PARSER_INPUT_HEIGHT,
  PARSER_INPUT_WIDTH,
  type ParserOutput,
} from './humanParser.ts';

const GRID_WIDTH = PARSER_INPUT_WIDTH * 2;
const GRID_HEIGHT = PARSER_INPUT_HEIGHT * 2;

/** ISNet leaves pale clothes partly transparent, so low coverage still counts as the person. */
const RESIDUE_COVERAGE = 30;
const OPAQUE_COVERAGE = 150;
/** Keeps a foot or a bag that the matte separates from the body. */
const MIN_COMPONENT_AREA_RATIO = 0.02;
const MIN_PERSON_HEIGHT_FRACTION = 0.15;
const MIN_PERSON_PROBABILITY = 0.5;

/** `grid`, `labels` and `tags` all span `bounds`, each stretched to its own size. */
export type ParsedPerson = ParserOutput & {
  /** The person's coverage at the photo's size. */
  matte: Mask;
  bounds: PixelRectangle;
  /** The person at the size of `labels`, with the matte as alpha. */
  grid: RgbaImage;
};

/** Keeps the largest subject and its fragments, and drops whatever stands beside it. */
function isolateSubject(rawMatte: Mask): Mask {
  const gain = 255 / (OPAQUE_COVERAGE - RESIDUE_COVERAGE);
  const stretched = new Uint8ClampedArray(rawMatte.data.length);
  for (let index = 0; index < stretched.length; index++) {
    stretched[index] = (rawMatte.data[index]! - RESIDUE_COVERAGE) * gain;
  }
  const coverage = { ...rawMatte, data: new Uint8Array(stretched.buffer) };
  const matte = removeSmallComponents(coverage, 1, MIN_COMPONENT_AREA_RATIO);
  const subjectBounds = findMaskBounds(removeSmallComponents(matte, 1, 1));
  if (!subjectBounds) return matte;
  for (let rowStart = 0; rowStart < matte.data.length; rowStart += matte.width) {
    const left = rowStart + subjectBounds.left;
    matte.data.fill(0, rowStart, left).fill(0, left + subjectBounds.width, rowStart + matte.width);
  }
  return matte;
}

async function cropPerson(
  photo: RgbaImage,
  matte: Mask,
  bounds: PixelRectangle,
  { width, height }: { width: number; height: number },
): Promise<RgbaImage> {
  const size = { width, height, fit: 'fill', kernel: 'linear' } as const;
  const [person, alpha] = await Promise.all([
    readRgbaImage(openRgbaImage(photo).extract(bounds).resize(size)),
    readMask(openMask(matte).extract(bounds).resize(size)),
  ]);
  alpha.data.forEach((coverage, index) => (person.data[index * 4 + 3] = coverage));
  return person;
}

/** Mattes the person, crops to them and labels every pixel. Resolves to null without a person. */
export async function parsePerson(
  matteModel: MatteModel,
  humanParser: HumanParser,
  photo: RgbaImage,
): Promise<ParsedPerson | null> {
  const subject = isolateSubject(await matteModel.computeMatte(photo));
  const matte = await resizeMask(subject, photo.width, photo.height);
  const bounds = findMaskBounds(matte);
  if (!bounds || bounds.height < photo.height * MIN_PERSON_HEIGHT_FRACTION) return null;

  const inputSize = { width: PARSER_INPUT_WIDTH, height: PARSER_INPUT_HEIGHT };
  const output = await humanParser.computeProbabilities(await cropPerson(photo, matte, bounds, inputSize));
  if (output.presence[0]! < MIN_PERSON_PROBABILITY) return null;

  const [cellColors, grid] = await Promise.all([
    cropPerson(photo, matte, bounds, output.labels),
    cropPerson(photo, matte, bounds, { width: GRID_WIDTH, height: GRID_HEIGHT }),
  ]);
  const labels = upsampleAlongEdges(output.labels, cellColors, grid);
  return { ...output, labels, matte, bounds, grid };
}
