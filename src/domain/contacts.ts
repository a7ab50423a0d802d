export const EMERGENCY_NUMBER = '112';
export const ON_CALL_DOCTOR_NUMBER = '116117';

export const MONITOR_LIST_URLS = {
  hochdruckliga: 'https://www.hochdruckliga.de/betroffene/blutdruckmessung',
  strideBp: 'https://www.stridebp.org',
} as const;
