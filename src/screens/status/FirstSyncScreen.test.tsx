import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions/controls';
import { buildSession } from '../../../test/factories/measurementSession';
import { renderApp } from '../../../test/renderApp';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { saveRecord } from '../../redux/records/recordThunks';

/** Without its sync slice, the phone repeats the first sync although it holds records. */
async function restartWithoutSyncSlice(app) {
  const { user } = app.server.getAccount(TEST_LOGIN.email);
  await act(() => app.runtime.stop());
  app.services.storage.getEntries(`ebbwell-${user.id}`).delete('slices/sync');
  app.server.failure = { status: 503, code: 'database_unavailable' };
  await app.restart();
}

test('a retry continues to Home', async () => {
  const app = await renderApp();
  await restartWithoutSyncSlice(app);
  app.server.failure = null;

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Coach' })).toBeOnTheScreen();
});

test.each(['pending', 'rejected'])(
  'signing out warns about a %s entry',
  async syncStatus => {
    const app = await renderApp();
    const session = buildSession();
    app.server.invalidRecordIds.add(session.id);
    await act(() =>
      app.store.dispatch(saveRecord('measurementSessions', session)),
    );
    await app.advanceTime(syncStatus === 'rejected' ? 1000 : 0);
    await restartWithoutSyncSlice(app);

    await pressButton('Sign out');

    expect(screen.getByText(/^1 entry is not backed up/)).toBeOnTheScreen();
  },
);
