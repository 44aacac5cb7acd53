import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import type { PhotoFiles } from './deviceServices';
import { HEADER_BYTE_COUNT, renderPhoto } from './renderPhoto';

// On iOS, Crashlytics writes its reports into this subdirectory of the cache directory.
const CRASHLYTICS_DIRECTORY_NAME = 'com.crashlytics.data';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function readHeader(file: File): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(HEADER_BYTE_COUNT);
  } finally {
    handle.close();
  }
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

async function moveToPath(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const photoFiles: PhotoFiles = {
  async preparePhoto(sourceUri, directory, edit) {
    const photo = await renderPhoto({ uri: sourceUri, header: readHeader(new File(sourceUri)) }, edit);
    const path = `${directory}/${randomUUID()}.${photo.extension}`;
    await moveToPath(new File(photo.uri), path);
    return { path, width: photo.width, height: photo.height };
  },

  getUri: (path) => getFile(path).uri,

  hasFile: (path) => getFile(path).exists,

  async uploadFile({ path, url, headers, fields, onProgress, signal }) {
    const { status, body } = await getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      // An iOS background session waits for connectivity instead of failing, which would stall the caller's retries.
      sessionType: 'foreground',
    });
    return { status, body };
  },

  async downloadFile({ url, headers, path, signal }) {
    // Android writes straight into the destination, so an interrupted download would leave a partial file there.
    const temporaryName = randomUUID();
    try {
      const file = await File.downloadFileAsync(url, new File(Paths.cache, temporaryName), {
        headers,
        signal,
      });
      await moveToPath(file, path);
    } finally {
      deleteIfPresent(new File(Paths.cache, temporaryName));
    }
  },

  async listFiles(directory) {
    const parent = new Directory(Paths.document, directory);
    const entries = parent.exists ? parent.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => `${directory}/${file.name}`);
  },

  deleteFile: async (path) => deleteIfPresent(getFile(path)),

  deleteDirectory: async (directory) => deleteIfPresent(new Directory(Paths.document, directory)),

  async deleteCachedFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },

  async clearCache() {
    Paths.cache
      .list()
      .filter((entry) => entry.name !== CRASHLYTICS_DIRECTORY_NAME)
      .forEach(deleteIfPresent);
  },
};
