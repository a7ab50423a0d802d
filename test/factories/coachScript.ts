import type {
  CoachFacts,
  CoachScript,
  CoachStep,
} from '../../src/coach/script';

export function buildCoachText(en: string, de = en) {
  return { en, de };
}

export function buildCoachScript(steps: CoachStep[]): CoachScript {
  return { id: 'sample', version: 1, title: buildCoachText('Sample'), steps };
}

export function buildCoachFacts(overrides?: Partial<CoachFacts>): CoachFacts {
  return {
    closedWeekSessionCount: 11,
    closedWeekStartDate: '2027-01-02',
    doseTimeBeforeMeasurement: null,
    hasDoseBeforeMeasurement: false,
    hasMeasurements: false,
    hasNotificationPermission: true,
    isClosedWeekCompleted: false,
    isExactAlarmDenied: false,
    isNextWeekDue: false,
    isWeekActive: false,
    medicationCount: 0,
    newWeekStartsToday: true,
    nextWeekOfferDate: '5 February',
    ...overrides,
  };
}
