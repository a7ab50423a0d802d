import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  finishOnboarding,
  pressButtons,
  recordReadings,
  registerMember,
  signIn,
} from './support/journeys';
import { returnToForeground } from './support/preview';

const MEMBER_INDEX = 2;

test('a member sends feedback, deletes the account and registers again', async ({
  page,
  secondPage,
}) => {
  // The journey runs onboarding twice.
  test.slow();
  const login = await registerMember(page, MEMBER_INDEX);
  await finishOnboarding(page);
  await recordReadings(page, '1428872', '1388470');
  await pressButtons(page, 'Done');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('All entries are backed up')).toBeVisible();
  await signIn(secondPage, login);
  await expect(secondPage.getByText('140/86').first()).toBeVisible();

  await test.step('feedback with a picture', async () => {
    await pressButtons(page, 'Send feedback');
    await page.getByLabel('Your message').fill('The keypad is easy to use.');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButtons(page, /^Add a picture/);
    await (
      await fileChooser
    ).setFiles({
      name: 'screenshot.png',
      mimeType: 'image/png',
      buffer: await secondPage.screenshot(),
    });
    await expect(page.getByText('screenshot.png')).toBeVisible();
    await pressButtons(page, 'Send message');
    await expect(page.getByText('Your feedback was sent.')).toBeVisible();
  });

  await test.step('deletion', async () => {
    await pressButtons(page, 'Delete account');
    await page.getByLabel('Confirm with your password').fill(login.password);
    await pressButtons(page, 'Delete my account');
    await expect(page.getByText('Your account is deleted')).toBeVisible();
  });

  await test.step('the second phone is erased on its next contact', async () => {
    await returnToForeground(secondPage);
    await expect(secondPage.getByText('Your account is deleted')).toBeVisible();
    await secondPage.reload();
    await expect(
      secondPage.getByRole('button', { name: 'Register' }),
    ).toBeVisible();
  });

  await test.step('a new registration starts empty', async () => {
    await registerMember(page, MEMBER_INDEX);
    await finishOnboarding(page);
    await page.getByRole('tab', { name: 'Diaries' }).click();
    await expect(page.getByRole('heading', { name: 'Diaries' })).toBeVisible();
    await expect(page.getByText('140/86')).toHaveCount(0);
  });
});
