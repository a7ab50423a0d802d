import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '../renderApp';

type App = Pick<RenderedApp, 'user' | 'advanceTime'>;

export interface ReadingDigits {
  sys: number;
  dia: number;
  pulse?: number;
}

const OPEN_BUTTON_NAME =
  /^(Start (morning |evening )?|Take (a practice|an extra) |Continue your )measurement$/;

export async function pressButton(
  { user }: App,
  name: string | RegExp,
): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

/** Presses Home's measurement button, whichever label it has. */
export function openMeasurement(app: App): Promise<void> {
  return pressButton(app, OPEN_BUTTON_NAME);
}

/** Goes from Home to the entry of the first reading. */
export async function startMeasurement(app: App): Promise<void> {
  await openMeasurement(app);
  await pressButton(app, 'I’m ready');
}

export async function pressDigits(app: App, digits: string): Promise<void> {
  for (const digit of digits) {
    await pressButton(app, digit);
  }
}

/** Types a reading on the keypad and saves it. */
export async function enterReading(
  app: App,
  { sys, dia, pulse = 70 }: ReadingDigits,
): Promise<void> {
  await pressDigits(app, `${sys}${dia}${pulse}`);
  await pressButton(app, 'Save reading');
}

/** Goes from Home to the result, with the one-minute pause between the readings. */
export async function completeMeasurement(
  app: App,
  first: ReadingDigits,
  second: ReadingDigits,
): Promise<void> {
  await startMeasurement(app);
  await enterReading(app, first);
  await app.advanceTime(60_000);
  await enterReading(app, second);
}
