import type { TokenStore } from '../../src/shared/application/ports/TokenStore';

const TOKEN_KEY = 'renokira-token';

export const localStorageTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
