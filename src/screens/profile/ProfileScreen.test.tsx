import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/factories/buildProfile';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { PROFILE_ID } from '../../domain/recordIds';
import type { Profile } from '../../domain/records';

async function pressControl(
  app: RenderedApp,
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
) {
  await app.user.press(screen.getByRole(role, { name }));
  await app.advanceTime(0);
}

async function openProfile(overrides?: Partial<Profile>) {
  const app = await renderApp({
    records: { profiles: [buildProfile(overrides)] },
  });
  await pressControl(app, 'tab', 'Profile');
  return app;
}

async function readSyncedProfile(app: RenderedApp) {
  await app.advanceTime(1000);
  return app.server.getRecords(TEST_LOGIN.email, 'profiles')[0];
}

async function openProfileWithPendingRecord() {
  const app = await openProfile();
  await act(() => app.services.network.setOnline(false));
  await pressControl(app, 'switch', /Type 2 diabetes/);
  await app.advanceTime(1000);
  return app;
}

describe('health settings', () => {
  it('saves a changed hypertension diagnosis', async () => {
    const app = await openProfile({ hasHypertension: true });

    await pressControl(app, 'switch', /Diagnosed hypertension/);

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

    await pressControl(app, 'switch', /Type 2 diabetes/);
    await pressControl(app, 'button', /Blood sugar unit/);
    await pressControl(app, 'radio', /mg\/dL/);

    expect(await readSyncedProfile(app)).toMatchObject({
      hasType2Diabetes: true,
      glucoseUnit: 'mgdl',
    });
  });

  it('keeps the previous value and displays an error when the write fails', async () => {
    const app = await openProfile();
    app.services.storage.shouldFailWrites = true;

    await pressControl(app, 'switch', /Type 2 diabetes/);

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

    await pressControl(app, 'button', /Monitor/);
    await fireEvent.changeText(screen.getByLabelText('Make and model'), text);
    await pressControl(app, 'button', 'Save');

    expect(await readSyncedProfile(app)).toMatchObject({
      monitorModel: expectedModel,
    });
  });
});

describe('language', () => {
  it('switches to German', async () => {
    const app = await openProfile();

    await pressControl(app, 'button', /Language/);
    await pressControl(app, 'radio', /Deutsch/);

    expect(screen.getByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
  });
});

describe('account details', () => {
  it('displays the date of birth', async () => {
    const app = await openProfile();

    await pressControl(app, 'button', /All entries are backed up/);

    expect(screen.getByText('14 March 1958')).toBeOnTheScreen();
  });

  it('counts pending records while offline', async () => {
    await openProfileWithPendingRecord();

    expect(screen.getByText('1 entry is waiting for backup')).toBeOnTheScreen();
  });

  it('confirms a manual sync', async () => {
    const app = await openProfile();
    await pressControl(app, 'button', /member@example\.org/);

    await pressControl(app, 'button', 'Sync now');

    expect(screen.getByText('Sync finished')).toBeOnTheScreen();
  });

  it('explains a failed manual sync', async () => {
    const app = await openProfile();
    await pressControl(app, 'button', /member@example\.org/);
    app.server.failure = { status: 503, code: 'database_unavailable' };

    await pressControl(app, 'button', 'Sync now');

    expect(
      screen.getByText(/^The sync did not work this time/),
    ).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  it('keeps the token when the confirmation is cancelled', async () => {
    const app = await openProfile();

    await pressControl(app, 'button', /Sign out/);
    await pressControl(app, 'button', 'Stay signed in');

    expect(await app.services.tokenStore.readToken()).not.toBeNull();
  });

  it('counts a pending record as unsynced', async () => {
    const app = await openProfileWithPendingRecord();

    await pressControl(app, 'button', /Sign out/);

    expect(
      screen.getByText(/^1 entry is not backed up and will be lost/),
    ).toBeOnTheScreen();
  });

  it('counts a rejected record as unsynced', async () => {
    const app = await openProfile();
    app.server.invalidRecordIds.add(PROFILE_ID);
    await pressControl(app, 'switch', /Type 2 diabetes/);
    await app.advanceTime(1000);

    await pressControl(app, 'button', /Sign out/);

    expect(
      screen.getByText(/^1 entry is not backed up and will be lost/),
    ).toBeOnTheScreen();
  });

  it('navigates to Welcome after confirmation', async () => {
    const app = await openProfileWithPendingRecord();

    await pressControl(app, 'button', /Sign out/);
    await pressControl(app, 'button', 'Sign out anyway');

    expect(
      await screen.findByRole('button', { name: 'Register' }),
    ).toBeOnTheScreen();
  });
});
