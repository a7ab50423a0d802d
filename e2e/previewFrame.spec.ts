import { expect, test } from '@playwright/test';
import { API_PORT } from './support/environment';

test.use({ viewport: { width: 1000, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto(`/dev/index.html?apiPort=${API_PORT}`);
});

test('shows the app inside the phone frame', async ({ page }) => {
  const phone = page.getByTitle('Phone').contentFrame();

  await expect(phone.getByRole('button', { name: 'Register' })).toBeVisible();
});

test('keeps a moved clock across a reload', async ({ page }) => {
  await page.getByLabel('Date and time').fill('2030-06-03T08:00');
  await page.getByRole('button', { name: 'Set', exact: true }).click();

  await page.reload();

  await expect(
    page.getByRole('status').filter({ hasText: '3 June 2030' }),
  ).toBeVisible();
});
