import type { ImageModels } from '../dependencies.ts';
import { createCompositingRenderer } from '../tryOn/rendering/compositingRenderer.ts';
import { createGarmentDetector } from './fullBody/garmentDetector.ts';
import { loadHumanParser } from './fullBody/humanParser.ts';
import { loadGarmentClassifier } from './garmentClassifier.ts';
import { createIsnetMatteModel } from './matteModel.ts';
import { createOnnxGarmentAnalyzer } from './onnxGarmentAnalyzer.ts';

/** `cutoutModelPath` names an ONNX file to use in place of the packaged ISNet weights. */
export async function loadImageModels(cutoutModelPath?: string): Promise<ImageModels> {
  const [matteModel, classifier, humanParser] = await Promise.all([
    createIsnetMatteModel(cutoutModelPath),
    loadGarmentClassifier(),
    loadHumanParser(),
  ]);
  const detectGarments = createGarmentDetector(matteModel, humanParser);
  return {
    garmentAnalyzer: createOnnxGarmentAnalyzer({ matteModel, classifier, detectGarments }),
    tryOnRenderer: createCompositingRenderer(matteModel, humanParser),
  };
}
