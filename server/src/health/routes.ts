import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';

export function createHealthRouter({ pool }: AppDependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await pool.query('select 1').catch((error: unknown) => {
      throw new ApiError('service_unavailable', 'The database does not answer', { cause: error });
    });
    response.json({ status: 'ok' });
  });
}
