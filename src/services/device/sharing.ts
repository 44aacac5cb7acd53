import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from './deviceServices';

export const sharing: Sharing = {
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),

  async shareLink(url, title) {
    // Android ignores `url`; iOS shows a link preview only for `url`.
    const content = Platform.OS === 'ios' ? { url, title } : { message: url, title };
    await Share.share(content, { subject: title, dialogTitle: title });
  },
};
