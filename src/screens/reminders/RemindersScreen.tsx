import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { displayToast } from '../../components/toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import {
  refreshReminderAccess,
  sendTestReminder,
} from '../../redux/reminders/reminderThunks';
import { useServices } from '../../services/ServicesContext';
import { DoseSettings } from './DoseSettings';
import { MeasurementSettings } from './MeasurementSettings';
import { PhoneSettings } from './PhoneSettings';
import { ReminderNotices } from './ReminderNotices';
import { StrategySettings } from './StrategySettings';

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const isNarrow = useIsNarrowLayout();
  const profile = useAppSelector(selectProfile);
  const { isEnabled, access } = useAppSelector(selectReminderState);
  const handleTestError = useErrorToast(t('test.failed'));
  const canNotify = isEnabled && access.permission === 'granted';

  // Android can block a channel from the notification shade, without a foreground event.
  useEffect(() => {
    dispatch(refreshReminderAccess()).catch(crashReporter.reportError);
  }, [crashReporter, dispatch]);

  function handleTestPress() {
    dispatch(sendTestReminder()).then(
      () => displayToast({ message: t('test.sent') }),
      handleTestError,
    );
  }

  // With large text, a pinned button would cover a quarter of the screen.
  const testButton = (
    <ActionButton
      variant="secondary"
      icon="bell-outline"
      label={t('test.action')}
      disabled={!canNotify}
      onPress={handleTestPress}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={isNarrow ? undefined : testButton}
    >
      <ReminderNotices />
      <PhoneSettings />
      {profile && <MeasurementSettings profile={profile} />}
      {profile && <DoseSettings profile={profile} />}
      <StrategySettings />
      {isNarrow && testButton}
    </Screen>
  );
}
