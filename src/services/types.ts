import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { FileService } from './files';
import type { ReminderScheduler } from './reminderScheduler';
import type { StepsSource } from './stepsSource';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Returns the phone's current IANA time zone. */
  getTimeZone(): string;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code?: number): void;
}

/** Never calls `listener` synchronously. */
export type OpenSocket = (url: string, listener: SocketListener) => Socket;

export interface ApiConnection {
  baseUrl: string;
  /** Transport for axios; its default when omitted. */
  adapter?: AxiosAdapter;
  /** Transport for live updates; the platform's WebSocket when omitted. */
  openSocket?: OpenSocket;
}

/** Values are `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** Everything that needs a phone. An entry point hands in one implementation. */
export interface Services {
  apiConnection: ApiConnection;
  appLifecycle: AppLifecycle;
  clock: Clock;
  crashReporter: CrashReporter;
  files: FileService;
  network: NetworkMonitor;
  reminderScheduler: ReminderScheduler;
  stepsSource: StepsSource;
  tokenStore: TokenStore;
  /** A modal picker that is visible while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns the phone's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  hideSplashScreen(): void;
  openStorage(databaseName: string): KeyValueStorage;
  setKeepAwake(isEnabled: boolean): void;
}
