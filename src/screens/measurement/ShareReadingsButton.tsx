import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { displayToast } from '../../components/toast';
import { formatBloodPressure } from '../../domain/bloodPressure';
import { toLocalDateTime } from '../../domain/localTime';
import type { BpReading } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';

export function ShareReadingsButton({ readings }: { readings: BpReading[] }) {
  const { t } = useTranslation('measurement');
  const { formatDate } = useFormatter();
  const timeZone = useAppSelector(selectTimeZone);

  function formatReading(reading: BpReading): string {
    const { date, time } = toLocalDateTime(new Date(reading.takenAt), timeZone);
    return t('urgent.shareLine', {
      date: formatDate(date, 'long'),
      time,
      value: formatBloodPressure(reading),
      pulse: reading.pulse,
    });
  }

  function shareReadings() {
    const lines = [t('urgent.shareTitle'), ...readings.map(formatReading)];
    Share.share({ message: lines.join('\n') }).catch(() =>
      displayToast({ kind: 'error', message: t('urgent.shareFailed') }),
    );
  }

  return (
    <ActionButton
      variant="text"
      label={t('urgent.share')}
      onPress={shareReadings}
    />
  );
}
