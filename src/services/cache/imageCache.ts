import { createStore, type StoreApi } from 'zustand/vanilla';
import { getItemImageKey } from '../../domain/itemImage';
import type { ApiClient, ImageSize } from '../api/apiClient';
import { getBackoffDelayMs } from '../api/backoff';
import type { PhotoFiles } from '../device/deviceServices';
import type { RecordTable, RecordTables } from '../sync/recordTables';
import type { SyncState } from '../sync/syncEngine';
import type { DeviceStatus } from '../sync/syncScheduler';

const MAX_CONCURRENT_DOWNLOADS = 3;
const DOWNLOAD_TIMEOUT_MS = 60_000;

type ImageReference = { key: string; size: ImageSize };

export type ImageCache = {
  /** `paths` holds the downloaded files; it is undefined until the directory has been listed. */
  store: StoreApi<{ paths: ReadonlySet<string> | undefined }>;
  getPath: (key: string, size: ImageSize) => string;
  /** Resolves to the URI of a local copy of the full image, downloading it if needed. */
  getLocalUri: (key: string) => Promise<string>;
};

type ImageCacheOptions = {
  apiClient: ApiClient;
  photoFiles: PhotoFiles;
  directory: string;
  recordStore: StoreApi<SyncState>;
  deviceStatusStore: StoreApi<DeviceStatus>;
  signal: AbortSignal;
  onError: (error: unknown) => void;
};

/** Thumbnails come first, because they make the whole closet usable offline soonest. */
function listOfflineImages(items: RecordTable<'item'>): ImageReference[] {
  const keys = [...items.values()].filter((item) => item.status !== 'processing').map(getItemImageKey);
  return (['thumbnail', 'full'] as const).flatMap((size) => keys.map((key) => ({ key, size })));
}

function listReferencedKeys({ item: items, tryOnJob: jobs }: RecordTables): string[] {
  return [
    ...[...items.values()].flatMap((item) => [
      item.cutoutImageKey,
      item.originalImageKey,
      item.fullBodyImageKey,
    ]),
    ...[...jobs.values()].map((job) => job.resultImageKey),
  ].filter((key) => key !== null);
}

/** Keeps a copy of every item's image in `directory`, because expo-image's own cache can be evicted. */
export function startImageCache(options: ImageCacheOptions): ImageCache {
  const { apiClient, photoFiles, directory, recordStore, deviceStatusStore, signal, onError } = options;
  const store: ImageCache['store'] = createStore(() => ({ paths: undefined }));
  const activeDownloads = new Map<string, Promise<void>>();
  let backlog: ImageReference[] = [];
  let consecutiveFailureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  // Decoders read the format from the content. The extension makes `preparePhoto` keep an original's alpha.
  const getPath: ImageCache['getPath'] = (key, size) => `${directory}/${key}.${size}.webp`;
  const hasPath = (path: string): boolean => store.getState().paths?.has(path) ?? false;

  async function fetchImage({ key, size }: ImageReference, path: string): Promise<void> {
    const controller = new AbortController();
    const abortDownload = (): void => controller.abort();
    const timer = setTimeout(abortDownload, DOWNLOAD_TIMEOUT_MS);
    signal.addEventListener('abort', abortDownload);
    try {
      const url = apiClient.getMediaUrl(key, size);
      await photoFiles.downloadFile({
        url,
        path,
        headers: apiClient.getAuthHeaders(),
        signal: controller.signal,
      });
      store.setState(({ paths }) => ({ paths: new Set(paths).add(path) }));
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortDownload);
    }
  }

  function downloadImage(image: ImageReference): Promise<void> {
    const path = getPath(image.key, image.size);
    const download =
      activeDownloads.get(path) ?? fetchImage(image, path).finally(() => activeDownloads.delete(path));
    activeDownloads.set(path, download);
    return download;
  }

  /** A failed image goes to the end of the backlog, so that it does not hold up the others. */
  async function downloadBacklogImage(image: ImageReference): Promise<void> {
    try {
      await downloadImage(image);
      consecutiveFailureCount = 0;
      startDownloads();
    } catch {
      backlog.push(image);
      if (!signal.aborted)
        backoffTimer ??= setTimeout(endBackoff, getBackoffDelayMs(++consecutiveFailureCount));
    }
  }

  function startDownloads(): void {
    if (signal.aborted || backoffTimer !== undefined || !deviceStatusStore.getState().isOnline) return;
    while (activeDownloads.size < MAX_CONCURRENT_DOWNLOADS) {
      const image = backlog.shift();
      if (!image) return;
      if (!hasPath(getPath(image.key, image.size))) void downloadBacklogImage(image);
    }
  }

  function endBackoff(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
    startDownloads();
  }

  function pruneFiles(paths: ReadonlySet<string>, tables: RecordTables): void {
    const referencedPaths = new Set(
      listReferencedKeys(tables).flatMap((key) => [getPath(key, 'thumbnail'), getPath(key, 'full')]),
    );
    const unusedPaths = [...paths].filter((path) => !referencedPaths.has(path));
    if (unusedPaths.length === 0) return;
    store.setState({ paths: new Set([...paths].filter((path) => referencedPaths.has(path))) });
    Promise.all(unusedPaths.map((path) => photoFiles.deleteFile(path))).catch(onError);
  }

  function reconcileFiles(): void {
    const { paths } = store.getState();
    const { serverRecords, hasSynced } = recordStore.getState();
    if (!paths || !hasSynced || signal.aborted) return;
    pruneFiles(paths, serverRecords);
    backlog = listOfflineImages(serverRecords.item).filter(({ key, size }) => !paths.has(getPath(key, size)));
    startDownloads();
  }

  const unsubscribeFromRecords = recordStore.subscribe((state, previousState) => {
    const hasImageChanges = (['item', 'tryOnJob'] as const).some(
      (entity) => state.serverRecords[entity] !== previousState.serverRecords[entity],
    );
    if (hasImageChanges || state.hasSynced !== previousState.hasSynced) reconcileFiles();
  });
  const unsubscribeFromDevice = deviceStatusStore.subscribe(endBackoff);
  signal.addEventListener('abort', () => {
    clearTimeout(backoffTimer);
    unsubscribeFromRecords();
    unsubscribeFromDevice();
  });

  void photoFiles
    .listFiles(directory)
    .catch((error: unknown) => {
      onError(error);
      return [];
    })
    .then((paths) => {
      store.setState({ paths: new Set(paths) });
      reconcileFiles();
    });

  return {
    store,
    getPath,
    getLocalUri: async (key) => {
      const path = getPath(key, 'full');
      if (!hasPath(path)) await downloadImage({ key, size: 'full' }).finally(startDownloads);
      return photoFiles.getUri(path);
    },
  };
}
