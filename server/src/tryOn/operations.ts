import type { Operation } from '../openapi/operationParts.ts';

export const tryOnOperations: Operation[] = [];
