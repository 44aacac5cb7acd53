import type { ImageModels } from '../../src/dependencies.ts';
import { createFakeGarmentAnalyzer } from './fakeGarmentAnalyzer.ts';
import { createFakeTryOnRenderer } from './fakeTryOnRenderer.ts';

export function createFakeImageModels(): ImageModels {
  return { garmentAnalyzer: createFakeGarmentAnalyzer(), tryOnRenderer: createFakeTryOnRenderer() };
}
