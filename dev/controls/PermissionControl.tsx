import type {
  NotificationPermission,
  ReminderObstacle,
} from '../../src/services/reminderScheduler';
import type { PreviewControls } from '../previewControls';
import { usePolledValue } from '../usePolledValue';
import { Checkbox } from './Checkbox';

const OBSTACLES: { obstacle: ReminderObstacle; label: string }[] = [
  { obstacle: 'channelBlocked', label: 'Channel blocked' },
  { obstacle: 'exactAlarmDenied', label: 'Exact alarms denied' },
  { obstacle: 'batteryRestricted', label: 'Battery restricted' },
];

export function PermissionControl({ preview }: { preview: PreviewControls }) {
  const { permission, permissionAnswer, obstacles } = usePolledValue(
    preview.getReminderState,
  );
  const openedSettings = usePolledValue(() =>
    preview.getOpenedSettings().at(-1),
  );

  return (
    <fieldset>
      <legend>Notification settings</legend>
      <label>
        Permission
        <select
          value={permission}
          onChange={event =>
            preview.setNotificationPermission(
              event.target.value as NotificationPermission,
            )
          }
        >
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <Checkbox
        label="Deny when the app asks"
        isChecked={permissionAnswer === 'denied'}
        onChange={shouldDeny =>
          preview.setPermissionAnswer(shouldDeny ? 'denied' : 'granted')
        }
      />
      {OBSTACLES.map(({ obstacle, label }) => (
        <Checkbox
          key={obstacle}
          label={label}
          isChecked={obstacles.includes(obstacle)}
          onChange={isChecked =>
            preview.setObstacles(
              isChecked
                ? [...obstacles, obstacle]
                : obstacles.filter(other => other !== obstacle),
            )
          }
        />
      ))}
      {openedSettings && (
        <output>Settings opened by the app: {openedSettings}</output>
      )}
    </fieldset>
  );
}
