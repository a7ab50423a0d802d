import { act, screen } from '@testing-library/react-native';
import { buildSession } from '../../../test/factories/measurementSession';
import { renderApp } from '../../../test/renderApp';
import { saveRecord } from '../../redux/records/recordThunks';

const TOAST_PATTERN = /^An entry could not be backed up/;

async function saveInvalidSession(app) {
  const session = buildSession();
  app.server.invalidRecordIds.add(session.id);
  await act(() =>
    app.store.dispatch(saveRecord('measurementSessions', session)),
  );
  await app.advanceTime(1000);
}

test('a rejected record shows a toast', async () => {
  const app = await renderApp();

  await saveInvalidSession(app);

  expect(screen.getByText(TOAST_PATTERN)).toBeOnTheScreen();
});

test('a rejected record that loads with the history shows no second toast', async () => {
  const app = await renderApp();
  await saveInvalidSession(app);
  await app.advanceTime(10_000);
  const { appLifecycle, clock } = app.services;
  // A start in the background defers the history until the app has rendered.
  await act(() => appLifecycle.setForeground(false));
  await act(() => clock.setNow(new Date('2027-07-01T08:00:00Z')));
  await app.restart();

  await act(() => appLifecycle.setForeground(true));
  await app.advanceTime(0);

  expect(app.store.getState().sync.rejectedKeys).toHaveLength(1);
  expect(screen.queryByText(TOAST_PATTERN)).toBeNull();
});
