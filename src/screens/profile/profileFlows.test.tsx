import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import { buildSession } from '../../../test/factories/measurementSession';
import { buildPicture } from '../../../test/fakes/FakeFileService';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { saveRecord } from '../../redux/records/recordThunks';

const SESSION = buildSession({
  date: '2027-01-11',
  readings: [{ sys: 142, dia: 88 }],
});

async function openProfileRow(name: RegExp) {
  const app = await renderApp();
  await pressControl('tab', 'Profile');
  await pressButton(name);
  return app;
}

describe('feedback', () => {
  async function sendMessage(app: RenderedApp, text = 'Larger digits') {
    await fireEvent.changeText(screen.getByLabelText('Your message'), text);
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
    const app = await openProfileRow(/Send feedback/);

    await sendMessage(app, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('refuses and deletes an oversized picture at once', async () => {
    const app = await openProfileRow(/Send feedback/);
    app.services.files.pictureToPick = buildPicture({ byteCount: 6_000_000 });

    await pressButton(/Add a picture/);

    expect(screen.getByText(/is larger than 5 MB/)).toBeOnTheScreen();
    expect(app.services.files.storedPictures).toEqual([]);
  });

  it('keeps a refused message for correction', async () => {
    const app = await openProfileRow(/Send feedback/);
    app.services.files.pictureToPick = buildPicture();
    app.server.feedbackFailure = { status: 415, code: 'unsupported_picture' };
    await pressButton(/Add a picture/);
    await sendMessage(app);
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
    await sendMessage(app);
    expect(screen.getByText(/Your feedback is saved/)).toBeOnTheScreen();

    await pressButton(/Sign out/);

    expect(screen.getByText(/^1 feedback message has not/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion(app: RenderedApp, password: string) {
    const field = screen.getByLabelText('Confirm with your password');
    await fireEvent.changeText(field, password);
    await pressButton('Delete my account');
  }

  it('erases the phone once the server confirms', async () => {
    const app = await openProfileRow(/Delete account/);
    const { id } = app.server.getAccount(TEST_LOGIN.email).user;

    await confirmDeletion(app, TEST_LOGIN.password);

    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
    const { files, openStorage, tokenStore } = app.services;
    expect(await openStorage(`ebbwell-${id}`).getAllKeys()).toEqual([]);
    expect(await tokenStore.readToken()).toBeNull();
    expect(files.deleteAllCallCount).toBe(1);
  });

  it('stays signed in after a wrong password', async () => {
    const app = await openProfileRow(/Delete account/);

    await confirmDeletion(app, 'wrong');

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
});

describe('account details', () => {
  async function saveSession(app: RenderedApp) {
    await act(() =>
      app.store.dispatch(saveRecord('measurementSessions', SESSION)),
    );
    await app.advanceTime(1000);
  }

  it('saves the name for the report', async () => {
    const app = await openProfileRow(/member@example\.org/);
    await pressButton(/Name for the report/);

    await fireEvent.changeText(
      screen.getByLabelText('First and last name'),
      ' Test Name ',
    );
    await pressButton('Save');
    await app.advanceTime(1000);

    expect(app.server.getRecords(TEST_LOGIN.email, 'profiles')).toMatchObject([
      { patientName: 'Test Name' },
    ]);
  });

  it('lists pending entries by collection', async () => {
    const app = await openProfileRow(/member@example\.org/);
    await act(() => app.services.network.setOnline(false));

    await saveSession(app);

    expect(screen.getByText('Waiting for backup')).toBeOnTheScreen();
    expect(screen.getByText('Blood pressure')).toBeOnTheScreen();
  });

  it('opens a rejected entry for editing', async () => {
    const app = await openProfileRow(/member@example\.org/);
    app.server.invalidRecordIds.add(SESSION.id);
    await saveSession(app);

    await pressButton(/Blood pressure.*11 January 2027/);

    expect(screen.getAllByText(/142\/88/)[0]).toBeOnTheScreen();
  });
});

it('displays the licence of Inter', async () => {
  await openProfileRow(/Licences/);

  await pressButton(/^Inter/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
