import type {
  CoachFacts,
  CoachScript,
  CoachStep,
} from '../../src/coach/script';

export function createCoachText(en: string, de = en) {
  return { en, de };
}

export function createCoachScript(steps: CoachStep[]): CoachScript {
  return { id: 'sample', version: 1, title: createCoachText('Sample'), steps };
}

export function createCoachFacts(overrides?: Partial<CoachFacts>): CoachFacts {
  return {
    doseTimeBeforeMeasurement: null,
    hasDoseBeforeMeasurement: false,
    hasMeasurements: false,
    hasNotificationPermission: true,
    isExactAlarmDenied: false,
    medicationCount: 0,
    newWeekStartsToday: true,
    ...overrides,
  };
}
