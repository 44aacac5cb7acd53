import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

/** `uris` name temporary files; `PhotoFiles.preparePhoto` makes a durable copy. */
export type PickResult = { status: 'picked'; uris: string[] } | { status: 'canceled' } | { status: 'denied' };

export type PhotoPicker = {
  /** Resolves to `denied` without camera permission, or on a device that has no camera. */
  takePhoto(): Promise<PickResult>;
  /** Needs no permission. Some Android pickers ignore `selectionLimit` and return more photos. */
  pickFromGallery(selectionLimit: number): Promise<PickResult>;
  /** Returns, once, the URIs picked while Android had killed the app behind the camera or the picker. */
  getPendingPhotoUris(): Promise<string[]>;
};

export type PixelSize = { width: number; height: number };

export type StoredPhoto = PixelSize & { path: string };

export type PhotoEdit = {
  /** Clockwise; applied before `crop`. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** In fractions of the rotated image, from its top left corner. */
  crop?: { x: number; y: number; width: number; height: number };
};

export type UploadRequest = {
  path: string;
  url: string;
  headers: Record<string, string>;
  /** Multipart text fields. The file is sent in the field `file`. */
  fields: Record<string, string>;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal?: AbortSignal;
};

/**
 * Every `path` and `directory` is relative to the app's document directory, such as `<userId>/uploads`,
 * because iOS moves that directory on update. Missing parent directories are created.
 */
export type PhotoFiles = {
  /**
   * Stores an upright copy of the local image `sourceUri` under a new name in `directory`, within the upload
   * limits: as JPEG, or as WebP if the source's format can have alpha. Rejects if the image is unreadable.
   * Decoding takes the image's full size in memory, so await each call before making the next.
   */
  preparePhoto(sourceUri: string, directory: string, edit?: PhotoEdit): Promise<StoredPhoto>;
  /** Returns a URI for `<Image>`, `preparePhoto`, `Gallery` and `Sharing`. Persist the path, never the URI. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** Resolves for every HTTP status. Rejects on a network error, an abort or a missing file. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Rejects on a status other than 2xx, a network error or an abort, and then leaves `path` unchanged. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Returns the paths of the files directly in `directory`; none if it is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively; does nothing if the directory is missing. */
  deleteDirectory(directory: string): Promise<void>;
  /** Deletes the picker's copy of a photo. Does nothing unless `uri` is a file in the cache directory. */
  deleteCachedFile(uri: string): Promise<void>;
  /** Empties the cache directory, which can still hold picked photos and collage captures. */
  clearCache(): Promise<void>;
};

export type Gallery = {
  /** `uri` is a local file whose name ends in its format's extension. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
};

/** Both functions resolve when the share sheet closes, whether or not the user shared. */
export type Sharing = {
  shareFile(uri: string, options: { mimeType: string; title: string }): Promise<void>;
  shareLink(url: string, title: string): Promise<void>;
};

export type ViewCapture = {
  /** Renders a view with `collapsable={false}` to a temporary PNG of `size` pixels and returns its URI. */
  captureView(viewRef: RefObject<View | null>, size: PixelSize): Promise<string>;
};

export type DatePickerProps = {
  value: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
};

export type DatePickerService = {
  /**
   * Mount it to ask for a date, and unmount it in `onDismiss`. It is a dialog on Android, and on iOS an inline
   * calendar that calls `onSelect` for every change.
   */
  DatePicker: ComponentType<DatePickerProps>;
};

/** `undetermined` means that a request would show the system prompt; after `denied` only settings can grant. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type LocationResult =
  { status: 'located'; lat: number; lon: number } | { status: 'denied' } | { status: 'unavailable' };

export type LocationService = {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Prompts for permission if it is undetermined. The coordinates are approximate and not rounded. */
  getCurrentLocation(): Promise<LocationResult>;
};

export type PushToken = { token: string; platform: 'ios' | 'android' };

export type NotificationService = {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects if the device cannot reach its push service. */
  getPushToken(): Promise<PushToken>;
  /** Invalidates the token, so that a server that still holds it can no longer reach this device. */
  deletePushToken(): Promise<void>;
  /**
   * Calls `listener` with the deep link of each tapped notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  addTapListener(listener: (url: string) => void): () => void;
};

export type CrashReporter = {
  /** `error.message` is reported, so it must hold no personal data. */
  recordError(error: Error): void;
};

/** Everything that needs native code beyond what runs in every environment. The entry point supplies it. */
export type DeviceServices = {
  secureStorage: SecureStorage;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  gallery: Gallery;
  sharing: Sharing;
  viewCapture: ViewCapture;
  datePicker: DatePickerService;
  location: LocationService;
  notifications: NotificationService;
  crashReporter: CrashReporter;
  openSystemSettings(): Promise<void>;
};
