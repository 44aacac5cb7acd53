import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDeletion,
  createUpsert,
  pullChanges,
  pullRecord,
  pushEdit,
  pushEdits,
} from '../support/apiCalls.ts';
import { createItem } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

const NOW_MS = Date.parse('2027-01-15T12:00:00Z');
const MINUTES_PER_YEAR = 365 * 24 * 60;

let user: TestUser;
let itemId: string;

beforeEach(async () => {
  user = await createTestUser();
  user.server.clock.setTime(new Date(NOW_MS));
  itemId = (await createItem(user)).id;
});

/** `minute` is relative to the server's time at the start of the test. */
function createItemEdit(fields: Record<string, unknown>, minute = 0, id = itemId) {
  return createUpsert('item', id, fields, new Date(NOW_MS + minute * 60_000));
}

const pullItem = (id = itemId) => pullRecord(user, 'item', id);

describe('conflicting edits', () => {
  it('keeps the later edit although it arrives first', async () => {
    await pushEdits(user, createItemEdit({ brand: 'Later' }, -1), createItemEdit({ brand: 'Earlier' }, -2));

    expect(await pullItem()).toMatchObject({ brand: 'Later' });
  });

  it('keeps both edits when they set different fields', async () => {
    await pushEdits(user, createItemEdit({ brand: 'Tidewell' }, -1), createItemEdit({ price: 6000 }, -2));

    expect(await pullItem()).toMatchObject({ brand: 'Tidewell', price: 6000 });
  });

  it('keeps the second of two edits with the same time', async () => {
    await pushEdits(user, createItemEdit({ brand: 'First' }), createItemEdit({ brand: 'Second' }));

    expect(await pullItem()).toMatchObject({ brand: 'Second' });
  });

  it('does not let a clock that is a year ahead block later edits', async () => {
    await pushEdit(user, createItemEdit({ brand: 'Ahead' }, MINUTES_PER_YEAR));
    user.server.clock.advance(60_000);

    await pushEdit(user, createItemEdit({ brand: 'Later' }, 1));

    expect(await pullItem()).toMatchObject({ brand: 'Later' });
  });

  it('ends with each field’s latest edit in any order of arrival, with repeats', async () => {
    const { originalImageKey } = (await pullItem())!;
    const fieldNames = ['name', 'brand', 'notes'];
    const arrivalsArbitrary = fc
      .array(fc.subarray(fieldNames, { minLength: 1 }), { minLength: 1, maxLength: 8 })
      .map((fieldLists) => fieldLists.map((names, index) => ({ names, minute: index - 100 })))
      .chain((edits) => fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 }));

    const property = fc.asyncProperty(arrivalsArbitrary, async (arrivals) => {
      const { id } = await createItem(user, { originalImageKey, cutoutImageKey: null });
      const getFields = ({ names, minute }: (typeof arrivals)[number]) =>
        Object.fromEntries(names.map((name) => [name, `Edit ${minute}`]));

      await pushEdits(user, ...arrivals.map((edit) => createItemEdit(getFields(edit), edit.minute, id)));

      const editsByTime = arrivals.toSorted((left, right) => left.minute - right.minute);
      expect(await pullItem(id)).toMatchObject(Object.assign({}, ...editsByTime.map(getFields)));
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('a replayed edit', () => {
  it('changes nothing', async () => {
    const closetId = randomUUID();
    const edits = [
      createUpsert('closet', closetId, { name: 'Attic' }),
      createItemEdit({ closetId }),
      createDeletion('closet', user.closetId),
    ];
    await pushEdits(user, ...edits);
    const { cursor } = await pullChanges(user);

    const results = await pushEdits(user, ...edits);

    expect(results).toEqual(edits.map(() => ({ status: 'applied' })));
    expect((await pullChanges(user, cursor)).changes).toEqual([]);
  });

  it('does not overwrite a later edit when its time is in the future', async () => {
    const futureEdit = createItemEdit({ brand: 'Ahead' }, MINUTES_PER_YEAR);
    await pushEdit(user, futureEdit);
    user.server.clock.advance(120_000);
    await pushEdit(user, createItemEdit({ brand: 'Later' }, 1));

    await pushEdit(user, futureEdit);

    expect(await pullItem()).toMatchObject({ brand: 'Later' });
  });
});

describe('a deletion', () => {
  it('is not undone by a later edit', async () => {
    await pushEdit(user, createDeletion('item', itemId));

    const outcome = await pushEdit(user, createItemEdit({ brand: 'Tidewell' }, 5));

    expect([outcome, await pullItem()]).toEqual(['applied', undefined]);
  });

  it('holds when it arrives before the record’s creation', async () => {
    const id = randomUUID();

    await pushEdits(user, createDeletion('label', id), createUpsert('label', id, { name: 'Work' }));

    expect(await pullRecord(user, 'label', id)).toBeUndefined();
  });
});

describe('a rejected edit', () => {
  it('does not stop the edits after it', async () => {
    const results = await pushEdits(user, createItemEdit({ price: -1 }), createItemEdit({ price: 6000 }));

    expect(results).toMatchObject([
      { status: 'rejected', error: { code: 'invalid_request', message: expect.stringContaining('price') } },
      { status: 'applied' },
    ]);
  });

  it('changes none of its fields', async () => {
    await pushEdit(user, createItemEdit({ brand: 'Tidewell', labelIds: [randomUUID()] }));

    expect(await pullItem()).toMatchObject({ brand: null });
  });

  it.each([
    ['a field that is not writable', { originalImageKey: 'other' }],
    ['a status that only the server sets', { status: 'processing' }],
    ['a NUL character', { notes: 'a\0b' }],
    ['an unpaired surrogate', { notes: 'a\ud800' }],
    ['a date in the year 0', { purchasedOn: '0000-01-01' }],
  ])('results from %s', async (_name, fields) => {
    expect(await pushEdit(user, createItemEdit(fields))).toBe('invalid_request');
  });
});

it('stores text as it was typed', async () => {
  const notes = `<b>"Café"</b> '; drop table items; -- 👗 שלום =1+1 \\ {a,b}`;

  await pushEdit(user, createItemEdit({ notes }));

  expect(await pullItem()).toMatchObject({ notes });
});
