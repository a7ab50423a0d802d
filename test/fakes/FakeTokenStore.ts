import type { TokenStore } from '../../src/services/types';

export class FakeTokenStore implements TokenStore {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async clearToken(): Promise<void> {
    this.token = null;
  }
}
