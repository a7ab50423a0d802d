import { z } from 'zod';
import type { ApiClient } from '../api/apiClient';
import type { Socket } from '../services/types';
import { getRetryDelayMs } from './retryDelay';

/** The server sends a ping every 30 s, so this allows one to be missed. */
const IDLE_TIMEOUT_MS = 75_000;
const INVALID_TOKEN_CLOSE_CODE = 4401;
const ACCOUNT_DELETED_CLOSE_CODE = 4410;

const messageSchema = z.object({
  type: z.enum(['ready', 'records', 'content', 'ping']),
});

export type LiveEvent = 'ready' | 'records' | 'content' | 'unauthorized';

/** Keeps a connection to `/sync/events` for as long as it is enabled. */
export class LiveUpdates {
  private isEnabled = false;
  private socket: Socket | null = null;
  /** Callbacks that captured another value belong to a closed connection. */
  private generation = 0;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: Pick<ApiClient, 'openEventSocket'>,
    private readonly onEvent: (event: LiveEvent) => void,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (isEnabled) {
      this.connect();
    } else {
      this.disconnect();
    }
  }

  private connect(): void {
    const { generation } = this;
    this.restartIdleTimer();
    this.socket = this.api.openEventSocket({
      onMessage: text =>
        generation === this.generation && this.handleMessage(text),
      onClose: code => generation === this.generation && this.handleClose(code),
    });
  }

  private disconnect(): void {
    this.generation += 1;
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const delayMs = getRetryDelayMs(this.failureCount);
    this.failureCount += 1;
    this.timer = setTimeout(() => this.connect(), delayMs);
  }

  private restartIdleTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
  }

  private handleMessage(text: string): void {
    this.restartIdleTimer();
    const type = parseMessageType(text);
    if (type === 'ping') {
      // Not on `ready`: a connection that drops right after it must back off.
      this.failureCount = 0;
    } else if (type) {
      this.onEvent(type);
    }
  }

  private handleClose(code: number | undefined): void {
    this.scheduleReconnect();
    if (
      code === INVALID_TOKEN_CLOSE_CODE ||
      code === ACCOUNT_DELETED_CLOSE_CODE
    ) {
      this.onEvent('unauthorized');
    }
  }
}

/** Returns null for a message that this release does not know. */
function parseMessageType(text: string) {
  try {
    return messageSchema.parse(JSON.parse(text)).type;
  } catch {
    return null;
  }
}
