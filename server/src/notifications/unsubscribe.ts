import type { AppDependencies } from '../dependencies.ts';
import { updateRecord } from '../sync/recordRepository.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import { findEmailSubscription, type Subscription } from './notificationRepository.ts';

/** Turns email off for the token's notification type. Resolves to null for an unknown token. */
export async function unsubscribeFromEmail(
  dependencies: AppDependencies,
  unsubscribeToken: string,
): Promise<Subscription | null> {
  const subscription = await findEmailSubscription(dependencies.pool, unsubscribeToken);
  if (!subscription) return null;

  await withUserLock(dependencies, subscription.userId, (transaction) =>
    updateRecord(transaction, 'notificationPref', subscription.prefId, { email: false }),
  );
  return { ...subscription, isEnabled: false };
}
