import type { TokenStore } from '../../src/shared/application/ports/TokenStore';

export function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
