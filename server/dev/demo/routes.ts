import { Router } from 'express';
import type { AppDependencies } from '../../src/dependencies.ts';

export function createDemoRouter(_dependencies: AppDependencies): Router {
  return Router();
}
