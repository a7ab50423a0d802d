// Metro resolves createStepsSource.ios.ts on iOS, which keeps HealthKit out of the Android bundle.
export { createHealthConnectSource as createStepsSource } from './healthConnectSource';
