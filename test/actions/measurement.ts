import type { RenderedApp } from '../renderApp';
import { pressButton } from './controls';

type App = Pick<RenderedApp, 'advanceTime'>;

export interface ReadingDigits {
  sys: number;
  dia: number;
  pulse?: number;
}

const OPEN_BUTTON_NAME =
  /^(Start (morning |evening )?|Take (a practice|an extra) |Continue your )measurement$/;

/** Presses Home's measurement button, whichever label it has. */
export function openMeasurement(): Promise<void> {
  return pressButton(OPEN_BUTTON_NAME);
}

/** Goes from Home to the entry of the first reading. */
export async function startMeasurement(): Promise<void> {
  await openMeasurement();
  await pressButton('I’m ready');
}

export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

/** Types a reading on the keypad and saves it. */
export async function enterReading({
  sys,
  dia,
  pulse = 70,
}: ReadingDigits): Promise<void> {
  await pressDigits(`${sys}${dia}${pulse}`);
  await pressButton('Save reading');
}

/** Goes from Home to the result, with the one-minute pause between the readings. */
export async function completeMeasurement(
  app: App,
  first: ReadingDigits,
  second: ReadingDigits,
): Promise<void> {
  await startMeasurement();
  await enterReading(first);
  await app.advanceTime(60_000);
  await enterReading(second);
}
