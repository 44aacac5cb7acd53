import type { Session } from '../auth/sessionMiddleware.ts';
import type { Database } from '../database/pool.ts';
import { findRecords } from './recordRepository.ts';
import type { Entity, EntityRecord } from './recordSchemas.ts';
import { listChangedRecords } from './syncStateRepository.ts';

export const PULL_PAGE_SIZE = 500;

export type Change = { entity: Entity; id: string; record: EntityRecord<Entity> | null };

export type ChangePage = { cursor: number; hasMore: boolean; changes: Change[] };

/**
 * Records are read after their versions, without a snapshot. One that changes in between is delivered in its
 * newer state, and once more under its newer version.
 */
export async function pullChanges(database: Database, session: Session, since: number): Promise<ChangePage> {
  // An idle pull needs no query beyond the one that found its session.
  if (since >= session.syncVersion) return { cursor: since, hasMore: false, changes: [] };

  const changedRecords = await listChangedRecords(database, session.userId, since, PULL_PAGE_SIZE + 1);
  const page = changedRecords.slice(0, PULL_PAGE_SIZE);
  const recordsByKey = new Map<string, EntityRecord<Entity>>();
  for (const entity of new Set(page.map((change) => change.entity))) {
    const ids = page.filter((change) => change.entity === entity).map(({ id }) => id);
    for (const record of await findRecords(database, session.userId, entity, ids)) {
      recordsByKey.set(`${entity}/${record.id}`, record);
    }
  }

  return {
    cursor: page.at(-1)?.version ?? since,
    hasMore: changedRecords.length > page.length,
    changes: page.map(({ entity, id }) => ({
      entity,
      id,
      record: recordsByKey.get(`${entity}/${id}`) ?? null,
    })),
  };
}
