import { useMemo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { findNextDose } from '../../domain/doseSchedule';
import { addDays, type LocalDate } from '../../domain/localTime';
import { getCurrentSchedule } from '../../domain/medication';
import type { MedicationInput } from '../../domain/medicationInput';
import type { Medication } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import { useMedicationDraft } from './useMedicationDraft';

interface NextReminderNoticeProps {
  control: Control<MedicationInput>;
  medication: Medication | undefined;
}

/** Shows the first dose that saving the form would schedule. */
export function NextReminderNotice({
  control,
  medication,
}: NextReminderNoticeProps) {
  const { t } = useTranslation('medication');
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const { isEnabled, access } = useAppSelector(selectReminderState);
  const { draft, now, timeZone } = useMedicationDraft(control, medication);
  const { times, weekdays } = getCurrentSchedule(draft);
  const nextDose = useMemo(
    () => findNextDose([draft], now, timeZone),
    [draft, now, timeZone],
  );

  function formatDay(date: LocalDate): string {
    if (date === today) {
      return t('reminder.today');
    }
    return date === addDays(today, 1)
      ? t('reminder.tomorrow')
      : t('reminder.onDate', { date: formatRelativeDate(date, today) });
  }

  if (times.length === 0 || weekdays.length === 0) {
    return null;
  }
  if (!isEnabled) {
    return <NoReminderNotice message={t('reminder.off')} />;
  }
  if (access.permission === 'denied') {
    return <NoReminderNotice message={t('reminder.denied')} />;
  }
  if (!nextDose) {
    return <NoReminderNotice message={t('reminder.none')} />;
  }
  const values = { day: formatDay(nextDose.date), time: nextDose.time };
  if (access.permission === 'undetermined') {
    return (
      <Notice
        icon="bell-outline"
        message={t('reminder.undetermined', values)}
      />
    );
  }
  return (
    <Notice
      kind="success"
      icon="bell-outline"
      message={t(medication ? 'reminder.next' : 'reminder.first', values)}
    />
  );
}

function NoReminderNotice({ message }: { message: string }) {
  return <Notice kind="warning" icon="bell-off-outline" message={message} />;
}
