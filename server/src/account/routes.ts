import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createAccountRouter(_dependencies: AppDependencies): Router {
  return Router();
}
