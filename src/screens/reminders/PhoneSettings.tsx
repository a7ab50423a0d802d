import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { addDays, toLocalDateTime } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectTimeZone, selectToday } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  remindersToggled,
  selectReminderState,
} from '../../redux/reminders/remindersSlice';

export function PhoneSettings() {
  const { t } = useTranslation('reminders');
  const { formatRelativeDate } = useFormatter();
  const dispatch = useAppDispatch();
  const { isEnabled, access, nextReminderAt } =
    useAppSelector(selectReminderState);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  function formatStatus(): string | undefined {
    if (!isEnabled) {
      return t('phone.disabledDetail');
    }
    if (access.permission !== 'granted') {
      return undefined;
    }
    if (!nextReminderAt) {
      return t('next.none');
    }
    const { date, time } = toLocalDateTime(new Date(nextReminderAt), timeZone);
    if (date === today) {
      return t('next.today', { time });
    }
    return date === addDays(today, 1)
      ? t('next.tomorrow', { time })
      : t('next.onDate', { date: formatRelativeDate(date, today), time });
  }

  return (
    <RowGroup>
      <ToggleRow
        icon="cellphone"
        tone="neutral"
        title={t('phone.toggle')}
        subtitle={formatStatus()}
        checked={isEnabled}
        onChange={isChecked => dispatch(remindersToggled(isChecked))}
      />
    </RowGroup>
  );
}
