import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { addDays } from '../../domain/localTime';
import { createFormatter } from '../../localization/formatter';
import { i18n } from '../../localization/i18n';
import type { Language } from '../../localization/language';
import { HORIZON_DAY_COUNT } from '../../reminders/planReminders';
import type { ReminderInput } from '../../reminders/types';
import { selectNowMs, selectTimeZone, selectToday } from '../clock/clockSlice';
import { selectDoses } from '../doses/doseSelectors';
import { selectCountdownStep } from '../measurement/countdownSelectors';
import { selectRefillDate } from '../medication/stockSelectors';
import { selectActiveStrategies } from '../medicationReview/medicationReviewSelectors';
import { selectLanguage } from '../preferences/preferencesSlice';
import {
  selectAllRecords,
  selectLatestRecords,
  selectProfile,
  selectRecordsInRange,
} from '../records/recordSelectors';
import {
  selectLatestTherapy,
  selectTherapyWeeks,
} from '../sleepTherapy/sleepTherapySelectors';
import { selectSyncState } from '../sync/syncSlice';
import type { RootState } from '../types';
import { selectReminderState } from './remindersSlice';

/** More than the distinct texts of a typical plan. */
const TEXT_CACHE_SIZE = 32;

/** Most triggers of a plan repeat the same few texts, and i18next caches none. */
function createMemoizedTranslator(language: Language): ReminderInput['t'] {
  return lruMemoize(i18n.getFixedT(language, 'notifications'), {
    maxSize: TEXT_CACHE_SIZE,
    equalityCheck: shallowEqual,
  });
}

/** Returns `null` before onboarding has ended. */
export function buildReminderInput(state: RootState): ReminderInput | null {
  const profile = selectProfile(state);
  const { isEnabled, showsMedicationNames, snoozes, storedTriggers } =
    selectReminderState(state);
  if (!profile) {
    return null;
  }
  const language = selectLanguage(state);
  const today = selectToday(state);
  const from = addDays(today, -1);
  const to = addDays(today, HORIZON_DAY_COUNT);
  const sleepTherapy = selectLatestTherapy(state);
  return {
    isEnabled,
    countdownStep: selectCountdownStep(state),
    nowMs: selectNowMs(state),
    today,
    timeZone: selectTimeZone(state),
    range: { from, to },
    profile,
    medications: selectAllRecords(state, 'medications'),
    doses: selectDoses(state, from, to),
    strategies: selectActiveStrategies(state),
    weekStartDate: selectLatestRecords(state, 'protocolWeeks', 1)[0]?.startDate,
    sleepTherapy,
    therapyWeeks: sleepTherapy ? selectTherapyWeeks(state, sleepTherapy) : [],
    snoozes,
    storedTriggers,
    showsMedicationNames: showsMedicationNames === true,
    t: createMemoizedTranslator(language),
    formatter: createFormatter(language),
    getRefillDate: medicationId => selectRefillDate(state, medicationId),
    listRecords: collection =>
      selectRecordsInRange(state, collection, from, to),
  };
}

/** Lists the values whose change requires a reconciliation. */
export function listReminderDependencies(state: RootState): unknown[] {
  const { isEnabled, showsMedicationNames, snoozes, access } =
    selectReminderState(state);
  return [
    isEnabled,
    showsMedicationNames,
    snoozes,
    access,
    selectCountdownStep(state)?.countdown.endsAtMs,
    selectLanguage(state),
    selectTimeZone(state),
    selectToday(state),
    selectSyncState(state).lastSyncedAt,
    ...Object.values(state.records.collections),
  ];
}
