import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import {
  finishOnboarding,
  pressButtons,
  recordReadings,
  registerMember,
} from './support/journeys';

test('the bundled app builds a PDF report', async ({ page }) => {
  await registerMember(page, 5);
  await finishOnboarding(page);
  await recordReadings(page, '1428872', '1388470');
  await pressButtons(page, 'Done');
  await page.getByRole('tab', { name: 'Diaries' }).click();
  await pressButtons(page, 'Report', 'Create and share PDF');
  const download = page.waitForEvent('download');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Create and share PDF' })
    .click();

  const bytes = await readFile(await (await download).path());
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
});
