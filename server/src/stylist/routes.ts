import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createStylistRouter(_dependencies: AppDependencies): Router {
  return Router();
}
