import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/actions/controls';
import { buildProfile } from '../../../test/factories/profile';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { PROFILE_ID } from '../../domain/recordIds';
import type { Profile } from '../../domain/records';

async function openProfile(overrides?: Partial<Profile>) {
  const app = await renderApp({
    records: { profiles: [buildProfile(overrides)] },
  });
  await pressControl('tab', 'Profile');
  return app;
}

async function readSyncedProfile(app: RenderedApp) {
  await app.advanceTime(1000);
  return app.server.getRecords(TEST_LOGIN.email, 'profiles')[0];
}

async function openProfileWithPendingRecord() {
  const app = await openProfile();
  await act(() => app.services.network.setOnline(false));
  await pressControl('switch', /Type 2 diabetes/);
  await app.advanceTime(1000);
  return app;
}

describe('health settings', () => {
  it('saves a changed hypertension diagnosis', async () => {
    const app = await openProfile({ hasHypertension: true });

    await pressControl('switch', /Diagnosed hypertension/);

    expect(await readSyncedProfile(app)).toMatchObject({
      hasHypertension: false,
    });
  });

  it('hides the blood sugar unit without diabetes', async () => {
    await openProfile({ hasType2Diabetes: false });

    expect(screen.queryByText('Blood sugar unit')).not.toBeOnTheScreen();
  });

  it('saves the blood sugar unit after diabetes is enabled', async () => {
    const app = await openProfile();

    await pressControl('switch', /Type 2 diabetes/);
    await pressControl('button', /Blood sugar unit/);
    await pressControl('radio', /mg\/dL/);

    expect(await readSyncedProfile(app)).toMatchObject({
      hasType2Diabetes: true,
      glucoseUnit: 'mgdl',
    });
  });

  it('keeps the previous value and displays an error when the write fails', async () => {
    const app = await openProfile();
    app.services.storage.shouldFailWrites = true;

    await pressControl('switch', /Type 2 diabetes/);

    expect(
      screen.getByRole('switch', { name: /Type 2 diabetes/ }),
    ).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it.each([
    [' Upper arm 500 ', 'Upper arm 500'],
    ['  ', null],
  ])('saves the monitor "%s" as %s', async (text, expectedModel) => {
    const app = await openProfile({ monitorModel: 'Wrist 100' });

    await pressControl('button', /Monitor/);
    await fireEvent.changeText(screen.getByLabelText('Make and model'), text);
    await pressControl('button', 'Save');

    expect(await readSyncedProfile(app)).toMatchObject({
      monitorModel: expectedModel,
    });
  });
});

describe('language', () => {
  it('switches to German', async () => {
    await openProfile();

    await pressControl('button', /Language/);
    await pressControl('radio', /Deutsch/);

    expect(screen.getByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
  });
});

describe('account details', () => {
  it('displays the date of birth', async () => {
    await openProfile();

    await pressControl('button', /All entries are backed up/);

    expect(screen.getByText('14 March 1958')).toBeOnTheScreen();
  });

  it('counts pending records while offline', async () => {
    await openProfileWithPendingRecord();

    expect(screen.getByText('1 entry is waiting for backup')).toBeOnTheScreen();
  });

  it('confirms a manual sync', async () => {
    await openProfile();
    await pressControl('button', /member@example\.org/);

    await pressControl('button', 'Sync now');

    expect(screen.getByText('Sync finished')).toBeOnTheScreen();
  });

  it('explains a failed manual sync', async () => {
    const app = await openProfile();
    await pressControl('button', /member@example\.org/);
    app.server.failure = { status: 503, code: 'database_unavailable' };

    await pressControl('button', 'Sync now');

    expect(
      screen.getByText(/^The sync did not work this time/),
    ).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  it('keeps the token when the confirmation is cancelled', async () => {
    const app = await openProfile();

    await pressControl('button', /Sign out/);
    await pressControl('button', 'Stay signed in');

    expect(await app.services.tokenStore.readToken()).not.toBeNull();
  });

  it('counts a pending record as unsynced', async () => {
    await openProfileWithPendingRecord();

    await pressControl('button', /Sign out/);

    expect(
      screen.getByText(/^1 entry is not backed up and will be lost/),
    ).toBeOnTheScreen();
  });

  it('counts a rejected record as unsynced', async () => {
    const app = await openProfile();
    app.server.invalidRecordIds.add(PROFILE_ID);
    await pressControl('switch', /Type 2 diabetes/);
    await app.advanceTime(1000);

    await pressControl('button', /Sign out/);

    expect(
      screen.getByText(/^1 entry is not backed up and will be lost/),
    ).toBeOnTheScreen();
  });

  it('navigates to Welcome after confirmation', async () => {
    await openProfileWithPendingRecord();

    await pressControl('button', /Sign out/);
    await pressControl('button', 'Sign out anyway');

    expect(
      await screen.findByRole('button', { name: 'Register' }),
    ).toBeOnTheScreen();
  });
});
