import type { Page } from '@playwright/test';
import { API_PORT } from './environment';

/** Opens the app at the viewport's size. `window.preview` holds its controls. */
export async function openApp(page: Page): Promise<void> {
  await page.goto(`/dev/phone.html?apiPort=${API_PORT}`);
}

export async function advanceClock(
  page: Page,
  durationMs: number,
): Promise<void> {
  await page.evaluate(value => window.preview.advanceClock(value), durationMs);
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(value => window.preview.setOnline(value), isOnline);
}

export async function returnToForeground(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.preview.setForeground(false);
    window.preview.setForeground(true);
  });
}

/** Confirms the open picker with `value`, as `YYYY-MM-DD` or `HH:mm`. */
export async function answerDateTimePicker(
  page: Page,
  value: string,
): Promise<void> {
  const picker = page.getByTestId('date-time-picker');
  const labels = value.includes(':')
    ? ['Hour', 'Minute']
    : ['Year', 'Month', 'Day'];
  const parts = value.split(/[-:]/).map(Number);
  for (const [index, label] of labels.entries()) {
    await picker.getByLabel(label).selectOption(String(parts[index]));
  }
  await picker.getByRole('button', { name: 'OK' }).click();
}
