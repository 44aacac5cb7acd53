import type { TestUser } from '../support/testServer.ts';

/** Resolves to the token. */
export async function shareOutfit({ client }: Pick<TestUser, 'client'>, outfitId: string): Promise<string> {
  return (await client.post(`/outfits/${outfitId}/share`).expect(200)).body.token;
}
