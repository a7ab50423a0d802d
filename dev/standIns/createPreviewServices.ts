import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import type { Services } from '../../src/services/types';
import { FakeAppLifecycle } from '../../test/fakes/FakeAppLifecycle';
import { createPreviewReminderScheduler } from './createPreviewReminderScheduler';
import { createPreviewStepsSource } from './createPreviewStepsSource';
import { PreviewClock } from './PreviewClock';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewNetwork } from './PreviewNetwork';
import { previewFileService } from './previewFileService';
import { previewTokenStore } from './previewTokenStore';

const DEFAULT_API_PORT = '8000';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

export function createPreviewServices() {
  const apiPort =
    new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT;
  const appLifecycle = new FakeAppLifecycle();
  const clock = new PreviewClock();
  const network = new PreviewNetwork();
  return {
    apiConnection: {
      baseUrl: `http://${location.hostname}:${Number(apiPort)}`,
      adapter: network.wrapAdapter(getAdapter('xhr')),
    },
    appLifecycle,
    clock,
    crashReporter: { reportError: error => console.error(error) },
    network,
    reminderScheduler: createPreviewReminderScheduler(clock, appLifecycle),
    stepsSource: createPreviewStepsSource(),
    files: previewFileService,
    tokenStore: previewTokenStore,
    DateTimePicker: PreviewDateTimePicker,
    getLanguageTags: () => [...navigator.languages],
    // The preview has neither a splash screen nor a screen lock.
    hideSplashScreen: () => {},
    setKeepAwake: () => {},
    // In a browser, AsyncStorage uses IndexedDB.
    openStorage: createAsyncStorage,
  } satisfies Services;
}
