import type { ApiErrorCode } from '../services/api/apiError';
import type { PhotoEdit } from '../services/device/deviceServices';
import type { Item } from './records';

export type BoundingBox = NonNullable<Item['boundingBox']>;

/** What a photo is for. Without `itemId` it becomes a new item; with it, that item is processed again. */
export type UploadTarget = {
  itemId?: string;
  closetId: string;
  processingMode: Item['processingMode'];
  fullBodyImageKey?: string;
  boundingBox?: BoundingBox;
};

/** The photo at each step: picked, then resized into the app's directory, then stored on the server. */
export type UploadPhoto =
  | { step: 'picked'; uri: string; edit?: PhotoEdit }
  | { step: 'prepared'; path: string }
  | { step: 'uploaded'; mediaKey: string; path?: string };

export type Upload = UploadTarget & {
  /** Sent as both the media id and the processing request id, which makes every retry idempotent. */
  id: string;
  itemId: string;
  sequenceNumber: number;
  photo: UploadPhoto;
  /** Set when the photo was refused; it is not sent again until the user retries. */
  errorCode?: ApiErrorCode;
};
