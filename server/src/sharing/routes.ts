import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createSharingRouter(_dependencies: AppDependencies): Router {
  return Router();
}
