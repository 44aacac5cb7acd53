import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createMediaRouter(_dependencies: AppDependencies): Router {
  return Router();
}
