import { randomUUID } from 'expo-crypto';
import type { PhotoFiles, UploadRequest } from '../../src/services/device/deviceServices';
import { HEADER_BYTE_COUNT, renderPhoto } from '../../src/services/device/renderPhoto';

const CACHE_NAME = 'document-directory';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** `fetch` reports no upload progress. */
function postFile(file: Blob, request: UploadRequest): ReturnType<PhotoFiles['uploadFile']> {
  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file, request.path.split('/').at(-1));

  return new Promise((resolve, reject) => {
    request.signal?.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress?.(loaded / total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = xhr.onabort = () => reject(new Error(`POST ${request.url} failed or was aborted`));
    request.signal?.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}

/** Keeps files in Cache Storage, which survives a reload, and an object URL for each so that `getUri` is synchronous. */
export async function createBrowserPhotoFiles(): Promise<PhotoFiles> {
  const cache = await caches.open(CACHE_NAME);
  const urisByPath = new Map<string, string>();

  async function loadFile(request: Request): Promise<void> {
    const response = await cache.match(request);
    if (response) {
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
      urisByPath.set(path, URL.createObjectURL(await response.blob()));
    }
  }

  async function writeFile(path: string, content: Blob): Promise<void> {
    await cache.put(`/${path}`, new Response(content));
    urisByPath.set(path, URL.createObjectURL(content));
  }

  async function deleteFile(path: string): Promise<void> {
    urisByPath.delete(path);
    await cache.delete(`/${path}`);
  }

  function getUri(path: string): string {
    return urisByPath.get(path) ?? `blob:missing/${path}`;
  }

  function getDescendantPaths(directory: string): string[] {
    return [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  await Promise.all((await cache.keys()).map(loadFile));

  return {
    getUri,
    deleteFile,
    hasFile: (path) => urisByPath.has(path),
    deleteCachedFile: async () => {},
    clearCache: async () => {},

    async preparePhoto(sourceUri, directory, edit) {
      const source = await readBlob(sourceUri);
      const header = new Uint8Array(await source.slice(0, HEADER_BYTE_COUNT).arrayBuffer());
      const photo = await renderPhoto({ uri: sourceUri, header }, edit);
      const path = `${directory}/${randomUUID()}.${photo.extension}`;
      await writeFile(path, await readBlob(photo.uri));
      return { path, width: photo.width, height: photo.height };
    },

    uploadFile: async (request) => postFile(await readBlob(getUri(request.path)), request),

    async downloadFile({ url, headers, path, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      await writeFile(path, await response.blob());
    },

    listFiles: async (directory) =>
      getDescendantPaths(directory).filter((path) => path.lastIndexOf('/') === directory.length),

    async deleteDirectory(directory) {
      await Promise.all(getDescendantPaths(directory).map(deleteFile));
    },
  };
}
