import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import { buildSession } from '../../../test/factories/measurementSession';
import { renderApp } from '../../../test/renderApp';
import { createRandomId } from '../../domain/recordIds';
import { updateProfile } from '../../redux/profile/profileThunks';
import { deleteRecord, saveRecord } from '../../redux/records/recordThunks';

const SYNCED_SESSION = buildSession({ date: '2027-01-10' });
const NEW_SESSION = buildSession({ date: '2027-01-11' });

const saveSession = saveRecord('measurementSessions', NEW_SESSION);
const saveChatMessage = saveRecord('chatMessages', {
  id: createRandomId(),
  sender: 'user',
  text: 'Thank you',
  flowId: 'measurement',
  card: null,
});

async function openProfile() {
  const app = await renderApp({
    records: { measurementSessions: [SYNCED_SESSION] },
  });
  await pressControl('tab', 'Profile');
  return app;
}

async function applyEdits(app, edits) {
  for (const edit of edits) {
    await act(() => app.store.dispatch(edit));
  }
  await app.advanceTime(1000);
}

async function openProfileWithOfflineEdits(...edits) {
  const app = await openProfile();
  await act(() => app.services.network.setOnline(false));
  await applyEdits(app, edits);
  return app;
}

describe.each([
  [
    'a reading with its chat message',
    [saveSession, saveChatMessage],
    '1 entry is',
  ],
  ['a chat message', [saveChatMessage], 'Recent changes are'],
  ['a setting', [updateProfile({ patientName: 'Test' })], 'Recent changes are'],
  [
    'a deletion',
    [deleteRecord('measurementSessions', SYNCED_SESSION.id)],
    'Recent changes are',
  ],
])('while %s is pending', (_name, edits, expectedSubject) => {
  it(`the status starts with "${expectedSubject}"`, async () => {
    await openProfileWithOfflineEdits(...edits);

    expect(
      screen.getByText(`${expectedSubject} waiting for backup`),
    ).toBeOnTheScreen();
  });

  it(`the sign-out warning starts with "${expectedSubject}"`, async () => {
    await openProfileWithOfflineEdits(...edits);

    await pressButton(/Sign out/);

    expect(
      screen.getByText(
        `${expectedSubject} not backed up and will be lost if you sign out now.`,
      ),
    ).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('warns about a rejected entry', async () => {
    const app = await openProfile();
    app.server.invalidRecordIds.add(NEW_SESSION.id);
    await applyEdits(app, [saveSession]);

    await pressButton(/Sign out/);

    expect(screen.getByText(/^1 entry is not backed up/)).toBeOnTheScreen();
  });

  it('keeps the token when the confirmation is cancelled', async () => {
    const app = await openProfileWithOfflineEdits(saveSession);

    await pressButton(/Sign out/);
    await pressButton('Stay signed in');

    expect(await app.services.tokenStore.readToken()).not.toBeNull();
  });

  it('navigates to Welcome after confirmation', async () => {
    await openProfileWithOfflineEdits(saveSession);

    await pressButton(/Sign out/);
    await pressButton('Sign out anyway');

    expect(
      await screen.findByRole('button', { name: 'Register' }),
    ).toBeOnTheScreen();
  });
});
