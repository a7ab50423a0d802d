import type { TokenStore } from '../../src/services/types';

const TOKEN_KEY = 'preview.token';

export const previewTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
