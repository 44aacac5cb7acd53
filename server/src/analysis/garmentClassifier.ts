import { readFile } from 'node:fs/promises';
import { Tensor } from 'onnxruntime-node';
import { z } from 'zod';
import {
  type Category,
  GARMENT_TYPES_BY_CATEGORY,
  type GarmentType,
  getCategory,
} from '../items/vocabulary.ts';
import type { RgbaImage } from './garmentAnalyzer.ts';
import { createOnnxSession, getModelPath, runOnnxSession } from './onnxSession.ts';
import { openRgbaImage } from './pixels.ts';

const INPUT_SIZE = 96;
const INPUT_PIXEL_COUNT = INPUT_SIZE * INPUT_SIZE;

export interface GarmentClassifier {
  classifyCutout(cutout: RgbaImage): Promise<GarmentType>;
}

const outputTypesSchema = z.array(z.enum(Object.values(GARMENT_TYPES_BY_CATEGORY).flat()));

/** Centers `cutout` in a square and premultiplies it. Mirrors training/garment_dataset.py. */
async function createInputTensor(cutout: RgbaImage): Promise<Tensor> {
  const pixels = await openRgbaImage(cutout)
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'contain', background: 'transparent' })
    .raw()
    .toBuffer();
  const planes = new Float32Array(4 * INPUT_PIXEL_COUNT);
  for (let index = 0; index < INPUT_PIXEL_COUNT; index++) {
    const alpha = pixels[index * 4 + 3]! / 255;
    for (let channel = 0; channel < 3; channel++) {
      planes[channel * INPUT_PIXEL_COUNT + index] = (pixels[index * 4 + channel]! / 255) * alpha;
    }
    planes[3 * INPUT_PIXEL_COUNT + index] = alpha;
  }
  return new Tensor('float32', planes, [1, 4, INPUT_SIZE, INPUT_SIZE]);
}

/** Chooses the category by its summed probability first, because similar types split their votes. */
function chooseType(types: GarmentType[], probabilities: Float32Array): GarmentType {
  const candidates = types.map((type, index) => ({
    type,
    category: getCategory(type),
    probability: probabilities[index]!,
  }));
  const sumCategory = (category: Category): number =>
    candidates.reduce((sum, other) => sum + (other.category === category ? other.probability : 0), 0);
  candidates.sort(
    (first, second) =>
      sumCategory(second.category) - sumCategory(first.category) || second.probability - first.probability,
  );
  return candidates[0]!.type;
}

export async function loadGarmentClassifier(): Promise<GarmentClassifier> {
  const session = await createOnnxSession(await readFile(getModelPath('garment-classifier.onnx')), 1);
  const outputTypes = outputTypesSchema.parse(
    JSON.parse(await readFile(getModelPath('garment-classifier.json'), 'utf8')),
  );
  return {
    async classifyCutout(cutout) {
      return chooseType(outputTypes, await runOnnxSession(session, await createInputTensor(cutout)));
    },
  };
}
