import type { SecureStore } from './secure-store';

/** A browser has no keychain; the page's own storage is the nearest thing. */
export const secureStore: SecureStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
