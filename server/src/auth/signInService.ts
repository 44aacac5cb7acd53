import { addMinutes } from 'date-fns';
import type { z } from 'zod';
import { withTransaction } from '../database/pool.ts';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { updateRecord } from '../sync/recordRepository.ts';
import { lockUser } from '../sync/userTransaction.ts';
import type { verifyRequestSchema, verifyResponseSchema } from './schemas.ts';
import { createSession } from './sessionRepository.ts';
import { createSignInEmail } from './signInContent.ts';
import {
  consumeSignInToken,
  deleteSignInToken,
  findRateLimitResetTime,
  insertSignInToken,
} from './signInTokenRepository.ts';
import { createToken } from './tokens.ts';
import { findOrCreateUser } from './users.ts';

/** Also the rate limit's window: an email counts toward the limit until its token expires. */
const TOKEN_LIFETIME_MINUTES = 15;
const EMAILS_PER_ADDRESS = 5;

function issueSignInToken(
  { pool, clock, config }: AppDependencies,
  email: string,
  ipAddress: string,
): Promise<string> {
  return withTransaction(pool, async (client) => {
    // The address may have no user row to lock.
    await client.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    const now = clock.now();
    const resetsAt =
      (await findRateLimitResetTime(client, 'email', email, EMAILS_PER_ADDRESS, now)) ??
      (await findRateLimitResetTime(client, 'ip_address', ipAddress, config.signInEmailsPerIp, now));
    if (resetsAt) throw new ApiError('rate_limited', 'Too many sign-in emails were requested', { resetsAt });

    const token = createToken();
    const expiresAt = addMinutes(now, TOKEN_LIFETIME_MINUTES);
    await insertSignInToken(client, { token, email, ipAddress, expiresAt });
    return token;
  });
}

export async function sendSignInLink(
  dependencies: AppDependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const { pool, config, mailer } = dependencies;
  const token = await issueSignInToken(dependencies, email, ipAddress);
  const linkUrl = `${config.publicBaseUrl}/auth/open?token=${token}`;
  try {
    await mailer.send(createSignInEmail(email, linkUrl, TOKEN_LIFETIME_MINUTES));
  } catch (error) {
    // An email that was not sent does not count toward the limit.
    await deleteSignInToken(pool, token);
    throw new ApiError('mail_unavailable', 'The sign-in email could not be sent', { cause: error });
  }
}

export function verifySignInToken(
  { pool, clock }: AppDependencies,
  { token, ...preferences }: z.infer<typeof verifyRequestSchema>,
): Promise<z.infer<typeof verifyResponseSchema>> {
  return withTransaction(pool, async (client) => {
    const now = clock.now();
    const email = await consumeSignInToken(client, token, now);
    if (!email) throw new ApiError('link_expired', 'The sign-in token is unknown, expired or already used');

    const { timeZone } = preferences;
    let user = await findOrCreateUser(client, { email, ...preferences }, now);
    if (timeZone && timeZone !== user.timeZone) {
      user = await lockUser(client, user.id, now, (transaction) =>
        updateRecord(transaction, 'user', transaction.userId, { timeZone }),
      );
    }
    return { sessionToken: await createSession(client, user.id, now), user };
  });
}
