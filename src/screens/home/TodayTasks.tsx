import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { getLocalSlot } from '../../domain/measurementSlot';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { selectProfile } from '../../redux/records/recordSelectors';
import { MeasurementTaskRow } from './MeasurementTaskRow';

export function TodayTasks() {
  const { t } = useTranslation('home');
  const now = useAppSelector(selectLocalNow);
  const profile = useAppSelector(selectProfile);
  const week = useAppSelector(selectLatestProtocolWeek);
  // After midnight the evening slot of the day before is still open.
  const slotDate = getLocalSlot(now, profile).date;
  const slots = week?.slots.filter(({ date }) => date === slotDate) ?? [];

  if (!profile || slots.length === 0) {
    return null;
  }
  const doneCount = slots.filter(({ status }) => status === 'completed').length;
  return (
    <>
      <SectionHeading
        title={t('tasks.title')}
        detail={t('tasks.progress', { doneCount, taskCount: slots.length })}
      />
      <RowGroup>
        {slots.map(protocolSlot => (
          <MeasurementTaskRow
            key={protocolSlot.slot}
            protocolSlot={protocolSlot}
            times={profile}
          />
        ))}
      </RowGroup>
    </>
  );
}
