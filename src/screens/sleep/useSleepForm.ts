import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import type { LocalDate } from '../../domain/localTime';
import {
  createSleepAnswersSchema,
  validateSleepAnswers,
  type SleepAnswers,
  type SleepErrors,
} from '../../domain/sleepAnswers';
import { selectNowMs, selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import {
  getInitialSleepAnswers,
  selectLastNightDate,
  selectSleepEntry,
} from '../../redux/sleep/sleepSelectors';
import type { RootState } from '../../redux/types';

/** Holds the selected night and its answers. `initialDate` defaults to last night's. */
export function useSleepForm(initialDate?: LocalDate) {
  const store = useStore<RootState>();
  const [date, setDate] = useState(
    () => initialDate ?? selectLastNightDate(store.getState()),
  );
  const [defaultValues] = useState(() =>
    getInitialSleepAnswers(store.getState(), date),
  );
  /** The selected date while the user is asked whether to discard the answers. */
  const [pendingDate, setPendingDate] = useState<LocalDate | null>(null);
  const entry = useAppSelector(state => selectSleepEntry(state, date));
  const currentTimeZone = useAppSelector(selectTimeZone);
  const nowMs = useAppSelector(selectNowMs);
  const night = { date, timeZone: entry?.timeZone ?? currentTimeZone };
  const { control, formState, handleSubmit, reset, setValue } =
    useForm<SleepAnswers>({
      defaultValues,
      resolver: zodResolver(createSleepAnswersSchema(night, nowMs)),
    });
  const { isDirty, isSubmitted } = formState;
  const answers = { ...defaultValues, ...useWatch({ control }) };

  // Errors also depend on the night and the clock, which `formState.errors` does not track.
  const { rating: ratingError, ...fieldErrors } = validateSleepAnswers(
    answers,
    night,
    nowMs,
  );
  const errors: SleepErrors = {
    ...(isDirty || isSubmitted ? fieldErrors : {}),
    rating: isSubmitted ? ratingError : undefined,
  };

  function changeAnswers(changes: Partial<SleepAnswers>) {
    for (const [fieldName, value] of Object.entries(changes)) {
      setValue(fieldName as keyof SleepAnswers, value, { shouldDirty: true });
    }
  }

  function loadNight(nextDate: LocalDate) {
    setPendingDate(null);
    setDate(nextDate);
    reset(getInitialSleepAnswers(store.getState(), nextDate));
  }

  /** Unsaved answers move along between two nights without an entry. */
  function selectNight(nextDate: LocalDate) {
    if (nextDate === date) {
      return;
    }
    if (!isDirty) {
      loadNight(nextDate);
    } else if (entry || selectSleepEntry(store.getState(), nextDate)) {
      setPendingDate(nextDate);
    } else {
      setDate(nextDate);
    }
  }

  return {
    night,
    entry,
    answers,
    errors,
    isDirty,
    changeAnswers,
    handleSubmit,
    selectNight,
    hasPendingNight: pendingDate !== null,
    confirmPendingNight: () => loadNight(pendingDate ?? date),
    cancelPendingNight: () => setPendingDate(null),
  };
}
