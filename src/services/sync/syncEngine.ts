import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ErrorCode, User } from '../../types/records';
import { getResponseData, type ApiClient } from '../api/apiClient';
import { entityValues } from '../api/schema';
import {
  discardStaleCheckpoint,
  readCheckpoint,
  readEdits,
  readRecords,
  writeChanges,
  writeEdits,
} from '../cache/recordCache';
import type { UserStorage } from '../cache/userStorage';
import { correctEditTimes, selectNextBatch, toRequestEdit, type ClockReading } from './outgoingEdits';
import { applyPendingEdits, type LocalEdit, type QueuedEdit } from './pendingEdits';
import { applyChanges, type RecordTables } from './recordTables';

export type EditRequest = Omit<LocalEdit, 'updatedAt'>;

type SyncSources = {
  serverRecords: RecordTables;
  edits: readonly QueuedEdit[];
  /** Shown on screen but not queued: deletions whose Undo is still offered. */
  stagedEdits: readonly LocalEdit[];
};

export type SyncState = SyncSources & {
  /** `serverRecords` with `edits` and `stagedEdits` applied. */
  records: RecordTables;
  hasSynced: boolean;
};

export type SyncEngine = {
  store: StoreApi<SyncState>;
  enqueueEdits: (requests: readonly EditRequest[]) => void;
  stageEdits: (requests: readonly EditRequest[]) => { commit: () => void; rollBack: () => void };
  /** Pulls, pushes the queue, and pulls its effect. Calls must not overlap; the scheduler ensures that. */
  runSync: () => Promise<void>;
};

export type SyncEngineOptions = {
  apiClient: ApiClient;
  storage: UserStorage;
  /** Stands for the user record until the first pull delivers it. */
  user: User;
  /** Aborted at sign-out, so that no request of this user is sent with the next user's token. */
  signal: AbortSignal;
  onEditsRejected: (errorCodes: ErrorCode[]) => void;
  getDeviceTimeMs?: () => number;
};

function deriveRecords({ serverRecords, edits, stagedEdits }: SyncSources): RecordTables {
  return applyPendingEdits(serverRecords, [...edits, ...stagedEdits]);
}

function loadState(storage: UserStorage, user: User): SyncState {
  const cachedRecords = readRecords(storage);
  const serverRecords = cachedRecords.user.has(user.id)
    ? cachedRecords
    : applyChanges(cachedRecords, [{ entity: 'user', id: user.id, record: user }]);
  const sources = { serverRecords, edits: readEdits(storage), stagedEdits: [] };
  return { ...sources, records: deriveRecords(sources), hasSynced: readCheckpoint(storage).hasSynced };
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { apiClient, storage, user, signal, onEditsRejected, getDeviceTimeMs = Date.now } = options;
  discardStaleCheckpoint(storage);
  const store = createStore(() => loadState(storage, user));
  let { cursor, serverTimeMs: latestServerTimeMs } = readCheckpoint(storage);
  let lastSequenceNumber = store.getState().edits.at(-1)?.sequenceNumber ?? 0;

  function updateState(update: Partial<SyncState>): Promise<void> {
    const previousState = store.getState();
    const state = { ...previousState, ...update };
    const pendingWrite = writeEdits(storage, previousState.edits, state.edits);
    store.setState({ ...state, records: update.records ?? deriveRecords(state) });
    return pendingWrite;
  }

  function addTimestamps(requests: readonly EditRequest[]): LocalEdit[] {
    const updatedAt = new Date(getDeviceTimeMs()).toISOString();
    return requests.map((request) => ({ ...request, updatedAt }));
  }

  function createQueuedEdits(requests: readonly EditRequest[]): QueuedEdit[] {
    return addTimestamps(requests).map((edit) => ({
      ...edit,
      sequenceNumber: ++lastSequenceNumber,
      lowerBoundMs: latestServerTimeMs,
    }));
  }

  async function pullPage(): Promise<ClockReading & { hasMore: boolean }> {
    const page = await getResponseData(apiClient.GET('/sync', { params: { query: { since: cursor } } }));
    const clock = { serverTimeMs: Date.parse(page.serverTime), deviceTimeMs: getDeviceTimeMs() };
    latestServerTimeMs = Math.max(latestServerTimeMs, clock.serverTimeMs);

    const state = store.getState();
    // A newer server can send an entity that this build does not know.
    const changes = page.changes.filter((change) => entityValues.includes(change.entity));
    const hasSynced = state.hasSynced || !page.hasMore;
    const edits = page.hasMore ? state.edits : state.edits.filter((edit) => !edit.isAcknowledged);
    cursor = page.cursor;
    if (changes.length > 0 || hasSynced !== state.hasSynced || edits.length !== state.edits.length) {
      await Promise.all([
        writeChanges(storage, changes, { cursor, hasSynced, serverTimeMs: latestServerTimeMs }),
        updateState({ serverRecords: applyChanges(state.serverRecords, changes), edits, hasSynced }),
      ]);
    }
    return { ...clock, hasMore: page.hasMore };
  }

  async function pullChanges(): Promise<ClockReading> {
    let page = await pullPage();
    while (page.hasMore && !signal.aborted) page = await pullPage();
    return page;
  }

  async function pushBatch(batch: QueuedEdit[]): Promise<void> {
    const body = { edits: batch.map(toRequestEdit) };
    const { results } = await getResponseData(apiClient.POST('/sync', { body }));
    const resultsByEdit = new Map(batch.map((edit, index) => [edit, results[index]]));
    const { edits, records } = store.getState();
    const hasRejections = results.some((result) => result.status === 'rejected');
    await updateState({
      edits: edits
        .filter((edit) => resultsByEdit.get(edit)?.status !== 'rejected')
        .map((edit) => (resultsByEdit.has(edit) ? { ...edit, isAcknowledged: true } : edit)),
      records: hasRejections ? undefined : records,
    });
    const errorCodes = results
      .filter((result, index) => result.status === 'rejected' && !batch[index]?.isAutomatic)
      .map((result) => result.error?.code ?? 'invalid_request');
    if (errorCodes.length > 0 && !signal.aborted) onEditsRejected(errorCodes);
  }

  async function pushEdits(clock: ClockReading): Promise<void> {
    const edits = correctEditTimes(store.getState().edits, clock);
    for (const edit of edits) latestServerTimeMs = Math.max(latestServerTimeMs, Date.parse(edit.updatedAt));
    await updateState({ edits, records: store.getState().records });

    let batch = selectNextBatch(store.getState().edits);
    while (batch.length > 0 && !signal.aborted) {
      await pushBatch(batch);
      batch = selectNextBatch(store.getState().edits);
    }
  }

  return {
    store,
    enqueueEdits: (requests) => {
      if (requests.length === 0) return;
      const { edits, records } = store.getState();
      const newEdits = createQueuedEdits(requests);
      void updateState({ edits: [...edits, ...newEdits], records: applyPendingEdits(records, newEdits) });
    },
    stageEdits: (requests) => {
      const newEdits = addTimestamps(requests);
      const getOtherEdits = (): LocalEdit[] =>
        store.getState().stagedEdits.filter((edit) => !newEdits.includes(edit));
      void updateState({ stagedEdits: [...store.getState().stagedEdits, ...newEdits] });
      return {
        rollBack: () => void updateState({ stagedEdits: getOtherEdits() }),
        commit: () => {
          const edits = [...store.getState().edits, ...createQueuedEdits(requests)];
          void updateState({ stagedEdits: getOtherEdits(), edits });
        },
      };
    },
    runSync: async () => {
      const clock = await pullChanges();
      if (store.getState().edits.length === 0 || signal.aborted) return;
      await pushEdits(clock);
      if (!signal.aborted) await pullChanges();
    },
  };
}
