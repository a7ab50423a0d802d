import type { RenderedApp } from '../renderApp';
import { pressButtons, pressControl } from './controls';

export async function openGlucoseDiary() {
  await pressControl('tab', 'Diaries');
  await pressControl('tab', 'Blood sugar');
}

/** Types `text` on the open form's keypad and presses Save. */
export async function submitGlucoseValue(app: RenderedApp, text: string) {
  const keyNames = [...text].map(key => (key === '.' ? 'Decimal point' : key));
  await pressButtons(...keyNames, 'Save');
  await app.advanceTime(0);
}
