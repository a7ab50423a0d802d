import { expect, test } from '@playwright/test';
import { executeSql } from './support/database';
import {
  finishOnboarding,
  pressButtons,
  registerMember,
} from './support/journeys';

const PREPEND_MENU_STEP = `
  UPDATE coach_scripts
  SET body = jsonb_insert(body, '{steps,0}', jsonb_build_object(
    'id', 'announcement',
    'text', '{"en": "Winter is a good time to measure.", "de": "Der Winter ist eine gute Zeit zum Messen."}'::jsonb,
    'next', body #> '{steps,0,id}'
  ))
  WHERE id = 'menu'`;

test.afterEach(() => {
  executeSql("UPDATE coach_scripts SET body = shipped_body WHERE id = 'menu'");
});

test('a script edited by SQL shows up in the running app', async ({ page }) => {
  await registerMember(page, 1);
  await finishOnboarding(page);
  await page.getByRole('tab', { name: 'Diaries' }).waitFor();

  executeSql(PREPEND_MENU_STEP);
  const contentResponse = page.waitForResponse(
    async response =>
      response.url().endsWith('/content') &&
      response.status() === 200 &&
      (await response.text()).includes('Winter is a good time'),
  );
  await page.evaluate(() => {
    window.preview.setForeground(false);
    window.preview.setForeground(true);
  });
  await contentResponse;
  await pressButtons(page, /Your coach/);

  await expect(
    page.getByText('Winter is a good time to measure.').first(),
  ).toBeVisible();
});
