import * as SecureStore from 'expo-secure-store';

import type { StoredSession, TokenStore } from '../types';

const SESSION_KEY = 'session';
// The background task reads the tokens while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStore: TokenStore = {
  async getSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredSession);
  },
  setSession: (session) =>
    session === null
      ? SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS)
      : SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), STORE_OPTIONS),
};
