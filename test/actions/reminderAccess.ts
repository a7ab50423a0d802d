import { act } from '@testing-library/react-native';
import type {
  NotificationPermission,
  ReminderObstacle,
} from '../../src/services/reminderScheduler';
import type { RenderedApp } from '../renderApp';

/** Changes the phone's settings in the background, then returns to the app. */
export async function changeReminderAccess(
  { services, advanceTime }: Pick<RenderedApp, 'services' | 'advanceTime'>,
  permission: NotificationPermission,
  obstacles: ReminderObstacle[] = [],
): Promise<void> {
  await act(() => services.appLifecycle.setForeground(false));
  services.reminderScheduler.setPermission(permission);
  services.reminderScheduler.setObstacles(obstacles);
  await act(() => services.appLifecycle.setForeground(true));
  await advanceTime(1000);
}
