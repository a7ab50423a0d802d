import { useTranslation } from 'react-i18next';
import { EmergencySymptoms } from '../../components/bloodPressure/EmergencySymptoms';
import { Notice } from '../../components/Notice';
import { formatBloodPressure } from '../../domain/bloodPressure';
import type { VeryHighAlert } from '../../domain/measurementSessionAdvice';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { VeryHighButton } from './VeryHighButton';

const MESSAGE_KEYS = {
  repeatDue: 'alert.repeatDue',
  confirmed: 'measurement:urgent.body',
  settled: 'measurement:advice.veryHighPeak',
} as const;

export function VeryHighNotice({ peak, status }: VeryHighAlert) {
  const { t } = useTranslation(['sessions', 'measurement', 'bloodPressure']);
  const isNarrow = useIsNarrowLayout();
  const isConfirmed = status === 'confirmed';
  return (
    <>
      <Notice
        kind={isConfirmed ? 'error' : 'warning'}
        title={
          isConfirmed
            ? t('measurement:urgent.heading')
            : t('alert.title', { value: formatBloodPressure(peak) })
        }
        message={t(MESSAGE_KEYS[status])}
      />
      {isNarrow && <VeryHighButton status={status} />}
      <EmergencySymptoms title={t('bloodPressure:emergency.waitingTitle')} />
    </>
  );
}
