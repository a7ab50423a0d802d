import { expect, test } from '@playwright/test';
import { executeSql } from './support/database';
import {
  finishOnboarding,
  pressButtons,
  registerMember,
} from './support/journeys';
import { returnToForeground } from './support/preview';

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

  // Registered before the edit, whose live update already fetches the content.
  const contentResponse = page.waitForResponse(
    async response =>
      response.url().endsWith('/content') &&
      response.status() === 200 &&
      (await response.text()).includes('Winter is a good time'),
  );
  executeSql(PREPEND_MENU_STEP);
  await returnToForeground(page);
  await contentResponse;
  await pressButtons(page, /Your coach/);

  await expect(
    page.getByText('Winter is a good time to measure.').first(),
  ).toBeVisible();
});
