import type { AppDependencies } from '../dependencies.ts';
import { updateRecord } from '../sync/recordRepository.ts';
import { saveFieldTimes } from '../sync/syncStateRepository.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import { findEmailSubscription, type Subscription } from './notificationRepository.ts';

/** Turns email off for the token's notification type. Resolves to null for an unknown token. */
export async function unsubscribeFromEmail(
  dependencies: AppDependencies,
  unsubscribeToken: string,
): Promise<Subscription | null> {
  const subscription = await findEmailSubscription(dependencies.pool, unsubscribeToken);
  if (!subscription) return null;

  const { userId, prefId } = subscription;
  await withUserLock(dependencies, userId, async (transaction) => {
    await updateRecord(transaction, 'notificationPref', prefId, { email: false });
    // An earlier edit that a device has not sent yet must not turn email back on.
    await saveFieldTimes(transaction, 'notificationPref', prefId, ['email'], transaction.now);
  });
  return { ...subscription, isEnabled: false };
}
