import type { AxiosAdapter } from 'axios';
import type { Services } from '../../src/services/types';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileService } from './FakeFileService';
import { FakeNetwork } from './FakeNetwork';
import {
  FakeReminderScheduler,
  type FakePlatform,
} from './FakeReminderScheduler';
import { FakeSockets } from './FakeSockets';
import { FakeStepsSource, type FakeStepsState } from './FakeStepsSource';
import { FakeStorage } from './FakeStorage';
import { FakeTokenStore } from './FakeTokenStore';

export interface FakeServicesOptions {
  /** Answers API requests. Without it, every request is rejected. */
  adapter?: AxiosAdapter;
  /** The phone's language tag. */
  language?: string;
  now?: Date | string;
  /** Whose notification behaviour to fake. Default 'android'. */
  platform?: FakePlatform;
  /** The health store's initial state. Default: permission 'unknown', no steps. */
  steps?: Partial<FakeStepsState>;
  timeZone?: string;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

const rejectRequest: AxiosAdapter = async ({ url }) => {
  throw new Error(`No adapter was passed to answer the request to ${url}`);
};

export function createFakeServices({
  adapter = rejectRequest,
  language = 'en',
  now,
  platform,
  steps,
  timeZone,
}: FakeServicesOptions = {}) {
  const appLifecycle = new FakeAppLifecycle();
  const clock = new FakeClock(now, timeZone);
  const network = new FakeNetwork();
  const sockets = new FakeSockets();
  const storage = new FakeStorage();
  const services = {
    apiConnection: {
      baseUrl: 'https://api.ebbwell.test',
      adapter: network.wrapAdapter(adapter),
      openSocket: sockets.openSocket,
    },
    appLifecycle,
    clock,
    crashReporter: new FakeCrashReporter(),
    files: new FakeFileService(),
    network,
    reminderScheduler: new FakeReminderScheduler({
      appLifecycle,
      clock,
      platform,
    }),
    stepsSource: new FakeStepsSource(steps),
    tokenStore: new FakeTokenStore(),
    DateTimePicker: FakeDateTimePicker,
    getLanguageTags: () => [language],
    hideSplashScreen: jest.fn<void, []>(),
    openStorage: (databaseName: string) => storage.openDatabase(databaseName),
    setKeepAwake: jest.fn<void, [boolean]>(),
  } satisfies Services;
  return { ...services, sockets, storage };
}
