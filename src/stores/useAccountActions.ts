import { getToday } from '../domain/dates';
import { getUserDirectories } from '../services/cache/userDirectories';
import { useUserStores } from './AppStoresContext';
import { useSession } from './useSession';

export type AccountActions = {
  /** Downloads the export and opens the share sheet. Rejects if the download fails or `signal` aborts. */
  exportAccount: (signal: AbortSignal) => Promise<void>;
  /** Rejects with an ApiError, and then erases nothing. */
  deleteAccount: () => Promise<void>;
};

export function useAccountActions(): AccountActions {
  const { apiClient, services, syncNow, toastActions, userId } = useUserStores();
  const { eraseLocalAccount } = useSession();

  return {
    async exportAccount(signal) {
      await syncNow();
      // The receiving app can read the file after the share sheet closes, so it stays until the next launch.
      const path = `${getUserDirectories(userId).temporary}/hemline-export-${getToday()}.zip`;
      const url = `${apiClient.baseUrl}/account/export`;
      await services.photoFiles.downloadFile({ url, path, signal, headers: apiClient.getAuthHeaders() });
      await services.sharing.shareFile(services.photoFiles.getUri(path), {
        mimeType: 'application/zip',
        title: 'Hemline export',
      });
    },

    async deleteAccount() {
      await apiClient.DELETE('/account');
      await eraseLocalAccount();
      toastActions.showToast({ message: 'Your account has been deleted.' });
    },
  };
}
