import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { displayToast } from '../../components/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import {
  remindersToggled,
  selectReminderState,
} from '../../redux/reminders/remindersSlice';
import {
  refreshReminderAccess,
  sendTestReminder,
} from '../../redux/reminders/reminderThunks';
import { useServices } from '../../services/ServicesContext';
import { DoseSettings } from './DoseSettings';
import { MeasurementSettings } from './MeasurementSettings';
import { NextReminderText } from './NextReminderText';
import { ReminderNotices } from './ReminderNotices';
import { useErrorToast } from './useErrorToast';

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const profile = useAppSelector(selectProfile);
  const { isEnabled, access, nextReminderAt } =
    useAppSelector(selectReminderState);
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

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <ActionButton
          variant="secondary"
          icon="bell-outline"
          label={t('test.action')}
          disabled={!canNotify}
          onPress={handleTestPress}
        />
      }
    >
      <ReminderNotices />
      {profile && <MeasurementSettings profile={profile} />}
      {profile && <DoseSettings profile={profile} />}
      <RowGroup>
        <ToggleRow
          icon="cellphone"
          tone="neutral"
          title={t('phone.toggle')}
          checked={isEnabled}
          onChange={isChecked => dispatch(remindersToggled(isChecked))}
        />
      </RowGroup>
      {canNotify && <NextReminderText instant={nextReminderAt} />}
    </Screen>
  );
}
