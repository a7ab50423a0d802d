import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  NotificationPermission,
  ReminderObstacle,
} from '../../reminderScheduler';
import type { KeyValueStorage } from '../../types';

/** Android 13, the first version that prompts for notifications. */
const RUNTIME_PERMISSION_API_LEVEL = 33;
const HAS_REQUESTED_KEY = 'hasRequestedPermission';

export type PermissionStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

export async function getPermission(
  storage: PermissionStorage,
): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android reports DENIED before the first request too.
  if (
    authorizationStatus === AuthorizationStatus.DENIED &&
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    (await storage.getItem(HAS_REQUESTED_KEY)) === null
  ) {
    return 'undetermined';
  }
  return convertStatus(authorizationStatus);
}

export async function requestPermission(
  storage: PermissionStorage,
): Promise<NotificationPermission> {
  // Stored first: closing the prompt foregrounds the app, which reads the permission.
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  const { authorizationStatus } = await notifee.requestPermission({
    badge: false,
    carPlay: false,
  });
  return convertStatus(authorizationStatus);
}

export async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function listObstacles(): Promise<ReminderObstacle[]> {
  if (Platform.OS !== 'android') {
    return [];
  }
  const obstacles: ReminderObstacle[] = [];
  if ((await listBlockedChannelIds()).length > 0) {
    obstacles.push('channelBlocked');
  }
  if (!(await canScheduleExactAlarms())) {
    obstacles.push('exactAlarmDenied');
  }
  if (await notifee.isBatteryOptimizationEnabled()) {
    obstacles.push('batteryRestricted');
  }
  return obstacles;
}

export async function openSettings(
  topic: ReminderObstacle | 'permission',
): Promise<void> {
  if (Platform.OS !== 'android') {
    // Notifee's settings functions do nothing on iOS.
    return Linking.openSettings();
  }
  switch (topic) {
    case 'permission':
      return notifee.openNotificationSettings();
    case 'channelBlocked': {
      // The app's page lists every channel, which suits several blocked ones.
      const channelIds = await listBlockedChannelIds();
      return notifee.openNotificationSettings(
        channelIds.length === 1 ? channelIds[0] : undefined,
      );
    }
    case 'exactAlarmDenied':
      return notifee.openAlarmPermissionSettings();
    case 'batteryRestricted':
      return notifee.openBatteryOptimizationSettings();
  }
}

async function listBlockedChannelIds(): Promise<string[]> {
  const channels = await notifee.getChannels();
  return channels.filter(({ blocked }) => blocked).map(({ id }) => id);
}

function convertStatus(status: AuthorizationStatus): NotificationPermission {
  switch (status) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}
