import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  finishOnboarding,
  recordReadings,
  registerMember,
  signIn,
} from './support/journeys';

test('a reading appears on a second open phone through a live update', async ({
  page,
  secondPage,
}) => {
  const login = await registerMember(page, 3);
  await finishOnboarding(page);
  const readyFrame = secondPage
    .waitForEvent('websocket', socket => socket.url().endsWith('/sync/events'))
    .then(socket => socket.waitForEvent('framereceived'));
  await signIn(secondPage, login);
  await readyFrame;
  await secondPage.getByRole('tab', { name: 'Diaries' }).waitFor();

  await recordReadings(page, '1428872', '1388470');

  await expect(secondPage.getByText('140/86').first()).toBeVisible();
});
