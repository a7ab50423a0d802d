import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { loadConfiguration } from './configuration';
import { createCrashReporter } from './crashReporter';
import { createFileService } from './files/createFileService';
import { IosDateTimePicker } from './IosDateTimePicker';
import { setKeepAwake } from './keepAwake';
import { getLanguageTags } from './languageTags';
import { createNetworkMonitor } from './networkMonitor';
import { createReminderScheduler } from './reminders/createReminderScheduler';
import { hideSplashScreen } from './splashScreen';
import { createStepsSource } from './steps/createStepsSource';
import { tokenStore } from './tokenStore';

export function createNativeServices(): Services {
  const { apiBaseUrl, sentryDsn } = loadConfiguration();
  const crashReporter = createCrashReporter(sentryDsn);
  return {
    apiConnection: { baseUrl: apiBaseUrl },
    appLifecycle,
    clock,
    crashReporter,
    files: createFileService({ appLifecycle, clock, crashReporter }),
    network: createNetworkMonitor(apiBaseUrl),
    reminderScheduler: createReminderScheduler(
      createAsyncStorage('ebbwell-notifications'),
      crashReporter,
    ),
    stepsSource: createStepsSource(createAsyncStorage('ebbwell-steps')),
    tokenStore,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    getLanguageTags,
    hideSplashScreen,
    openStorage: createAsyncStorage,
    setKeepAwake,
  };
}
