import { TestDevice, type TestDeviceOptions } from './TestDevice';

/** Starts the app's runtime without rendering, for thunk and selector tests. */
export async function createTestStore(
  options?: TestDeviceOptions,
): Promise<TestDevice> {
  const device = new TestDevice(options);
  await device.start();
  return device;
}
