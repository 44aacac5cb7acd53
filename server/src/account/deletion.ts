import { z } from 'zod';
import type { AppDependencies } from '../dependencies.ts';
import { defineJob, enqueueJob } from '../jobs/job.ts';
import { deleteUserFiles } from '../media/imageStore.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import {
  deleteSignInTokensOfUser,
  deleteUserRow,
  listUserIdsPendingDeletion,
  markDeletionRequested,
  revokeAllShareLinks,
} from './accountRepository.ts';

/** The row goes last: while it exists, the next run finds the account again. */
async function purgeAccount({ pool, mediaStorage }: AppDependencies, userId: string): Promise<void> {
  await deleteUserFiles(mediaStorage, userId);
  await deleteUserRow(pool, userId);
}

/** Runs after each deletion, and hourly for any account whose purge failed. */
export const purgeDeletedAccountsJob = defineJob({
  name: 'purge_deleted_accounts',
  payloadSchema: z.object({}),
  maxAttempts: 3,
  schedule: '20 * * * *',
  async run(dependencies) {
    for (const userId of await listUserIdsPendingDeletion(dependencies.pool)) {
      await purgeAccount(dependencies, userId).catch((error: unknown) =>
        dependencies.logger.error({ err: error, userId }, 'Account purge failed; the next run retries it'),
      );
    }
  },
});

/** From the commit on, every session answers `account_deleted` and no job can write for the user. */
export function requestAccountDeletion(dependencies: AppDependencies, userId: string): Promise<void> {
  return withUserLock(dependencies, userId, async ({ client, now }) => {
    await markDeletionRequested(client, userId, now);
    await revokeAllShareLinks(client, userId, now);
    await deleteSignInTokensOfUser(client, userId);
    await enqueueJob(client, purgeDeletedAccountsJob, {});
  });
}
