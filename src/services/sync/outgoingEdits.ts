import { LIMITS } from '../../domain/limits';
import type { Schemas } from '../../types/records';
import type { QueuedEdit } from './pendingEdits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The two clocks, read at the same moment. */
export type ClockReading = { serverTimeMs: number; deviceTimeMs: number };

/**
 * Converts `updatedAt` to the server's clock, once per edit, so that a replay carries the same value.
 * Whatever the device's clock did meanwhile, the result is later than everything the device had pulled
 * when the edit was made, and later than its previous edit of the same record.
 */
export function correctEditTimes(edits: readonly QueuedEdit[], clock: ClockReading): QueuedEdit[] {
  const previousTimesMs = new Map<string, number>();
  return edits.map((queuedEdit) => {
    const { lowerBoundMs, ...edit } = queuedEdit;
    if (lowerBoundMs === undefined) {
      previousTimesMs.set(edit.id, Date.parse(edit.updatedAt));
      return queuedEdit;
    }
    const ageMs = Math.max(0, clock.deviceTimeMs - Date.parse(edit.updatedAt));
    const earliestMs = Math.max(lowerBoundMs, previousTimesMs.get(edit.id) ?? 0) + 1;
    const timeMs = Math.max(clock.serverTimeMs - ageMs, earliestMs);
    previousTimesMs.set(edit.id, timeMs);
    return { ...edit, updatedAt: new Date(timeMs).toISOString() };
  });
}

export function toRequestEdit({ entity, id, operation, fields, updatedAt }: QueuedEdit): Schemas['Edit'] {
  return { entity, id, operation, fields, updatedAt };
}

/** The oldest time-corrected, unacknowledged edits that fit in one request. */
export function selectNextBatch(edits: readonly QueuedEdit[]): QueuedEdit[] {
  const batch: QueuedEdit[] = [];
  let byteCount = 0;
  for (const edit of edits) {
    if (edit.isAcknowledged || edit.lowerBoundMs !== undefined) continue;
    byteCount += JSON.stringify(edit).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    const isFull = batch.length === LIMITS.editsPerSync || byteCount > LIMITS.jsonBodyBytes;
    if (isFull && batch.length > 0) break;
    batch.push(edit);
  }
  return batch;
}
