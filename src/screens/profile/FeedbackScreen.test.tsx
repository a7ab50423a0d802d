import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions/controls';
import { openProfileRow } from '../../../test/actions/profile';
import { buildPicture } from '../../../test/fakes/FakeFileService';
import { TEST_LOGIN } from '../../../test/TestDevice';

async function sendMessage(text = 'Larger digits') {
  await fillField('Your message', text);
  await pressButton(/Send message/);
}

it.each([
  ['blank', ' ', 'Write a few words first.'],
  [
    'overlong',
    'a'.repeat(5001),
    'Please shorten your message to 5000 characters.',
  ],
])('refuses %s text', async (_name, text, expectedError) => {
  await openProfileRow(/Send feedback/);

  await sendMessage(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('refuses and deletes an oversized picture at once', async () => {
  const app = await openProfileRow(/Send feedback/);
  app.services.files.pictureToPick = buildPicture({ byteCount: 6_000_000 });

  await pressButton(/Add a picture/);

  expect(screen.getByText(/is larger than 5 MB/)).toBeOnTheScreen();
  expect(app.services.files.storedPictures).toEqual([]);
});

it('explains a picker failure', async () => {
  const app = await openProfileRow(/Send feedback/);
  app.services.files.shouldFailPicking = true;

  await pressButton(/Add a picture/);

  expect(screen.getByText(/picture could not be opened/)).toBeOnTheScreen();
});

it('keeps a refused message for correction', async () => {
  const app = await openProfileRow(/Send feedback/);
  app.services.files.pictureToPick = buildPicture();
  app.server.feedbackFailure = { status: 415, code: 'unsupported_picture' };
  await pressButton(/Add a picture/);
  await sendMessage();
  expect(screen.getByText(/cannot be sent as a picture/)).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/Your message was not sent/);

  app.server.feedbackFailure = null;
  await pressButton('Remove picture');
  await pressButton(/Send message/);

  expect(screen.getByText(/Your feedback was sent/)).toBeOnTheScreen();
  const { feedback } = app.server.getAccount(TEST_LOGIN.email);
  expect([...feedback.values()]).toMatchObject([{ text: 'Larger digits' }]);
  expect(app.services.files.storedPictures).toEqual([]);
});

it('warns about queued feedback at sign-out', async () => {
  const app = await openProfileRow(/Send feedback/);
  await act(() => app.services.network.setOnline(false));
  await sendMessage();
  expect(screen.getByText(/Your feedback is saved/)).toBeOnTheScreen();

  await pressButton(/Sign out/);

  expect(screen.getByText(/^1 feedback message has not/)).toBeOnTheScreen();
});
