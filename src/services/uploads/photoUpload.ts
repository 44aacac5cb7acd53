import type { Schemas } from '../../types/records';
import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import type { PhotoFiles } from '../device/deviceServices';

/** A slow upload may take any time, so only the time since its last progress is limited. */
export const UPLOAD_STALL_TIMEOUT_MS = 3 * REQUEST_TIMEOUT_MS;

export type MediaType = Schemas['MediaType'];

type PhotoUpload = {
  /** The same id gives the same key, so a repeated upload stores nothing twice. */
  id: string;
  path: string;
  mediaType: MediaType;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
};

/** Resolves to the media key, or rejects with an ApiError. */
export async function uploadPhoto(
  apiClient: ApiClient,
  photoFiles: PhotoFiles,
  { id, path, mediaType, signal, onProgress }: PhotoUpload,
): Promise<string> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);
  try {
    const response = await apiClient.sendRequest(async (headers) => {
      if (signal.aborted) throw new Error(`Upload ${id} was aborted before it started`);
      return photoFiles.uploadFile({
        path,
        headers,
        url: `${apiClient.baseUrl}/media`,
        fields: { id, mediaType },
        signal: controller.signal,
        onProgress: (fraction) => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
    });
    const { key }: { key: string } = JSON.parse(response.body);
    return key;
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}
