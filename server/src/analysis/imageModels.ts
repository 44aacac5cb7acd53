import type { ImageModels } from '../dependencies.ts';
import { StartupError } from '../startupError.ts';

export async function loadImageModels(_cutoutModelPath?: string): Promise<ImageModels> {
  throw new StartupError('The image models are missing from server/models');
}
