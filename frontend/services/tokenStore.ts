import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { Session } from '@/types/session';

const SESSION_KEY = 'session';

// The background task reads the tokens while the device is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface TokenStore {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export const secureTokenStore: TokenStore = {
  readSession: async () =>
    JSON.parse((await getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS)) ?? 'null'),
  writeSession: (session) => setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS),
  clearSession: () => deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
};
