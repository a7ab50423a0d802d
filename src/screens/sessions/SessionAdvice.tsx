import { useTranslation } from 'react-i18next';
import { CoachBubble } from '../../components/CoachBubble';
import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
} from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import { RECENT_DAY_COUNT } from '../../domain/measurementAdviceHistory';
import {
  isPastAdvice,
  listSessionAdvice,
} from '../../domain/measurementSessionAdvice';
import type { MeasurementSession } from '../../domain/records';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectRecentSessions } from '../../redux/sessions/sessionSelectors';

const ADVICE_VALUES = {
  limit: formatBloodPressure(CATEGORY_THRESHOLDS.elevated),
  highLimit: formatBloodPressure(CATEGORY_THRESHOLDS.high),
  dayCount: RECENT_DAY_COUNT,
  emergencyNumber: EMERGENCY_NUMBER,
};

export function SessionAdvice({ session }: { session: MeasurementSession }) {
  const { t } = useTranslation(['sessions', 'measurement']);
  const nowMs = useAppSelector(selectNowMs);
  const recentSessions = useAppSelector(selectRecentSessions);
  const otherSessions = recentSessions.some(({ id }) => id === session.id)
    ? recentSessions.filter(({ id }) => id !== session.id)
    : [];
  return listSessionAdvice(session.readings, nowMs, otherSessions).map(
    advice => (
      <CoachBubble
        key={advice}
        hasAvatar
        text={
          isPastAdvice(advice)
            ? t(`advice.${advice}`)
            : t(`measurement:advice.${advice}`, ADVICE_VALUES)
        }
      />
    ),
  );
}
