import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions/controls';
import { openProfileRow } from '../../../test/actions/profile';
import { TEST_LOGIN } from '../../../test/TestDevice';

async function confirmDeletion(password: string) {
  await fillField('Confirm with your password', password);
  await pressButton('Delete my account');
}

it('erases the phone once the server confirms', async () => {
  const app = await openProfileRow(/Delete account/);
  const { id } = app.server.getAccount(TEST_LOGIN.email).user;

  await confirmDeletion(TEST_LOGIN.password);

  expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  const { files, openStorage, tokenStore } = app.services;
  expect(await openStorage(`ebbwell-${id}`).getAllKeys()).toEqual([]);
  expect(await tokenStore.readToken()).toBeNull();
  expect(files.deleteAllCallCount).toBe(1);
});

it('stays signed in after a wrong password', async () => {
  const app = await openProfileRow(/Delete account/);

  await confirmDeletion('wrong');

  expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  expect(await app.services.tokenStore.readToken()).not.toBeNull();
});

it('requires a connection', async () => {
  const app = await openProfileRow(/Delete account/);

  await act(() => app.services.network.setOnline(false));

  expect(screen.getByText(/needs an internet connection/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});
