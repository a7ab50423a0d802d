import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { ToggleRow } from '../../components/ToggleRow';
import { useAppSelector } from '../../redux/hooks';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import type { TherapyReminders } from '../../redux/sleepTherapy/sleepTherapyThunks';
import { MORNING_DELAY_MINUTES } from '../../reminders/kinds/sleepReminders';
import { ReminderNotices } from '../reminders/ReminderNotices';

interface ReminderTogglesProps {
  reminders: TherapyReminders;
  onChange(changes: Partial<TherapyReminders>): void;
}

export function ReminderToggles({
  reminders: { hasBedtimeReminder, hasMorningReminder },
  onChange,
}: ReminderTogglesProps) {
  const { t } = useTranslation('sleepTherapy');
  const navigation = useNavigation();
  const isEnabled = useAppSelector(
    state => selectReminderState(state).isEnabled,
  );
  const hasReminder = hasBedtimeReminder || hasMorningReminder;
  return (
    <>
      <SectionHeading title={t('reminders.title')} />
      <RowGroup>
        <ToggleRow
          icon="weather-night"
          tone="violet"
          title={t('reminders.bedtime')}
          subtitle={t('reminders.bedtimeDetail')}
          checked={hasBedtimeReminder}
          onChange={checked => onChange({ hasBedtimeReminder: checked })}
        />
        <ToggleRow
          icon="weather-sunset-up"
          tone="elevated"
          title={t('reminders.morning')}
          subtitle={t('reminders.morningDetail', {
            minutes: MORNING_DELAY_MINUTES,
          })}
          checked={hasMorningReminder}
          onChange={checked => onChange({ hasMorningReminder: checked })}
        />
      </RowGroup>
      {hasReminder && <ReminderNotices />}
      {hasReminder && !isEnabled && (
        <Notice
          message={t('reminders.disabled')}
          action={{
            label: t('reminders.openSettings'),
            onPress: () => navigation.navigate('Reminders'),
          }}
        />
      )}
    </>
  );
}
