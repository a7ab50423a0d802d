import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/actions/controls';
import { buildProfile } from '../../../test/factories/profile';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { TEST_LOGIN } from '../../../test/TestDevice';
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
    await pressButton(/Blood sugar unit/);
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

    await pressButton(/Monitor/);
    await fillField('Make and model', text);
    await pressButton('Save');

    expect(await readSyncedProfile(app)).toMatchObject({
      monitorModel: expectedModel,
    });
  });
});

describe('language', () => {
  it('switches to German', async () => {
    await openProfile();

    await pressButton(/Language/);
    await pressControl('radio', /Deutsch/);

    expect(screen.getByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
  });
});

it('displays the licence of Inter', async () => {
  await openProfile();
  await pressButton(/Licences/);

  await pressButton(/^Inter/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

it('caps the font scale of licence terms at 160%', async () => {
  await openProfile();
  await pressButton(/Licences/);

  await pressButton(/^axios/);

  expect(screen.getByText(/NONINFRINGEMENT/)).toHaveProp(
    'maxFontSizeMultiplier',
    1.6,
  );
});
