import { secureStorage } from '@/platform/secureStorage';
import { setItemAsync } from 'expo-secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores a secret that a locked phone can read and no backup carries', async () => {
  await secureStorage.setItem('key', '0042');

  expect(setItemAsync).toHaveBeenCalledWith('key', '0042', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
