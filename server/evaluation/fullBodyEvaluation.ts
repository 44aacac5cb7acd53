import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import type { DetectedGarment, GarmentAnalyzer } from '../src/analysis/garmentAnalyzer.ts';
import { extractAlpha, type Mask, readMask, resizeMask } from '../src/analysis/pixels.ts';
import { MIN_CONFIDENCE } from '../src/items/garmentExtraction.ts';

const MIN_IOU = 0.5;
/** The share of the person above which a category counts as present in the labels. */
const MIN_AREA_BY_CATEGORY = {
  top: 0.04,
  bottom: 0.04,
  dress: 0.04,
  outerwear: 0.04,
  shoes: 0.008,
  bag: 0.008,
};

export type Outcome = { category: string; isPresent: boolean; isDetected: boolean; iou: number };

async function readCsv<Row>(path: string): Promise<Row[]> {
  return parse<Row>(await readFile(path), { columns: true });
}

/** Returns the IoU of the cutout, put back at its bounding box, with the pixels where `isLabelled` holds. */
async function measureIou(
  { cutout, boundingBox }: DetectedGarment,
  tags: Mask,
  isLabelled: (tag: number) => boolean,
): Promise<number> {
  const left = Math.round(boundingBox.x * tags.width);
  const top = Math.round(boundingBox.y * tags.height);
  const alpha = await resizeMask(
    extractAlpha(cutout),
    Math.round(boundingBox.width * tags.width),
    Math.round(boundingBox.height * tags.height),
  );
  let intersection = 0;
  let union = tags.data.filter(isLabelled).length;
  alpha.data.forEach((coverage, index) => {
    if (coverage < 128) return;
    const tag =
      tags.data[(top + Math.floor(index / alpha.width)) * tags.width + left + (index % alpha.width)]!;
    if (isLabelled(tag)) intersection++;
    else union++;
  });
  return intersection / union;
}

/** Compares one photo's detections with its labels. `classByTag` maps each pixel value of `tags`. */
export function scorePhoto(
  garments: DetectedGarment[],
  tags: Mask,
  classByTag: string[],
): Promise<Outcome[]> {
  const personArea = tags.data.filter((tag) => classByTag[tag] !== 'background').length;
  return Promise.all(
    Object.entries(MIN_AREA_BY_CATEGORY).map(async ([category, minArea]) => {
      const isLabelled = (tag: number): boolean => classByTag[tag] === category;
      const garment = garments.find(
        ({ fields, confidence }) => fields.category === category && confidence >= MIN_CONFIDENCE,
      );
      return {
        category,
        isPresent: tags.data.filter(isLabelled).length > minArea * personArea,
        isDetected: garment !== undefined,
        iou: garment ? await measureIou(garment, tags, isLabelled) : 0,
      };
    }),
  );
}

export function formatScores(label: string, outcomes: Outcome[]): string {
  const presentCount = outcomes.filter(({ isPresent }) => isPresent).length;
  const detectedCount = outcomes.filter(({ isDetected }) => isDetected).length;
  const matches = outcomes.filter(({ isPresent, isDetected }) => isPresent && isDetected);
  const formatF1 = (truePositiveCount: number): string =>
    ((2 * truePositiveCount) / (presentCount + detectedCount)).toFixed(3);
  const maskMatchCount = matches.filter(({ iou }) => iou > MIN_IOU).length;
  return `${label.padEnd(10)} detection F1 ${formatF1(matches.length)}  mask F1 ${formatF1(maskMatchCount)}  (${presentCount} present, ${detectedCount} detected)`;
}

/** Prints detection F1 and mask F1 on the validation photos. */
export async function evaluateFullBody(
  analyzer: Pick<GarmentAnalyzer, 'detectGarments'>,
  dataDirectory: string,
): Promise<void> {
  const directory = join(dataDirectory, 'full-body');
  const rows = await readCsv<{ id: string; split: string }>(join(directory, 'index.csv'));
  const classByTag = (await readCsv<{ class: string }>(join(directory, 'tags.csv'))).map((row) => row.class);
  const outcomes: Outcome[] = [];
  for (const { id } of rows.filter(({ split }) => split === 'validation')) {
    const garments = await analyzer.detectGarments(await readFile(join(directory, 'photos', `${id}.jpg`)));
    const tags = await readMask(sharp(join(directory, 'labels', `${id}.png`)));
    outcomes.push(...(await scorePhoto(garments, tags, classByTag)));
  }

  console.log('Garment detection in full-body photos');
  for (const category of Object.keys(MIN_AREA_BY_CATEGORY)) {
    console.log(
      formatScores(
        category,
        outcomes.filter((outcome) => outcome.category === category),
      ),
    );
  }
  console.log(formatScores('all', outcomes));
}
