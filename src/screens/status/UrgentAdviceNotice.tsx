import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { Notice } from '../../components/Notice';
import { formatBloodPressure } from '../../domain/bloodPressure';
import { toLocalDateTime } from '../../domain/localTime';
import type { UrgentAdvice } from '../../domain/measurementAdviceHistory';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { acknowledgeUrgentAdvice } from '../../redux/measurement/measurementThunks';
import { EmergencyActions } from './EmergencyActions';

export function UrgentAdviceNotice({ advice }: { advice: UrgentAdvice }) {
  const { t } = useTranslation(['status', 'measurement']);
  const { formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const { first, repeat, sessionId } = advice;
  const { date, time } = toLocalDateTime(new Date(repeat.takenAt), timeZone);
  const { save } = useSaveAction(() =>
    dispatch(acknowledgeUrgentAdvice(sessionId)),
  );

  return (
    <Notice
      kind="error"
      title={t('measurement:urgent.heading')}
      message={t('urgent.message', {
        first: formatBloodPressure(first),
        repeat: formatBloodPressure(repeat),
        date: formatDate(date, 'dayMonth'),
        time,
      })}
      action={{ label: t('urgent.acknowledge'), onPress: () => save() }}
    >
      <CallButton contact="doctor" />
      <EmergencyActions />
    </Notice>
  );
}
