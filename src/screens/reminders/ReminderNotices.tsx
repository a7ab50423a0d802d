import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  remindersToggled,
  selectReminderState,
} from '../../redux/reminders/remindersSlice';
import { AccessNotice } from './AccessNotice';

/** Obstacles appear only with the permission granted, since they have no effect without it. */
export function ReminderNotices() {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { isEnabled, access } = useAppSelector(selectReminderState);

  if (!isEnabled) {
    return (
      <Notice
        icon="bell-off-outline"
        message={t('phone.disabledNotice')}
        action={{
          label: t('phone.enable'),
          onPress: () => dispatch(remindersToggled(true)),
        }}
      />
    );
  }
  if (access.permission && access.permission !== 'granted') {
    return <AccessNotice problem={access.permission} />;
  }
  return access.obstacles.map(obstacle => (
    <AccessNotice key={obstacle} problem={obstacle} />
  ));
}
