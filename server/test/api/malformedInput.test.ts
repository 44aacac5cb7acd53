import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { Response } from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.ts';
import { pullResponseSchema } from '../../src/sync/schemas.ts';
import { WRITABLE_FIELD_SCHEMAS, type WritableEntity } from '../../src/sync/writableFieldSchemas.ts';
import { createDeletion, createUpsert, pushEdits } from '../support/apiCalls.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';
import {
  createResources,
  createSampleRequest,
  getUrlPath,
  OPERATIONS,
  sendRequest,
  type Resources,
} from './sampleRequests.ts';

/** No field accepts any of these. */
const INVALID_TEXTS = ['a\0b', 'a'.repeat(5000)];
const INVALID_VALUES = {
  params: INVALID_TEXTS,
  form: INVALID_TEXTS,
  query: [...INVALID_TEXTS, ['a', 'b']],
  body: [...INVALID_TEXTS, 'a\ud800', true, -1e300, { a: 1 }, [[null]]],
};

const INVALID_JSON_BODIES = ['', '{', 'null', '[]', '{}', `{"a":"${'a'.repeat(LIMITS.jsonBodyBytes)}"}`];

let user: TestUser;
let resources: Resources;

beforeEach(async () => {
  user = await createTestUser();
  resources = await createResources(user);
});

function expectClientError({ status }: Response, description: string): void {
  expect(Math.floor(status / 100), `status ${status} for ${description.slice(0, 100)}`).toBe(4);
}

it('answers 4xx to an invalid value in any parameter or field of any operation', async () => {
  for (const operation of OPERATIONS) {
    const sample = createSampleRequest(operation, resources);
    for (const part of ['params', 'query', 'body', 'form'] as const) {
      for (const name of Object.keys(sample[part] ?? {})) {
        for (const value of INVALID_VALUES[part]) {
          const request = { ...sample, [part]: { ...sample[part], [name]: value } };
          const response = await sendRequest(user.client, operation, request);
          expectClientError(response, `${operation.name} with ${name} = ${JSON.stringify(value)}`);
        }
      }
    }
  }
});

it('answers 4xx to a malformed or oversized body in any operation that takes one', async () => {
  const contentTypes = [
    'application/json',
    'application/json; charset=x',
    'text/plain',
    'multipart/form-data; boundary=x',
  ];
  for (const operation of OPERATIONS) {
    const { params, body, form } = createSampleRequest(operation, resources);
    if (!body && !form) continue;
    for (const contentType of contentTypes) {
      for (const text of INVALID_JSON_BODIES) {
        const request = user.client[operation.method](getUrlPath(operation, params));
        expectClientError(
          await request.type(contentType).send(text),
          `${operation.name} with ${contentType} ${text}`,
        );
      }
    }
  }
});

it('answers 400 to invalid percent-encoding in any path parameter', async () => {
  for (const { name, method, path } of OPERATIONS.filter(({ path }) => path.includes('{'))) {
    expect((await user.client[method](path.replace(/\{\w+\}/, '%E0%A4%A'))).status, name).toBe(400);
  }
});

it('answers 413 to a JSON body above 1 MB', async () => {
  const response = await user.client.post('/sync').type('json').send(INVALID_JSON_BODIES.at(-1));

  expect([response.status, response.body.error.code]).toEqual([413, 'payload_too_large']);
});

it('answers 400 to more than 500 edits', async () => {
  const edits = Array.from({ length: LIMITS.editsPerSync + 1 }, () => createDeletion('label', randomUUID()));

  expect((await user.client.post('/sync').send({ edits })).status).toBe(400);
});

it('applies or rejects any value of any writable field, and then delivers valid records', async () => {
  const targets = Object.entries(WRITABLE_FIELD_SCHEMAS).flatMap(([entity, schema]) =>
    Object.keys(schema.shape).map((field) => ({ entity: entity as WritableEntity, field })),
  );
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.maxSafeInteger(),
    fc.constantFrom(...INVALID_VALUES.body, '0001-01-01', '9999-12-31', 2 ** 31, []),
  );
  const timeArbitrary = fc.constantFrom(new Date(), '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z');
  const editArbitrary = fc
    .tuple(fc.constantFrom(...targets), valueArbitrary, timeArbitrary, fc.boolean())
    .map(([{ entity, field }, value, time, isNew]) =>
      createUpsert(entity, isNew ? randomUUID() : resources[`${entity}Id`], { [field]: value }, time),
    );

  for (const seed of [1, 2, 3]) {
    await pushEdits(user, ...fc.sample(editArbitrary, { seed, numRuns: LIMITS.editsPerSync }));
  }

  expect(pullResponseSchema.safeParse((await user.client.get('/sync')).body).error).toBeUndefined();
});
