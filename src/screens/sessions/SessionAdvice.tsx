import { useTranslation } from 'react-i18next';
import { CoachBubble } from '../../components/CoachBubble';
import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
} from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import {
  isPastAdvice,
  listSessionAdvice,
} from '../../domain/measurementSessionAdvice';
import type { BpReading } from '../../domain/records';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';

const ADVICE_VALUES = {
  limit: formatBloodPressure(CATEGORY_THRESHOLDS.elevated),
  emergencyNumber: EMERGENCY_NUMBER,
};

export function SessionAdvice({ readings }: { readings: BpReading[] }) {
  const { t } = useTranslation(['sessions', 'measurement']);
  const nowMs = useAppSelector(selectNowMs);
  return listSessionAdvice(readings, nowMs).map(advice => (
    <CoachBubble
      key={advice}
      hasAvatar
      text={
        isPastAdvice(advice)
          ? t(`advice.${advice}`)
          : t(`measurement:advice.${advice}`, ADVICE_VALUES)
      }
    />
  ));
}
