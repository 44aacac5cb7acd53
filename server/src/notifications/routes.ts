import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';

export function createNotificationRouter(_dependencies: AppDependencies): Router {
  return Router();
}
