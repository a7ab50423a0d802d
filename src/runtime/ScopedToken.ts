import type { TokenStore } from '../services/types';

/**
 * One account's access to the phone's token. Once closed, it neither reads the
 * next account's token nor overwrites it.
 */
export class ScopedToken {
  private cachedToken: string | null = null;
  private isClosed = false;

  constructor(private readonly tokenStore: TokenStore) {}

  async read(): Promise<string | null> {
    if (this.isClosed) {
      return null;
    }
    this.cachedToken ??= await this.tokenStore.readToken();
    return this.cachedToken;
  }

  async replace(token: string): Promise<void> {
    if (!this.isClosed) {
      await this.tokenStore.writeToken(token);
      this.cachedToken = token;
    }
  }

  close(): void {
    this.isClosed = true;
  }
}
