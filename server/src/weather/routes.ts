import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createWeatherRouter(_dependencies: AppDependencies): Router {
  return Router();
}
