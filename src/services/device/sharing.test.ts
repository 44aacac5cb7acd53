import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const linkField = Platform.OS === 'ios' ? 'url' : 'message';

  await sharing.shareLink('https://example.com/s/token', 'Friday');

  expect(share.mock.lastCall?.[0]).toEqual({ [linkField]: 'https://example.com/s/token', title: 'Friday' });
});

it('shares a file with its MIME type', async () => {
  await sharing.shareFile('file:///export.zip', { mimeType: 'application/zip', title: 'Export' });

  expect(shareAsync).toHaveBeenCalledWith('file:///export.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'Export',
  });
});
