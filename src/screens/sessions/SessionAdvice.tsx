import { useTranslation } from 'react-i18next';
import { ADVICE_VALUES } from '../../components/bloodPressure/adviceValues';
import { CoachBubble } from '../../components/CoachBubble';
import {
  isPastAdvice,
  listSessionAdvice,
} from '../../domain/measurementSessionAdvice';
import type { MeasurementSession } from '../../domain/records';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectRecentSessions } from '../../redux/sessions/sessionSelectors';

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
