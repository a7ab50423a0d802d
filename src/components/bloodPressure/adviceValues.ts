import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
} from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import { RECENT_DAY_COUNT } from '../../domain/measurementAdviceHistory';

/** Interpolation values of the `measurement:advice.*` texts. */
export const ADVICE_VALUES = {
  limit: formatBloodPressure(CATEGORY_THRESHOLDS.elevated),
  highLimit: formatBloodPressure(CATEGORY_THRESHOLDS.high),
  dayCount: RECENT_DAY_COUNT,
  emergencyNumber: EMERGENCY_NUMBER,
};
