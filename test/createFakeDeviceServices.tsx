import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import type { DatePickerProps, DeviceServices, PhotoFiles } from '../src/services/device/deviceServices';
import type { FakeApi } from './createFakeApi';

/** Every function is a Jest mock, so a test can inspect its calls or replace its result. */
export type FakeDeviceServices = jest.MockedObjectDeep<DeviceServices> & { filePaths: Set<string> };

/** Changing its text to a date such as 2027-01-15 picks that date. */
function FakeDatePicker({ onSelect }: DatePickerProps) {
  return (
    <TextInput
      accessibilityLabel="Date picker"
      onChangeText={(date) => onSelect(new Date(`${date}T12:00`))}
    />
  );
}

function createFakePhotoFiles(api: FakeApi, filePaths: Set<string>): PhotoFiles {
  const listFiles = (directory: string): string[] =>
    [...filePaths].filter((path) => path.startsWith(`${directory}/`));
  return {
    preparePhoto: jest.fn(async (_sourceUri, directory) => {
      const path = `${directory}/${randomUUID()}.jpg`;
      filePaths.add(path);
      return { path, width: 1536, height: 2048 };
    }),
    getUri: jest.fn((path) => `file:///documents/${path}`),
    hasFile: jest.fn((path) => filePaths.has(path)),
    uploadFile: jest.fn(async ({ path, url, headers, fields, signal = new AbortController().signal }) => {
      if (!filePaths.has(path)) throw new Error(`No file at path ${path}`);
      const response = await api.fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(fields),
        signal,
      });
      return { status: response.status, body: await response.text() };
    }),
    downloadFile: jest.fn(async ({ path }) => {
      if (!api.isReachable) throw new Error('Network request failed');
      filePaths.add(path);
    }),
    deleteCachedFile: jest.fn(async () => {}),
    clearCache: jest.fn(async () => {}),
    listFiles: jest.fn(async (directory) => listFiles(directory)),
    deleteFile: jest.fn(async (path) => void filePaths.delete(path)),
    deleteDirectory: jest.fn(async (directory) =>
      listFiles(directory).forEach((path) => filePaths.delete(path)),
    ),
  };
}

export function createFakeDeviceServices(api: FakeApi): FakeDeviceServices {
  const secrets = new Map<string, string>();
  const filePaths = new Set<string>();
  const services: DeviceServices = {
    secureStorage: {
      getItem: jest.fn(async (key) => secrets.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secrets.set(key, value)),
      deleteItem: jest.fn(async (key) => void secrets.delete(key)),
    },
    photoPicker: {
      takePhoto: jest.fn(async () => ({ status: 'picked' as const, uris: ['file:///camera.jpg'] })),
      pickFromGallery: jest.fn(async () => ({ status: 'picked' as const, uris: ['file:///gallery.jpg'] })),
      getPendingPhotoUris: jest.fn(async () => []),
    },
    photoFiles: createFakePhotoFiles(api, filePaths),
    gallery: { saveImage: jest.fn(async () => 'saved') },
    sharing: { shareFile: jest.fn(async () => {}), shareLink: jest.fn(async () => {}) },
    viewCapture: { captureView: jest.fn(async () => 'file:///capture.png') },
    datePicker: { DatePicker: FakeDatePicker },
    location: {
      getPermissionStatus: jest.fn(async () => 'undetermined'),
      getCurrentLocation: jest.fn(async () => ({ status: 'located', lat: 52.52, lon: 13.405 }) as const),
    },
    notifications: {
      getPermissionStatus: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPushToken: jest.fn(async () => ({ token: 'push-token', platform: 'ios' }) as const),
      deletePushToken: jest.fn(async () => {}),
      addTapListener: jest.fn(() => () => {}),
    },
    crashReporter: { recordError: jest.fn() },
    openSystemSettings: jest.fn(async () => {}),
  };
  return { ...jest.mocked(services), filePaths };
}
