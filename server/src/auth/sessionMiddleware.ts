import { addDays } from 'date-fns';
import type { Request, RequestHandler } from 'express';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError, createAccountDeletedError } from '../http/apiError.ts';
import { extendSession, findSession, SESSION_LIFETIME_DAYS } from './sessionRepository.ts';

export type Session = {
  id: string;
  userId: string;
  /** The user's last record version when the request arrived. */
  syncVersion: number;
};

const sessionsByRequest = new WeakMap<Request, Session>();

/** Answers 401 unless the request carries the bearer token of a live session. */
export function createSessionMiddleware({ pool, clock }: AppDependencies): RequestHandler {
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token ? await findSession(pool, token) : null;
    const now = clock.now();
    if (!session || session.expiresAt <= now) {
      throw new ApiError('unauthorized', 'The Authorization header has no valid session token');
    }
    if (session.userId === null) throw createAccountDeletedError();

    const isExtendedToday = session.expiresAt > addDays(now, SESSION_LIFETIME_DAYS - 1);
    if (!isExtendedToday) await extendSession(pool, session.id, now);
    sessionsByRequest.set(request, session);
    next();
  };
}

export function getSession(request: Request): Session {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error(`Route ${request.route?.path} does not use the session middleware`);
  return session;
}

export function getUserId(request: Request): string {
  return getSession(request).userId;
}
