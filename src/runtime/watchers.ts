import { i18n } from '../localization/i18n';
import { findBestLanguage } from '../localization/language';
import { selectUser } from '../redux/account/accountSlice';
import { watchClock } from '../redux/clock/clockThunks';
import {
  deviceLanguageRead,
  selectLanguage,
} from '../redux/preferences/preferencesSlice';
import { watchSteps } from '../redux/steps/stepsThunks';
import { watchLiveUpdates, watchSyncTriggers } from '../redux/sync/syncThunks';
import type { AppStore } from '../redux/types';
import type { Services, Unsubscribe } from '../services/types';

/** Starts the work that runs beside the screens for as long as `store` is current. */
export function startWatchers(
  store: AppStore,
  services: Services,
): Unsubscribe {
  const unsubscribers = [
    store.dispatch(watchClock()),
    watchLanguage(store, services),
  ];
  if (selectUser(store.getState())) {
    unsubscribers.push(
      store.dispatch(watchSyncTriggers()),
      store.dispatch(watchLiveUpdates(store.subscribe)),
      store.dispatch(watchSteps(store.subscribe)),
    );
  }
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

function watchLanguage(store: AppStore, services: Services): Unsubscribe {
  const readDeviceLanguage = () =>
    store.dispatch(
      deviceLanguageRead(findBestLanguage(services.getLanguageTags())),
    );
  const unsubscribeStore = store.subscribe(() => {
    const language = selectLanguage(store.getState());
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
  const unsubscribeLifecycle =
    services.appLifecycle.subscribe(readDeviceLanguage);
  readDeviceLanguage();
  return () => {
    unsubscribeStore();
    unsubscribeLifecycle();
  };
}
