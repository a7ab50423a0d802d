import type { AreaFacts } from '../../../coach/facts';
import {
  getAnswerValues,
  type RecordedAnswer,
} from '../../../coach/interpreter';
import type { MeasurementTimes } from '../../../domain/measurementSlot';
import {
  findDoseTimeBeforeMeasurement,
  listOngoingSchedules,
} from '../../../domain/measurementTimes';
import { getProtocolWeekStartDate } from '../../../domain/protocolWeek';
import { selectLocalNow } from '../../clock/clockSlice';
import { selectHasSessions } from '../../measurement/measurementSelectors';
import { selectAllRecords, selectProfile } from '../../records/recordSelectors';
import { selectReminderState } from '../../reminders/remindersSlice';
import type { RootState } from '../../types';

// Two hours either side of these times stay inside the default slots.
const DEFAULT_TIMES: MeasurementTimes = {
  morningTime: '08:00',
  eveningTime: '20:00',
};

function readMeasurementTimes(
  answers: readonly RecordedAnswer[],
): MeasurementTimes {
  const { morningTime, eveningTime } = {
    ...DEFAULT_TIMES,
    ...getAnswerValues(answers),
  };
  return { morningTime, eveningTime };
}

export function selectSetupFacts(
  state: RootState,
  answers: readonly RecordedAnswer[],
): AreaFacts<'setup'> {
  // During onboarding the times exist only as answers.
  const times = selectProfile(state) ?? readMeasurementTimes(answers);
  const now = selectLocalNow(state);
  const medications = selectAllRecords(state, 'medications');
  const { permission, obstacles } = selectReminderState(state).access;
  const doseTime = findDoseTimeBeforeMeasurement(
    listOngoingSchedules(medications, now.date),
    times.morningTime,
  );
  return {
    doseTimeBeforeMeasurement: doseTime,
    hasDoseBeforeMeasurement: doseTime !== null,
    hasMeasurements: selectHasSessions(state),
    hasNotificationPermission: permission === 'granted',
    isExactAlarmDenied: obstacles.includes('exactAlarmDenied'),
    medicationCount: medications.length,
    newWeekStartsToday: getProtocolWeekStartDate(now, times) === now.date,
  };
}
