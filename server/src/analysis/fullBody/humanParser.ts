import { readFile } from 'node:fs/promises';
import { Tensor } from 'onnxruntime-node';
import type { RgbaImage } from '../garmentAnalyzer.ts';
import { createOnnxSession, getModelPath } from '../onnxSession.ts';

export const PARSER_INPUT_WIDTH = 96;
export const PARSER_INPUT_HEIGHT = 288;

/** `channelCount` probabilities per cell, row by row. */
export type ProbabilityMap = {
  data: Float32Array;
  width: number;
  height: number;
  channelCount: number;
};

export type ParserOutput = {
  /** One channel per entry of LABEL. */
  labels: ProbabilityMap;
  /** One channel per tag of the Clothing Co-Parsing dataset. */
  tags: ProbabilityMap;
  /** Whole-image probabilities: a person at index 0, then top to bag at their LABEL indexes. */
  presence: Float32Array;
};

export interface HumanParser {
  /** `person` is stretched to the parser's input size, with the matte as its alpha. */
  computeProbabilities(person: RgbaImage): Promise<ParserOutput>;
}

function readFloats(tensor: Tensor | undefined): Float32Array {
  if (!(tensor?.data instanceof Float32Array)) {
    throw new TypeError(`Parser output has type ${tensor?.type}; expected float32`);
  }
  return tensor.data;
}

function readProbabilityMap(tensor: Tensor | undefined): ProbabilityMap {
  const [height = 0, width = 0, channelCount = 0] = tensor?.dims ?? [];
  return { data: readFloats(tensor), width, height, channelCount };
}

export async function loadHumanParser(): Promise<HumanParser> {
  const session = await createOnnxSession(await readFile(getModelPath('human-parser.onnx')), 1);
  return {
    async computeProbabilities({ data, width, height }) {
      const image = new Tensor('float32', new Float32Array(data), [height, width, 4]);
      const { labels, tags, presence } = await session.run({ image });
      return {
        labels: readProbabilityMap(labels),
        tags: readProbabilityMap(tags),
        presence: readFloats(presence),
      };
    },
  };
}
