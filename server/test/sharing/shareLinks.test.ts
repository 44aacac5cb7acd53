import { beforeEach, describe, expect, it } from 'vitest';
import type { RecordFields } from '../../src/sync/recordRepository.ts';
import { createDeletion, pullRecords, pushEdit } from '../support/apiCalls.ts';
import { createItem, createOutfit } from '../support/factories.ts';
import { createTestUser, TEST_PUBLIC_BASE_URL, type TestUser } from '../support/testServer.ts';
import { shareOutfit } from './shareOutfit.ts';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function createSharedOutfit(fields: Partial<RecordFields<'outfit'>> = {}) {
  const outfit = await createOutfit(user, fields);
  return { outfit, token: await shareOutfit(user, outfit.id) };
}

const getPublic = (path: string) => user.server.anonymousClient.get(path);

describe('POST /outfits/:id/share', () => {
  it('returns a 22-character token and its URL', async () => {
    const outfit = await createOutfit(user);

    const { body } = await user.client.post(`/outfits/${outfit.id}/share`);

    expect(body.token).toMatch(/^[\w-]{22}$/);
    expect(body.url).toBe(`${TEST_PUBLIC_BASE_URL}/s/${body.token}`);
  });

  it('creates one link for concurrent requests', async () => {
    const outfit = await createOutfit(user);

    const [token] = await Promise.all([shareOutfit(user, outfit.id), shareOutfit(user, outfit.id)]);

    expect(await pullRecords(user, 'shareLink')).toMatchObject([{ token, outfitId: outfit.id }]);
  });

  it('does not restore a revoked link', async () => {
    const { outfit, token } = await createSharedOutfit();
    await user.client.delete(`/share/${token}`);

    await shareOutfit(user, outfit.id);

    expect((await getPublic(`/s/${token}`)).status).toBe(410);
  });

  it('returns 404 for another user’s outfit', async () => {
    const outfit = await createOutfit(await user.server.signIn());

    expect((await user.client.post(`/outfits/${outfit.id}/share`)).status).toBe(404);
  });

  it('returns 401 without a session', async () => {
    const outfit = await createOutfit(user);

    expect((await user.server.anonymousClient.post(`/outfits/${outfit.id}/share`)).status).toBe(401);
  });
});

describe('DELETE /share/:token', () => {
  it('delivers the revocation through sync', async () => {
    const { token } = await createSharedOutfit();

    await user.client.delete(`/share/${token}`).expect(204);

    expect(await pullRecords(user, 'shareLink')).toMatchObject([{ token, revokedAt: expect.any(String) }]);
  });

  it('returns 204 for a link that is already revoked', async () => {
    const { token } = await createSharedOutfit();
    await user.client.delete(`/share/${token}`);

    expect((await user.client.delete(`/share/${token}`)).status).toBe(204);
  });

  it('returns 404 for another user’s link', async () => {
    const { token } = await createSharedOutfit();
    const otherUser = await user.server.signIn();

    expect((await otherUser.client.delete(`/share/${token}`)).status).toBe(404);
  });
});

describe('GET /s/:token', () => {
  it('shows the name and the item categories', async () => {
    const { token } = await createSharedOutfit({ name: 'Friday' });

    const { text } = await getPublic(`/s/${token}`);

    expect(text).toContain('Friday</h1>');
    expect(text).toContain('<li>Top</li><li>Bottom</li>');
  });

  it('gives chat previews the absolute URL of the image', async () => {
    const { token } = await createSharedOutfit();

    const { text } = await getPublic(`/s/${token}`);

    expect(text).toContain(`property="og:image" content="${TEST_PUBLIC_BASE_URL}/s/${token}/image"`);
  });

  it('shows markup in the name as text', async () => {
    const { token } = await createSharedOutfit({ name: '"><script>1</script> Café שלום 🥂' });

    const { text } = await getPublic(`/s/${token}`);

    expect(text).toContain('&quot;&gt;&lt;script&gt;1&lt;/script&gt; Café שלום 🥂</h1>');
    expect(text).not.toContain('<script');
  });

  it('reveals nothing else about the owner', async () => {
    const item = await createItem(user, { name: 'Private name', brand: 'Private brand' });
    const { outfit, token } = await createSharedOutfit({ itemIds: [item.id] });

    const { text } = await getPublic(`/s/${token}`);

    for (const value of [user.id, user.email, outfit.id, item.id, 'Private'])
      expect(text).not.toContain(value);
  });

  it.each(['unknown'.padEnd(22, '0'), 'short', '%00'])(
    'answers token %s like a revoked one',
    async (unknownToken) => {
      const { token } = await createSharedOutfit();
      await user.client.delete(`/share/${token}`);

      const [revoked, unknown] = [await getPublic(`/s/${token}`), await getPublic(`/s/${unknownToken}`)];

      expect(revoked.text).toContain('Link expired');
      expect([unknown.status, unknown.text]).toEqual([revoked.status, revoked.text]);
    },
  );
});

describe.each([
  ['page', ''],
  ['image', '/image'],
])('the shared %s', (_name, pathSuffix) => {
  /** The first view fills the server's image cache. */
  async function createViewedLink() {
    const { outfit, token } = await createSharedOutfit();
    const path = `/s/${token}${pathSuffix}`;
    return { outfit, token, path, response: await getPublic(path).expect(200) };
  }

  it('is neither cached nor indexed', async () => {
    const { response } = await createViewedLink();

    expect(response.headers).toMatchObject({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });

  it('returns 410 once the link is revoked', async () => {
    const { token, path } = await createViewedLink();

    await user.client.delete(`/share/${token}`);

    expect((await getPublic(path)).status).toBe(410);
  });

  it('returns 410 once the outfit is deleted', async () => {
    const { outfit, path } = await createViewedLink();

    await pushEdit(user, createDeletion('outfit', outfit.id));

    expect((await getPublic(path)).status).toBe(410);
  });

  it('returns 410 once the account is deleted', async () => {
    const { path } = await createViewedLink();

    await user.client.delete('/account').expect(204);

    expect((await getPublic(path)).status).toBe(410);
  });
});
