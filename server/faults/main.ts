/** Sends a batch of 20 photos and edits from two devices while the API, the worker, PostgreSQL and the disk fail. */
import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { createUser, type BenchmarkUser } from '../benchmarks/support/seedWardrobe.ts';
import { composeGarmentPhoto } from '../dev/demo/artwork/photos.ts';
import { runMain, StartupError } from '../src/startupError.ts';
import type { Edit } from '../src/sync/applyEdit.ts';
import { listRecords } from '../src/sync/recordRepository.ts';
import { downloadImage, pullRecords } from '../test/support/apiCalls.ts';
import { waitUntil } from '../test/support/waitUntil.ts';
import { withDeployment, type Deployment } from './deployment.ts';
import { editUntilAborted, requestProcessing, sendPhoto } from './devices.ts';

const PHOTOS_PER_FAULT = 5;
/** Long enough for the running jobs to end while PostgreSQL is down. */
const POSTGRES_OUTAGE_MS = 20_000;
const MAX_WORKER_RECOVERY_MS = 60_000;
const PROCESSING_WAIT = { timeoutMs: 300_000, intervalMs: 250 };

async function listBusyPoolIds({ dependencies }: Deployment): Promise<string[]> {
  const { rows } = await dependencies.pool.query<{ poolId: string }>(
    `select locked_by as "poolId" from graphile_worker.jobs
     where task_identifier = 'process_item' and locked_by is not null`,
  );
  return rows.map(({ poolId }) => poolId);
}

/** Resolves to the id of the worker pool that holds the job. */
function waitUntilJobIsRunning(deployment: Deployment): Promise<string> {
  return waitUntil('a job is running', async () => (await listBusyPoolIds(deployment))[0]);
}

async function waitUntilProcessed({ dependencies }: Deployment, user: BenchmarkUser): Promise<void> {
  const isDone = async () =>
    (await listRecords(dependencies.pool, user.id, 'item', 'is_processing')).length === 0;
  await waitUntil('no item is processing', isDone, PROCESSING_WAIT);
}

/** Resolves to the ids of the photos' items. */
async function sendPhotosDuringFaults(deployment: Deployment, user: BenchmarkUser): Promise<string[]> {
  const { cluster, disk, startProcess } = deployment;
  const photo = await composeGarmentPhoto('blue-shirt', 2048);
  let [api, worker] = await Promise.all([startProcess('api'), startProcess('worker')]);
  const itemIds: string[] = [];

  /** The fault starts when one photo is acknowledged and the next is being uploaded. */
  async function runFault(description: string, injectFault: () => Promise<void>): Promise<void> {
    console.log(description);
    itemIds.push(await sendPhoto(user, photo));
    const sendOtherPhotos = async () => {
      for (let count = 1; count < PHOTOS_PER_FAULT; count++) itemIds.push(await sendPhoto(user, photo));
    };
    await Promise.all([sendOtherPhotos(), injectFault()]);
    for (const serverProcess of [api, worker]) {
      assert.ok(!serverProcess.hasExited(), await serverProcess.readLog());
    }
    await waitUntilProcessed(deployment, user);
  }

  await runFault('Killing the API', async () => {
    await api.stop('SIGKILL');
    api = await startProcess('api');
  });
  await runFault('Killing the worker', async () => {
    const poolId = await waitUntilJobIsRunning(deployment);
    await worker.stop('SIGKILL');
    const killTimeMs = Date.now();
    worker = await startProcess('worker');
    const isUnlocked = async () => !(await listBusyPoolIds(deployment)).includes(poolId);
    await waitUntil('its job is unlocked', isUnlocked, { timeoutMs: MAX_WORKER_RECOVERY_MS });
    const recoveryMs = Date.now() - killTimeMs;
    assert.ok(recoveryMs < MAX_WORKER_RECOVERY_MS, `Recovery took ${recoveryMs} ms`);
    console.log(`  Its job was back in the queue after ${Math.round(recoveryMs / 1000)} s`);
  });
  await runFault('Restarting PostgreSQL', async () => {
    await waitUntilJobIsRunning(deployment);
    await cluster.crash();
    await setTimeout(POSTGRES_OUTAGE_MS);
    await cluster.start();
  });
  await runFault('Filling the media disk', async () => {
    await disk.fill();
    await waitUntilProcessed(deployment, user);
    await disk.free();
  });
  return itemIds;
}

async function checkItems(deployment: Deployment, user: BenchmarkUser, itemIds: string[]): Promise<void> {
  const items = await pullRecords(user, 'item');
  assert.deepEqual(items.map(({ id }) => id).sort(), itemIds.toSorted());

  const failedItems = items.filter(({ status }) => status === 'failed');
  for (const { id, originalImageKey } of failedItems) await requestProcessing(user, id, originalImageKey);
  await waitUntilProcessed(deployment, user);

  for (const { status, originalImageKey, cutoutImageKey } of await pullRecords(user, 'item')) {
    assert.equal(status, 'review');
    await Promise.all([downloadImage(user, originalImageKey), downloadImage(user, cutoutImageKey!)]);
  }
  console.log(`All ${items.length} photos are review cards, ${failedItems.length} of them after a retry`);
}

async function checkEdits(user: BenchmarkUser, edits: Edit[]): Promise<void> {
  const getNames = (matchingEdits: Edit[]) => matchingEdits.map(({ fields }) => fields?.name).sort();
  const labelNames = (await pullRecords(user, 'label')).map(({ name }) => name).sort();
  assert.deepEqual(labelNames, getNames(edits.filter(({ entity }) => entity === 'label')));

  const renames = edits.filter(({ entity }) => entity === 'closet');
  const lastRenameTime = renames
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  const [closet] = await pullRecords(user, 'closet');
  assert.ok(getNames(renames.filter(({ updatedAt }) => updatedAt === lastRenameTime)).includes(closet?.name));
  console.log(`All ${edits.length} acknowledged edits are stored, or superseded by a later one`);
}

async function runFaults(deployment: Deployment): Promise<void> {
  const user = await createUser(deployment);
  const editing = new AbortController();
  const [itemIds, ...editsByDevice] = await Promise.all([
    sendPhotosDuringFaults(deployment, user).finally(() => editing.abort()),
    editUntilAborted(user, 'Phone', editing.signal),
    editUntilAborted(user, 'Tablet', editing.signal),
  ]);
  await checkItems(deployment, user, itemIds);
  await checkEdits(user, editsByDevice.flat());
}

await runMain(async () => {
  if (process.getuid?.() !== 0)
    throw new StartupError('The fault run mounts a tmpfs, so it needs root on Linux');
  await withDeployment(runFaults);
});
