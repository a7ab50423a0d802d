import { expect, test } from '@playwright/test';
import {
  finishOnboarding,
  recordReadings,
  registerMember,
  signIn,
} from './support/journeys';

test('a reading appears on a second open phone by itself', async ({
  browser,
  page,
}) => {
  const login = await registerMember(page, 3);
  await finishOnboarding(page);
  const secondPage = await (await browser.newContext()).newPage();
  const readyFrame = secondPage
    .waitForEvent('websocket', socket => socket.url().endsWith('/sync/events'))
    .then(socket => socket.waitForEvent('framereceived'));
  await signIn(secondPage, login);
  await readyFrame;
  await secondPage.getByRole('tab', { name: 'Diaries' }).waitFor();

  await recordReadings(page, '1428872', '1388470');

  await expect(secondPage.getByText('140/86').first()).toBeVisible();
});
