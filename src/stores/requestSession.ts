import { getCalendars, getLocales } from 'expo-localization';
import { getResponseData, type ApiClient } from '../services/api/apiClient';
import { hasErrorCode } from '../services/api/apiError';
import type { User } from '../types/records';

/** The user is stored with the token because the keychain survives a reinstall and the cache does not. */
export type StoredSession = { sessionToken: string; user: User };

/**
 * Exchanges a sign-in link's `token`, and sends the device's settings as the defaults of a new account. A phone
 * can report a time zone or a currency that the server refuses, so those are dropped in that order.
 */
export async function requestSession(apiClient: ApiClient, token: string): Promise<StoredSession> {
  const [locale] = getLocales();
  const units = locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C';
  const currency = locale.currencyCode ?? undefined;
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const verifyToken = (defaults: { timeZone?: string; currency?: string }): Promise<StoredSession> =>
    getResponseData(apiClient.POST('/auth/verify', { body: { token, units, ...defaults } }));

  for (const defaults of [{ timeZone, currency }, { currency }]) {
    try {
      return await verifyToken(defaults);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_request')) throw error;
    }
  }
  return verifyToken({});
}
