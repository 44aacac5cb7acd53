import type { Operation } from '../openapi/operationParts.ts';

export const accountOperations: Operation[] = [];
