import type { PermissionStatus } from './deviceServices';

/** Android 13 reports notifications as `denied` before the first prompt, so `canAskAgain` decides. */
export function toPermissionStatus(response: { status: string; canAskAgain: boolean }): PermissionStatus {
  if (response.status === 'granted') {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
