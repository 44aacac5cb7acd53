import { ZodError, type z } from 'zod';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError, createValidationError } from '../http/apiError.ts';
import { applyEdit, type Edit } from './applyEdit.ts';
import type { pushResponseSchema } from './schemas.ts';
import { withUserLock, type UserTransaction } from './userTransaction.ts';

export type EditResult = z.infer<typeof pushResponseSchema>['results'][number];

async function applyOrRejectEdit(transaction: UserTransaction, edit: Edit): Promise<EditResult> {
  try {
    await applyEdit(transaction, edit);
    return { status: 'applied' };
  } catch (error) {
    const rejection = error instanceof ZodError ? createValidationError(error) : error;
    if (!(rejection instanceof ApiError)) throw error;
    return { status: 'rejected', error: rejection.toDetail() };
  }
}

/** Applies the edits in order, in one transaction. A rejected edit does not stop the others. */
export function pushEdits(
  dependencies: AppDependencies,
  userId: string,
  edits: Edit[],
): Promise<EditResult[]> {
  return withUserLock(dependencies, userId, async (transaction) => {
    const results: EditResult[] = [];
    for (const edit of edits) results.push(await applyOrRejectEdit(transaction, edit));
    return results;
  });
}
