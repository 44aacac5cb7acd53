import { Router } from 'express';
import { createSessionMiddleware } from '../auth/sessionMiddleware.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { fetchForecast } from './forecast.ts';
import { weatherQuerySchema } from './schemas.ts';

export function createWeatherRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.get('/weather', createSessionMiddleware(dependencies), async (request, response) => {
    const result = await fetchForecast(dependencies.weatherProvider, weatherQuerySchema.parse(request.query));
    if (result.status === 'unknownLocation') {
      throw new ApiError('unknown_city', 'The weather provider does not know the location');
    }
    if (result.status === 'unavailable') {
      throw new ApiError('weather_unavailable', 'The weather provider failed or timed out', {
        cause: result.error,
      });
    }
    response.json(result.forecast);
  });

  return router;
}
