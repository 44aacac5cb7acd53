import { randomBytes, randomUUID } from 'node:crypto';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { getRecord, insertRecord, listRecords, updateRecord } from '../sync/recordRepository.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import type { ShareResponse } from './schemas.ts';

/** 128 bits, which are 22 characters in base64url. */
const TOKEN_BYTE_COUNT = 16;

export function getShareUrl(publicBaseUrl: string, token: string): string {
  return `${publicBaseUrl}/s/${token}`;
}

/** An outfit has at most one active link, so a repeated request returns the same one. */
export function createShareLink(
  dependencies: AppDependencies,
  userId: string,
  outfitId: string,
): Promise<ShareResponse> {
  return withUserLock(dependencies, userId, async (transaction) => {
    const { client } = transaction;
    await getRecord(client, userId, 'outfit', outfitId);
    const condition = 'outfit_id = $2 and revoked_at is null';
    const [activeLink] = await listRecords(client, userId, 'shareLink', condition, [outfitId]);
    if (activeLink) return { token: activeLink.token, url: activeLink.url };

    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const url = getShareUrl(dependencies.config.publicBaseUrl, token);
    await insertRecord(transaction, 'shareLink', randomUUID(), { token, url, outfitId, revokedAt: null });
    return { token, url };
  });
}

export function revokeShareLink(dependencies: AppDependencies, userId: string, token: string): Promise<void> {
  return withUserLock(dependencies, userId, async (transaction) => {
    const [link] = await listRecords(transaction.client, userId, 'shareLink', 'token = $2', [token]);
    if (!link) throw new ApiError('not_found', 'No share link has this token');
    if (link.revokedAt !== null) return;
    await updateRecord(transaction, 'shareLink', link.id, { revokedAt: transaction.now.toISOString() });
  });
}
