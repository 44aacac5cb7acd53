import { createApiClient, type Fetch } from '../../src/services/api/apiClient';
import { hasErrorCode } from '../../src/services/api/apiError';
import type { RecordTables } from '../../src/services/sync/recordTables';
import type { EditRequest } from '../../src/services/sync/syncEngine';
import type { ErrorCode, Schemas } from '../../src/types/records';
import { createMemoryStorage } from '../../test/createMemoryStorage';
import { openSyncEngine } from '../../test/openSyncEngine';
import type { Account } from './account';

/** Which step of a sync fails: the push before or after it reaches the server, or the pull that follows it. */
export type NetworkFault = 'pushRequest' | 'pushResponse' | 'finalPull';

/** The app's sync engine without its screens, with a skewed clock and a network that fails on demand. */
export type SyncDevice = {
  /** Every edit that reached the server, as it was sent. */
  deliveredEdits: Schemas['Edit'][];
  rejectionCodes: ErrorCode[];
  getRecords(): RecordTables;
  getQueueLength(): number;
  enqueueEdit(edit: EditRequest): void;
  runSync(fault?: NetworkFault): Promise<void>;
  restartApp(): Promise<void>;
};

/** Returns a device that has completed its first sync. */
export async function createSyncDevice(account: Account, clockSkewMs = 0): Promise<SyncDevice> {
  const deliveredEdits: Schemas['Edit'][] = [];
  const rejectionCodes: ErrorCode[] = [];
  let currentFault: NetworkFault | undefined;
  let hasPushed = false;

  const fetchWithFaults: Fetch = async (url, init) => {
    const isPush = init.method === 'POST';
    if (isPush ? currentFault === 'pushRequest' : currentFault === 'finalPull' && hasPushed) {
      throw new Error(`Injected fault ${currentFault}`);
    }
    const response = await fetch(url, {
      ...init,
      headers: { ...init.headers, ...account.apiClient.getAuthHeaders() },
    });
    if (!isPush) return response;
    hasPushed = true;
    deliveredEdits.push(...JSON.parse(init.body ?? '').edits);
    if (currentFault === 'pushResponse') throw new Error(`Injected fault ${currentFault}`);
    return response;
  };

  const storage = createMemoryStorage();
  const openEngine = () =>
    openSyncEngine(createApiClient(account.apiClient.baseUrl, fetchWithFaults), storage, {
      user: account.user,
      getDeviceTimeMs: () => Date.now() + clockSkewMs,
      onEditsRejected: (codes) => rejectionCodes.push(...codes),
    });
  let engine = await openEngine();
  await engine.runSync();

  return {
    deliveredEdits,
    rejectionCodes,
    getRecords: () => engine.store.getState().records,
    getQueueLength: () => engine.store.getState().edits.length,
    enqueueEdit: (edit) => engine.enqueueEdits([edit]),
    async runSync(fault) {
      currentFault = fault;
      hasPushed = false;
      await engine.runSync().catch((error: unknown) => {
        if (!fault || !hasErrorCode(error, 'network_failure')) throw error;
      });
    },
    async restartApp() {
      // Lets the pending cache writes finish.
      await new Promise(setImmediate);
      engine = await openEngine();
    },
  };
}

/** Two rounds: the first delivers every edit, the second every effect. */
export async function syncAllDevices(devices: SyncDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.runSync();
}
