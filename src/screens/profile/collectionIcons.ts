import type { IconName } from '../../components/Icon';
import type { CollectionName } from '../../domain/records';

export const COLLECTION_ICONS: Record<CollectionName, IconName> = {
  adherenceReviews: 'clipboard-check-outline',
  chatMessages: 'message-text-outline',
  contentProgress: 'school-outline',
  doseEvents: 'pill',
  glucoseEntries: 'water-outline',
  goalProgress: 'flag-checkered',
  goals: 'flag-outline',
  measurementSessions: 'heart-pulse',
  medications: 'pill-multiple',
  profiles: 'account-outline',
  protocolWeeks: 'calendar-week-outline',
  recommendations: 'lightbulb-outline',
  sleepEntries: 'weather-night',
  sleepTherapies: 'bed-outline',
};
