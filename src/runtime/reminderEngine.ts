import { shallowEqual } from 'react-redux';
import { CoalescingRunner } from '../concurrency/CoalescingRunner';
import { selectFirstStockDate } from '../redux/medication/stockSelectors';
import { selectLanguage } from '../redux/preferences/preferencesSlice';
import { applyReminderEvent } from '../redux/reminders/eventThunks';
import { reconcileReminders } from '../redux/reminders/reconcileThunks';
import { listReminderDependencies } from '../redux/reminders/reminderInput';
import type { AppStore, ThunkContext } from '../redux/types';
import { scheduleAnswerFailureNotice } from '../reminders/oneOffReminders';
import type { ReminderEvent } from '../services/reminderScheduler';
import { DatabaseClosedError } from '../storage/Database';

export interface ReminderEngine {
  /**
   * Resolves once the answer, the phone's reminders and the slices are written
   * and, in the background, a sync has ended.
   */
  handleEvent(event: ReminderEvent): Promise<void>;
  /** Resolves when no further reminder will be scheduled. */
  stop(): Promise<void>;
}

/** Keeps the phone's reminders in line with `store` until it is stopped. */
export function startReminderEngine(
  store: AppStore,
  { services, flushSlices, recordStore, syncScheduler }: ThunkContext,
): ReminderEngine {
  const { reportError } = services.crashReporter;
  const reconciler = new CoalescingRunner(async () => {
    // Refill dates depend on the dose events since each stock count. In the
    // foreground every month is about to load, and each batch would cause a pass.
    const firstMonth = services.appLifecycle.isForeground()
      ? undefined
      : selectFirstStockDate(store.getState()).slice(0, 7);
    // Sync reports a failed read.
    await recordStore.loadHistory(firstMonth).catch(() => undefined);
    await store.dispatch(reconcileReminders()).catch(reportError);
  });

  async function reconcileAndFlush(): Promise<void> {
    await reconciler.requestRun();
    await flushSlices();
  }

  let dependencies = listReminderDependencies(store.getState());
  const unsubscribeStore = store.subscribe(() => {
    const previousDependencies = dependencies;
    dependencies = listReminderDependencies(store.getState());
    if (!shallowEqual(previousDependencies, dependencies)) {
      reconciler.requestRun();
    }
  });
  const unsubscribeLifecycle = services.appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      reconciler.requestRun();
    }
  });
  reconciler.requestRun();

  return {
    async handleEvent(event) {
      try {
        await store.dispatch(applyReminderEvent(event));
      } catch (error) {
        if (error instanceof DatabaseClosedError) {
          return;
        }
        reportError(error);
        const language = selectLanguage(store.getState());
        await scheduleAnswerFailureNotice(services, event, language).catch(
          reportError,
        );
      }
      await reconcileAndFlush();
      // Android suspends timers, the sync debounce included, when the task ends.
      if (!services.appLifecycle.isForeground()) {
        await syncScheduler.runNow();
        await reconcileAndFlush();
      }
    },
    stop() {
      unsubscribeStore();
      unsubscribeLifecycle();
      return reconciler.stop();
    },
  };
}
