import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Notice, type NoticeKind } from '../../components/Notice';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch } from '../../redux/hooks';
import { requestReminderPermission } from '../../redux/reminders/reminderThunks';
import type {
  NotificationPermission,
  ReminderObstacle,
} from '../../services/reminderScheduler';
import { useServices } from '../../services/ServicesContext';

type AccessProblem =
  Exclude<NotificationPermission, 'granted'> | ReminderObstacle;

const APPEARANCES: Record<AccessProblem, { kind: NoticeKind; icon: IconName }> =
  {
    undetermined: { kind: 'info', icon: 'bell-outline' },
    denied: { kind: 'warning', icon: 'bell-off-outline' },
    channelBlocked: { kind: 'warning', icon: 'bell-cancel-outline' },
    exactAlarmDenied: { kind: 'warning', icon: 'clock-alert-outline' },
    batteryRestricted: { kind: 'info', icon: 'battery-alert-variant-outline' },
  };

interface AccessNoticeProps {
  problem: AccessProblem;
  /** Overrides the default kind of `problem`. */
  kind?: NoticeKind;
}

/** Explains `problem`, with a button to the system prompt or setting that resolves it. */
export function AccessNotice({ problem, kind }: AccessNoticeProps) {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  const handleError = useErrorToast(t('settingsFailed'));

  async function resolveProblem() {
    if (problem === 'undetermined') {
      await dispatch(requestReminderPermission());
    } else {
      await reminderScheduler.openSettings(
        problem === 'denied' ? 'permission' : problem,
      );
    }
  }

  return (
    <Notice
      kind={kind ?? APPEARANCES[problem].kind}
      icon={APPEARANCES[problem].icon}
      title={t(`access.${problem}.title`)}
      message={t(`access.${problem}.message`)}
      action={{
        label: t(`access.${problem}.action`),
        onPress: () => resolveProblem().catch(handleError),
      }}
    />
  );
}
