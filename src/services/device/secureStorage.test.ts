import { setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('stores a value that a backup cannot restore to another phone', async () => {
  await secureStorage.setItem('session', 'token-1');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token-1', { keychainAccessible: 1 });
});
