import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  finishOnboarding,
  pressButtons,
  recordReadings,
  registerMember,
  signIn,
} from './support/journeys';

test('a first measurement survives a restart and reaches a second phone', async ({
  page,
  secondPage,
}) => {
  const login = await registerMember(page, 0);
  await finishOnboarding(page);

  await recordReadings(page, '1428872', '1388470');

  await expect(
    page.getByText('140/86').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    page.getByText('Elevated', { exact: true }).filter({ visible: true }),
  ).toBeVisible();

  await test.step('after a restart', async () => {
    await pressButtons(page, 'Done');
    await page.reload();
    await page.getByRole('tab', { name: 'Diaries' }).click();
    await expect(page.getByText('140/86').last()).toBeVisible();
  });

  await test.step('in a second browser profile', async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByText('All entries are backed up')).toBeVisible();
    await signIn(secondPage, login);
    await expect(secondPage.getByText('140/86').first()).toBeVisible();
  });
});
