import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import {
  getSessionTime,
  SLOT_APPEARANCES,
} from '../../components/sessionDisplay';
import { formatBloodPressure } from '../../domain/bloodPressure';
import type { MeasurementTimes } from '../../domain/measurementSlot';
import { isSlotOpen, type ProtocolSlot } from '../../domain/protocolWeek';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';

interface MeasurementTaskRowProps {
  protocolSlot: ProtocolSlot;
  times: MeasurementTimes;
}

export function MeasurementTaskRow({
  protocolSlot,
  times,
}: MeasurementTaskRowProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const now = useAppSelector(selectLocalNow);
  const { slot, status, session } = protocolSlot;
  const rowProps = { ...SLOT_APPEARANCES[slot], title: t(`tasks.${slot}`) };

  if (session) {
    const value = formatBloodPressure({
      sys: session.avgSys,
      dia: session.avgDia,
    });
    return (
      <ListRow
        {...rowProps}
        subtitle={t('tasks.completed', {
          time: getSessionTime(session),
          value,
        })}
        isCompleted
      />
    );
  }
  if (status === 'missed') {
    return (
      <ListRow {...rowProps} tone="neutral" subtitle={t('tasks.missed')} />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('tasks.scheduled', { time: times[`${slot}Time`] })}
      onPress={
        isSlotOpen(protocolSlot, now, times)
          ? () => navigation.navigate('Measurement')
          : undefined
      }
    />
  );
}
