import type { ImageModels } from '../../src/dependencies.ts';
import { createFakeGarmentAnalyzer } from './fakeGarmentAnalyzer.ts';

export function createFakeImageModels(): ImageModels {
  return {
    garmentAnalyzer: createFakeGarmentAnalyzer(),
    tryOnRenderer: { render: async (personPhoto) => personPhoto },
  };
}
