import { getTimeZone } from 'react-native-localize';
import type { Clock } from '../types';

export const clock: Clock = {
  getNow: () => new Date(),
  // Hermes can keep a stale zone after travel, so every call asks the system.
  getTimeZone,
};
