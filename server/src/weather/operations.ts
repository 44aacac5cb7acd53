import { z } from 'zod';
import { describeJsonResponse, type Operation } from '../openapi/operationParts.ts';
import { forecastSchema } from './schemas.ts';

export const weatherOperations: Operation[] = [
  {
    method: 'get',
    path: '/weather',
    summary: 'Get the forecast for a city or for coordinates',
    description: 'Fails with 404 `unknown_city`, or with 503 `weather_unavailable`.',
    request: {
      query: z.object({
        city: z.string().optional(),
        lat: z.number().optional(),
        lon: z.number().optional(),
      }),
    },
    responses: { 200: describeJsonResponse('Today and the next two days', forecastSchema) },
  },
];
