import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { formatBloodPressure } from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import { toLocalDateTime } from '../../domain/localTime';
import { REPEAT_DELAY_MS } from '../../domain/measurementAdvice';
import type { BpReading } from '../../domain/records';
import { selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { EmergencyActions } from './EmergencyActions';

export function PendingRepeatNotice({ reading }: { reading: BpReading }) {
  const { t } = useTranslation('status');
  const timeZone = useAppSelector(selectTimeZone);
  const repeatAt = new Date(Date.parse(reading.takenAt) + REPEAT_DELAY_MS);
  return (
    <Notice
      kind="error"
      title={t('pendingRepeat.title')}
      message={t('pendingRepeat.message', {
        value: formatBloodPressure(reading),
        emergencyNumber: EMERGENCY_NUMBER,
        time: toLocalDateTime(repeatAt, timeZone).time,
      })}
    >
      <EmergencyActions />
    </Notice>
  );
}
