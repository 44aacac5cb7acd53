import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { photoFiles } from './photoFiles';
import { renderPhoto } from './renderPhoto';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('./renderPhoto', () => ({ HEADER_BYTE_COUNT: 12, renderPhoto: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const DOWNLOAD = { url: 'https://example.com/media/key', headers: {}, path: 'user/images/key' };

function writeFile(file: File, content: string): File {
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  [Paths.document, Paths.cache].forEach((directory) => directory.list().forEach((entry) => entry.delete()));
});

it('stores a prepared photo under a path relative to the document directory', async () => {
  const { uri } = writeFile(new File(Paths.cache, 'rendered.jpeg'), 'pixels');
  jest.mocked(renderPhoto).mockResolvedValue({ uri, width: 30, height: 40, extension: 'jpeg' });
  const source = writeFile(new File(Paths.cache, 'picked.heic'), 'source');

  const { path } = await photoFiles.preparePhoto(source.uri, 'user/uploads');

  expect(path).toMatch(/^user\/uploads\/[\w-]+\.jpeg$/);
  expect(await new File(Paths.document, path).text()).toBe('pixels');
});

it('uploads multipart and resolves with an error status', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 413, body: '{}', headers: {} });
  const request = { path: 'user/a.jpeg', url: 'https://example.com/media', headers: {}, fields: { id: '1' } };

  const response = await photoFiles.uploadFile(request);

  expect(response).toEqual({ status: 413, body: '{}' });
  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({ uploadType: UploadType.MULTIPART, fieldName: 'file', parameters: { id: '1' } }),
  );
});

it('reports upload progress as a fraction', async () => {
  jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
    return { status: 200, body: '', headers: {} };
  });
  const onProgress = jest.fn();

  await photoFiles.uploadFile({
    path: 'a.jpeg',
    url: 'https://example.com',
    headers: {},
    fields: {},
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('downloads into a directory that does not exist yet', async () => {
  await photoFiles.downloadFile(DOWNLOAD);

  expect(photoFiles.hasFile(DOWNLOAD.path)).toBe(true);
});

it('leaves no partial file after an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    writeFile(new File(destination.uri), 'partial');
    throw new Error('Connection reset');
  });

  await expect(photoFiles.downloadFile(DOWNLOAD)).rejects.toThrow('Connection reset');

  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});

it('lists only the files directly in a directory', async () => {
  writeFile(new File(Paths.document, 'user/a.jpeg'), 'a');
  writeFile(new File(Paths.document, 'user/images/b'), 'b');

  expect(await photoFiles.listFiles('user')).toEqual(['user/a.jpeg']);
});

it('lists no files for a missing directory', async () => {
  expect(await photoFiles.listFiles('missing')).toEqual([]);
});

it('deletes a directory recursively', async () => {
  writeFile(new File(Paths.document, 'user/images/b'), 'b');

  await photoFiles.deleteDirectory('user');

  expect(new Directory(Paths.document, 'user').exists).toBe(false);
});

it('ignores the deletion of a missing file', async () => {
  await expect(photoFiles.deleteFile('missing.jpeg')).resolves.toBeUndefined();
});

it('clears the picker’s copies and keeps stored photos', async () => {
  const pickedFile = writeFile(new File(Paths.cache, 'ImagePicker/a.heic'), 'a');
  const storedFile = writeFile(new File(Paths.document, 'user/a.jpeg'), 'a');

  await photoFiles.clearCache();

  expect([pickedFile.exists, storedFile.exists]).toEqual([false, true]);
});

it('keeps the files of Crashlytics when it clears the cache', async () => {
  const crashReport = writeFile(new File(Paths.cache, 'com.crashlytics.data/report'), 'a');

  await photoFiles.clearCache();

  expect(crashReport.exists).toBe(true);
});

it('deletes a cached file by its URI', async () => {
  const pickedFile = writeFile(new File(Paths.cache, 'ImagePicker/a.heic'), 'a');

  await photoFiles.deleteCachedFile(pickedFile.uri);

  expect(pickedFile.exists).toBe(false);
});

it('does not delete a stored photo as a cached file', async () => {
  const storedFile = writeFile(new File(Paths.document, 'user/images/a.webp'), 'a');

  await photoFiles.deleteCachedFile(storedFile.uri);

  expect(storedFile.exists).toBe(true);
});
