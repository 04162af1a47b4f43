import { setItemAsync } from 'expo-secure-store';
import { secureTokenStore } from '@/services/tokenStore';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

const SESSION = {
  id: 'first',
  customerId: 'rowan',
  accessToken: 'access',
  refreshToken: 'refresh',
};

it('reads the session that it wrote', async () => {
  await secureTokenStore.writeSession(SESSION);

  expect(await secureTokenStore.readSession()).toEqual(SESSION);
});

it('reads null after the session is cleared', async () => {
  await secureTokenStore.writeSession(SESSION);

  await secureTokenStore.clearSession();

  expect(await secureTokenStore.readSession()).toBeNull();
});

it('keeps the session on this device and readable while it is locked', async () => {
  await secureTokenStore.writeSession(SESSION);

  expect(setItemAsync).toHaveBeenLastCalledWith('session', expect.any(String), {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
