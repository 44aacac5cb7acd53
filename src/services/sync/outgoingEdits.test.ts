import { LIMITS } from '../../domain/limits';
import { correctEditTimes, selectNextBatch, toRequestEdit } from './outgoingEdits';
import type { QueuedEdit } from './pendingEdits';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;
const serverTimeMs = Date.parse('2027-01-10T12:00:00Z');

function createEdit(deviceTimeMs: number, fields: Partial<QueuedEdit> = {}): QueuedEdit {
  const updatedAt = new Date(deviceTimeMs).toISOString();
  return { entity: 'item', id: 'item', operation: 'upsert', sequenceNumber: 1, updatedAt, ...fields };
}

function getCorrectedTimesMs(edits: QueuedEdit[], deviceTimeMs: number): number[] {
  return correctEditTimes(edits, { serverTimeMs, deviceTimeMs }).map((edit) => Date.parse(edit.updatedAt));
}

describe('correctEditTimes', () => {
  it.each([
    ['an hour behind', -60 * MINUTE_MS],
    ['a year ahead', YEAR_MS],
  ])('keeps an edit’s age when the device clock is %s', (_description, skewMs) => {
    const edit = createEdit(serverTimeMs + skewMs - 5 * MINUTE_MS, { lowerBoundMs: 0 });

    expect(getCorrectedTimesMs([edit], serverTimeMs + skewMs)).toEqual([serverTimeMs - 5 * MINUTE_MS]);
  });

  it('dates an edit after the last pull when the device clock jumped forward since', () => {
    const lowerBoundMs = serverTimeMs - MINUTE_MS;
    const edit = createEdit(serverTimeMs, { lowerBoundMs });

    expect(getCorrectedTimesMs([edit], serverTimeMs + YEAR_MS)).toEqual([lowerBoundMs + 1]);
  });

  it('orders two edits of one record made in the same millisecond', () => {
    const edit = createEdit(serverTimeMs, { lowerBoundMs: 0 });

    expect(getCorrectedTimesMs([edit, edit], serverTimeMs)).toEqual([serverTimeMs, serverTimeMs + 1]);
  });

  it('leaves an edit that was corrected before', () => {
    expect(getCorrectedTimesMs([createEdit(1000)], serverTimeMs + YEAR_MS)).toEqual([1000]);
  });
});

describe('selectNextBatch', () => {
  it('stays within the edit count limit', () => {
    const edits = Array.from({ length: LIMITS.editsPerSync + 1 }, () => createEdit(0));

    expect(selectNextBatch(edits)).toHaveLength(LIMITS.editsPerSync);
  });

  it('stays within the body size limit', () => {
    const edits = Array.from({ length: LIMITS.editsPerSync }, () =>
      createEdit(0, { fields: { notes: '衣'.repeat(1000) } }),
    );

    const body = JSON.stringify({ edits: selectNextBatch(edits).map(toRequestEdit) });

    expect(Buffer.byteLength(body)).toBeLessThan(LIMITS.jsonBodyBytes);
  });
});
