import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Edit } from '../../src/sync/applyEdit.ts';
import { RECORD_SCHEMAS, type Entity } from '../../src/sync/recordSchemas.ts';
import { createDeletion, createUpsert, pullChanges, pushEdit } from '../support/apiCalls.ts';
import { createTestServer, type TestServer, type TestUser } from '../support/testServer.ts';
import {
  createResources,
  createSampleRequest,
  OPERATIONS,
  sendRequest,
  type Resources,
} from './sampleRequests.ts';

let server: TestServer;
let owner: TestUser;
let ownerResources: Resources;

beforeEach(async () => {
  server = await createTestServer();
  owner = await server.signIn();
  ownerResources = await createResources(owner);
});

it('requires a session for exactly the operations that are not public', async () => {
  const refusedNames: string[] = [];
  for (const operation of OPERATIONS) {
    const request = createSampleRequest(operation, ownerResources);
    const { status } = await sendRequest(server.anonymousClient, operation, request);
    if (status === 401) refusedNames.push(operation.name);
  }

  expect(refusedNames).toEqual(OPERATIONS.filter(({ isPublic }) => !isPublic).map(({ name }) => name));
});

describe('a second user', () => {
  let otherUser: TestUser;
  let otherResources: Resources;

  beforeEach(async () => {
    otherUser = await server.signIn();
    otherResources = await createResources(otherUser);
  });

  /** The second user's own request, once for each id or key in it, with that one replaced by the owner's. */
  function createCrossUserVariants<Request>(createRequest: (resources: Resources) => Request) {
    return Object.entries(ownerResources)
      .map(([name, value]) => ({ name, value, request: createRequest({ ...otherResources, [name]: value }) }))
      .filter(({ value, request }) => JSON.stringify(request).includes(value));
  }

  const privateOperations = OPERATIONS.filter(({ isPublic }) => !isPublic);

  it.each(privateOperations)('can use $name only with their own records and images', async (operation) => {
    const { cursor } = await pullChanges(owner);
    const variants = createCrossUserVariants((resources) => createSampleRequest(operation, resources));

    for (const { name, request } of variants) {
      expect((await sendRequest(otherUser.client, operation, request)).status, name).toBe(404);
    }
    const ownRequest = createSampleRequest(operation, otherResources);

    expect((await sendRequest(otherUser.client, operation, ownRequest)).ok).toBe(true);
    expect((await pullChanges(owner, cursor)).changes).toEqual([]);
  });

  it('pulls none of the owner’s ids or keys', async () => {
    const pulledText = JSON.stringify(await pullChanges(otherUser));

    expect(Object.values(ownerResources).filter((value) => pulledText.includes(value))).toEqual([]);
  });

  it('cannot delete any of the owner’s records', async () => {
    const { cursor } = await pullChanges(owner);

    for (const entity of Object.keys(RECORD_SCHEMAS) as Entity[]) {
      const outcome = await pushEdit(otherUser, createDeletion(entity, ownerResources[`${entity}Id`]));
      expect(outcome, entity).not.toBe('applied');
    }

    expect((await pullChanges(owner, cursor)).changes).toEqual([]);
  });

  const createEntryFields = ({ itemId, outfitId }: Resources) => ({
    date: '2027-01-15',
    itemIds: [itemId],
    outfitId,
  });
  const createOutfitFields = ({ itemId, secondItemId, collageImageKey }: Resources) => ({
    name: 'Weekend',
    itemIds: [itemId, secondItemId],
    collageImageKey,
  });

  it.each<[string, (resources: Resources) => Edit]>([
    ['the user', ({ userId }) => createUpsert('user', userId, { units: 'F' })],
    ['a closet', ({ closetId }) => createUpsert('closet', closetId, { name: 'Attic' })],
    ['a label', ({ labelId }) => createUpsert('label', labelId, { name: 'Work' })],
    [
      'an item',
      ({ itemId, closetId, labelId }) => createUpsert('item', itemId, { closetId, labelIds: [labelId] }),
    ],
    ['an outfit', (resources) => createUpsert('outfit', resources.outfitId, createOutfitFields(resources))],
    ['a new outfit', (resources) => createUpsert('outfit', randomUUID(), createOutfitFields(resources))],
    [
      'a collage layout',
      ({ outfitId, itemId }) =>
        createUpsert('outfit', outfitId, {
          collageLayout: {
            backgroundColor: '#FFFFFF',
            placements: [{ itemId, x: 0, y: 0, width: 1, rotation: 0 }],
          },
        }),
    ],
    ['a wear log', (resources) => createUpsert('wearLog', resources.wearLogId, createEntryFields(resources))],
    ['a new wear log', (resources) => createUpsert('wearLog', randomUUID(), createEntryFields(resources))],
    [
      'a plan',
      (resources) => createUpsert('outfitPlan', resources.outfitPlanId, createEntryFields(resources)),
    ],
    [
      'a person photo',
      ({ personPhotoId, personImageKey: imageKey }) =>
        createUpsert('personPhoto', personPhotoId, { imageKey }),
    ],
    [
      'a new person photo',
      ({ personImageKey: imageKey }) => createUpsert('personPhoto', randomUUID(), { imageKey }),
    ],
    [
      'a preference',
      ({ notificationPrefId }) => createUpsert('notificationPref', notificationPrefId, { push: false }),
    ],
  ])('can edit %s only with their own records and images', async (_name, createEdit) => {
    for (const { name, request } of createCrossUserVariants(createEdit)) {
      expect(await pushEdit(otherUser, request), name).toBe('not_found');
    }

    expect(await pushEdit(otherUser, createEdit(otherResources))).toBe('applied');
  });
});
