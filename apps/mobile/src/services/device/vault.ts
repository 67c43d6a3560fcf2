import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values that outlive the app. Reads are synchronous, so the first screen is the right one. */
export const vault: StateStorage = {
  getItem: (key) => SecureStore.getItem(key, options),
  setItem: (key, value) => SecureStore.setItem(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
