import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { gallery } from './gallery';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const requestPermissions = requestPermissionsAsync as jest.Mock;

beforeEach(() => jest.resetAllMocks());

it('saves an image with write-only permission', async () => {
  requestPermissions.mockImplementation(async (isWriteOnly) => ({ granted: isWriteOnly }));

  expect(await gallery.saveImage('file:///collage.png')).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith('file:///collage.png');
});

it('saves nothing when the permission is denied', async () => {
  requestPermissions.mockResolvedValue({ granted: false });

  expect(await gallery.saveImage('file:///collage.png')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
