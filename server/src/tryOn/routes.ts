import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createTryOnRouter(_dependencies: AppDependencies): Router {
  return Router();
}
