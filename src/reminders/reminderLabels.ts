import type { TFunction } from 'i18next';
import type { ReminderLabels } from '../services/reminderScheduler';

export function createReminderLabels(
  t: TFunction<'notifications'>,
): ReminderLabels {
  return {
    channels: t('channels', { returnObjects: true }),
    actions: t('actions', { returnObjects: true }),
  };
}
