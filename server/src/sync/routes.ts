import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createSyncRouter(_dependencies: AppDependencies): Router {
  return Router();
}
