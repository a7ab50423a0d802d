import { renderApp, type RenderedApp } from '../renderApp';
import { pressButton, pressControl } from './controls';

export async function openProfileRow(name: RegExp): Promise<RenderedApp> {
  const app = await renderApp();
  await pressControl('tab', 'Profile');
  await pressButton(name);
  return app;
}
