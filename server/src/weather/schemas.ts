import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { createTextSchema, dateSchema } from '../openapi/commonSchemas.ts';

const temperatureSchema = z.number().min(-90).max(60).describe('In °C.');

const forecastDaySchema = z
  .object({
    date: dateSchema,
    tempMax: temperatureSchema,
    tempMin: temperatureSchema,
    precipProb: z.number().min(0).max(100).describe('In percent.'),
    conditions: createTextSchema(1, 60).describe('Shown to the user, such as "Light rain".'),
    icon: createTextSchema(1, 40).describe('clear, partly-cloudy, cloudy, fog, wind, rain, storm or snow.'),
  })
  .meta({ id: 'ForecastDay' });

export const forecastSchema = z.array(forecastDaySchema).min(1).describe('Consecutive days, today first.');

function createCoordinateSchema(limit: number) {
  // Without the first step, z.coerce would read an empty parameter as 0.
  return z.string().trim().min(1).pipe(z.coerce.number<string>().min(-limit).max(limit));
}

const cityQuerySchema = z.object({ city: createTextSchema(1, LIMITS.cityLength) });
const coordinatesQuerySchema = z.object({
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
});

export const weatherQuerySchema = z.union([cityQuerySchema, coordinatesQuerySchema], {
  error: `expected city (1 to ${LIMITS.cityLength} characters), or lat (-90 to 90) and lon (-180 to 180)`,
});

export type ForecastDay = z.infer<typeof forecastDaySchema>;
