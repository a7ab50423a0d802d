import { act, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createTestStore } from './createTestStore';
import type { TestDeviceOptions } from './TestDevice';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the whole app on fake services. Query it through `screen`. */
export async function renderApp(options?: TestDeviceOptions) {
  const device = await createTestStore(options);
  const advanceTime = (durationMs: number) =>
    act(() => device.advanceTime(durationMs));

  async function mountApp() {
    await render(<App runtime={device.runtime} />);
    await advanceTime(0);
  }

  await mountApp();
  return {
    services: device.services,
    server: device.server,
    get runtime() {
      return device.runtime;
    },
    get store() {
      return device.store;
    },
    advanceTime,
    async restart() {
      await screen.unmount();
      await device.restart();
      await mountApp();
    },
  };
}
