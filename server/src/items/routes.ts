import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createItemRouter(_dependencies: AppDependencies): Router {
  return Router();
}
