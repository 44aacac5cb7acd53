import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createApiClient, getResponseData, type ApiClient } from '../../src/services/api/apiClient';
import type { Entity, EntityRecord, Schemas, User, WritableFields } from '../../src/types/records';
import { createUniquePhoto, type Photo } from './photos';

/** A user seen through the API, for arranging records and reading what the server holds. */
export type Account = {
  user: User;
  apiClient: ApiClient;
  getRecords<E extends Entity>(entity: E): Promise<EntityRecord<E>[]>;
  /** Creates a record, or changes the record `id`. Returns the id. */
  saveRecord<E extends keyof WritableFields>(
    entity: E,
    fields: Partial<WritableFields[E]>,
    id?: string,
  ): Promise<string>;
  deleteRecord(entity: Entity, id: string): Promise<void>;
  /** Returns the media key. */
  uploadPhoto(photo: Photo, mediaType: Schemas['MediaType']): Promise<string>;
  /** Processes a photo into an active item in the first closet, then applies `fields`. Returns the id. */
  createItem(fields?: Partial<WritableFields['item']>, photo?: Photo): Promise<string>;
};

export async function openAccount(page: Page, serverUrl: string, signInToken: string): Promise<Account> {
  const apiClient = createApiClient(serverUrl);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { sessionToken, user } = await getResponseData(
    apiClient.POST('/auth/verify', { body: { token: signInToken, timeZone } }),
  );
  apiClient.setSession({ token: sessionToken, onUnauthorized: () => {} });

  async function pullChanges(since: number): Promise<Schemas['Change'][]> {
    const pull = await getResponseData(apiClient.GET('/sync', { params: { query: { since } } }));
    return pull.hasMore ? [...pull.changes, ...(await pullChanges(pull.cursor))] : pull.changes;
  }

  async function pushEdit(edit: Omit<Schemas['Edit'], 'updatedAt'>): Promise<void> {
    const edits = [{ ...edit, updatedAt: new Date().toISOString() }];
    const { results } = await getResponseData(apiClient.POST('/sync', { body: { edits } }));
    expect(results).toEqual([{ status: 'applied' }]);
  }

  const account: Account = {
    user,
    apiClient,

    async getRecords<E extends Entity>(entity: E) {
      const changes = (await pullChanges(0)).filter((change) => change.entity === entity && change.record);
      // The filter above narrows `record`, which TypeScript cannot follow for a generic entity.
      return changes.map((change) => change.record as EntityRecord<E>);
    },

    async saveRecord(entity, fields, id = randomUUID()) {
      await pushEdit({ entity, id, operation: 'upsert', fields });
      return id;
    },

    deleteRecord: (entity, id) => pushEdit({ entity, id, operation: 'delete' }),

    async uploadPhoto(photo, mediaType) {
      const response = await page.request.post(`${serverUrl}/media`, {
        headers: apiClient.getAuthHeaders(),
        multipart: { id: randomUUID(), mediaType, file: photo },
        failOnStatusCode: true,
      });
      return (await response.json()).key;
    },

    async createItem(fields, photo) {
      const id = randomUUID();
      const [closet] = await account.getRecords('closet');
      const originalImageKey = await account.uploadPhoto(photo ?? (await createUniquePhoto(page)), 'garment');
      await apiClient.POST('/items/{id}/process', {
        params: { path: { id } },
        body: {
          requestId: randomUUID(),
          closetId: closet?.id ?? '',
          originalImageKey,
          processingMode: 'single',
        },
      });
      const getStatus = async () => (await account.getRecords('item')).find((item) => item.id === id)?.status;
      await expect.poll(getStatus, { intervals: [100], timeout: 90_000 }).toBe('review');
      return account.saveRecord('item', { status: 'active', ...fields }, id);
    },
  };
  return account;
}
