import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions/controls';
import { openProfileRow } from '../../../test/actions/profile';
import { buildSession } from '../../../test/factories/measurementSession';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { saveRecord } from '../../redux/records/recordThunks';

const SESSION = buildSession({
  date: '2027-01-11',
  readings: [{ sys: 142, dia: 88 }],
});

const openAccountDetails = () => openProfileRow(/All entries are backed up/);

async function saveSession(app) {
  await act(() =>
    app.store.dispatch(saveRecord('measurementSessions', SESSION)),
  );
  await app.advanceTime(1000);
}

it('saves the name for the report', async () => {
  const app = await openAccountDetails();
  await pressButton(/Name for the report/);

  await fillField('First and last name', ' Test Name ');
  await pressButton('Save');
  await app.advanceTime(1000);

  expect(app.server.getRecords(TEST_LOGIN.email, 'profiles')).toMatchObject([
    { patientName: 'Test Name' },
  ]);
});

it('lists pending entries by collection', async () => {
  const app = await openAccountDetails();
  await act(() => app.services.network.setOnline(false));

  await saveSession(app);

  expect(screen.getByText('Waiting for backup')).toBeOnTheScreen();
  expect(screen.getByText('Blood pressure')).toBeOnTheScreen();
});

it('opens a rejected entry for editing', async () => {
  const app = await openAccountDetails();
  app.server.invalidRecordIds.add(SESSION.id);
  await saveSession(app);

  await pressButton(/Blood pressure.*11 January 2027/);

  expect(screen.getAllByText(/142\/88/)[0]).toBeOnTheScreen();
});

it('displays the date of birth', async () => {
  await openAccountDetails();

  expect(screen.getByText('14 March 1958')).toBeOnTheScreen();
});

it('confirms a manual sync', async () => {
  await openAccountDetails();

  await pressButton('Sync now');

  expect(screen.getByText('Sync finished')).toBeOnTheScreen();
});

it('explains a failed manual sync once', async () => {
  const app = await openAccountDetails();
  app.server.failure = { status: 503, code: 'database_unavailable' };

  await pressButton('Sync now');

  expect(screen.getByText(/entries are safe/)).toHaveTextContent(
    /^Syncing is not possible right now/,
  );
});

it('displays the pending retry after a failed automatic sync', async () => {
  const app = await openAccountDetails();
  app.server.failure = { status: 503, code: 'database_unavailable' };

  await saveSession(app);

  expect(screen.getByText(/Waiting to try again/)).toBeOnTheScreen();
});

it('answers a manual sync during a Retry-After delay', async () => {
  const app = await openAccountDetails();
  app.server.failure = {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 60,
  };
  await saveSession(app);

  await pressButton('Sync now');

  expect(
    screen.getByText(/^Syncing is not possible right now/),
  ).toBeOnTheScreen();
});
