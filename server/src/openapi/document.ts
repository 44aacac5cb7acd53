import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { accountOperations } from '../account/operations.ts';
import { authOperations } from '../auth/operations.ts';
import { healthOperations } from '../health/operations.ts';
import { itemOperations } from '../items/operations.ts';
import { LIMITS } from '../limits.ts';
import { mediaOperations } from '../media/operations.ts';
import { notificationOperations } from '../notifications/operations.ts';
import { sharingOperations } from '../sharing/operations.ts';
import { stylistOperations } from '../stylist/operations.ts';
import { syncOperations } from '../sync/operations.ts';
import { WRITABLE_FIELD_SCHEMAS } from '../sync/writableFieldSchemas.ts';
import { tryOnOperations } from '../tryOn/operations.ts';
import { weatherOperations } from '../weather/operations.ts';
import { errorResponseSchema } from './commonSchemas.ts';
import { describeJsonResponse } from './operationParts.ts';

const operations = [
  ...healthOperations,
  ...authOperations,
  ...syncOperations,
  ...mediaOperations,
  ...itemOperations,
  ...sharingOperations,
  ...weatherOperations,
  ...stylistOperations,
  ...tryOnOperations,
  ...notificationOperations,
  ...accountOperations,
];

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('schemas', 'Limits', {
    type: 'object',
    properties: Object.fromEntries(Object.entries(LIMITS).map(([name, value]) => [name, { const: value }])),
    required: Object.keys(LIMITS),
  });
  for (const operation of operations) {
    const errorResponse = describeJsonResponse('An error', errorResponseSchema);
    registry.registerPath({ ...operation, responses: { ...operation.responses, default: errorResponse } });
  }

  const writableFieldsSchema = z.object(WRITABLE_FIELD_SCHEMAS).meta({ id: 'WritableFields' });
  return new OpenApiGeneratorV31([...registry.definitions, writableFieldsSchema]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Hemline API', version: '1.0.0' },
    security: [{ sessionToken: [] }],
  });
}
