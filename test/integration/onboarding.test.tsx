import { act, screen, userEvent } from '@testing-library/react-native';
import type { CoachAction } from '../../src/coach/script';
import type { CollectionName } from '../../src/domain/records';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { pressButtons } from '../actions/controls';
import { finishOnboarding, ONBOARDING_REPLIES } from '../actions/onboarding';
import { buildCoachScript, buildCoachText } from '../factories/coachScript';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { renderApp, type RenderedApp } from '../renderApp';
import type { TestDeviceOptions } from '../TestDevice';

function renderOnboarding(options?: TestDeviceOptions) {
  return renderApp({ isOnboarded: false, ...options });
}

function getRecords<Name extends CollectionName>(app: RenderedApp, name: Name) {
  return selectAllRecords(app.store.getState(), name);
}

async function serveOnboardingScript(
  app: RenderedApp,
  ...steps: Parameters<typeof buildCoachScript>[0]
) {
  app.server.content = {
    ...app.server.content,
    scripts: [{ ...buildCoachScript(steps), id: 'onboarding', version: 2 }],
  };
  await act(() => app.store.dispatch(requestSync()));
}

/** Fails every write to `collection` until the returned function is called. */
function failWrites(app: RenderedApp, collection: CollectionName) {
  const { storage } = app.services;
  const spies = storage.getNonEmptyDatabaseNames().map(name => {
    const entries = storage.getEntries(name);
    return jest.spyOn(entries, 'set').mockImplementation((key, value) => {
      if (key.includes(collection)) {
        throw new Error(`Write to ${key} failed`);
      }
      return Map.prototype.set.call(entries, key, value);
    });
  });
  return () => spies.forEach(spy => spy.mockRestore());
}

describe('onboarding', () => {
  it('creates the profile from the answers', async () => {
    const app = await renderOnboarding();

    await pressButtons('No', 'Yes', 'mmol/L, such as 6.1', 'No');
    await pressButtons('Another time');
    await answerDateTimePicker('05:45');
    await pressButtons('21:00', 'Allow reminders');
    await userEvent.type(screen.getByLabelText('Monitor model'), ' M500 ');
    await pressButtons('Send', 'Let’s start');

    expect(getRecords(app, 'profiles')).toMatchObject([
      {
        hasHypertension: false,
        hasType2Diabetes: true,
        glucoseUnit: 'mmol',
        morningTime: '05:45',
        eveningTime: '21:00',
        monitorModel: 'M500',
      },
    ]);
  });

  it('leads to the tabs', async () => {
    await renderOnboarding();
    await finishOnboarding();

    expect(await screen.findByRole('tab', { name: 'Diaries' })).toBeVisible();
  });

  it.each([
    ['07:30', /starts today/, '2027-01-12'],
    ['15:00', /starts tomorrow/, '2027-01-13'],
  ])('at %s starts the week that it announces', async (time, text, date) => {
    const app = await renderOnboarding({ now: `2027-01-12T${time}:00+01:00` });

    await pressButtons(...ONBOARDING_REPLIES);
    expect(screen.getByText(text)).toBeOnTheScreen();
    await pressButtons('Let’s start');

    expect(getRecords(app, 'protocolWeeks')).toMatchObject([
      { startDate: date },
    ]);
  });

  it('stores the transcript in order', async () => {
    const app = await renderOnboarding();

    await finishOnboarding();

    expect(
      getRecords(app, 'chatMessages')
        .filter(message => message.sender === 'user')
        .map(message => message.text),
    ).toEqual([...ONBOARDING_REPLIES, 'Let’s start']);
  });

  it('takes back one answer after another', async () => {
    await renderOnboarding();
    await pressButtons('Yes', 'No', 'No');

    await pressButtons('Change my last answer', 'Change my last answer');

    expect(screen.getByText('Getting started · 2 of 7')).toBeOnTheScreen();
  });

  it('refuses a morning time in the evening', async () => {
    await renderOnboarding();
    await pressButtons('Yes', 'No', 'No', 'Another time');

    await answerDateTimePicker('19:00');

    expect(
      screen.getByText('Please choose a time between 04:00 and 11:59.'),
    ).toBeOnTheScreen();
  });

  it('refuses a number outside the range of the step', async () => {
    const app = await renderOnboarding();
    const label = buildCoachText('Rating');
    await serveOnboardingScript(app, {
      id: 'rating',
      input: { type: 'number', label, minimum: 1, maximum: 5 },
    });

    await userEvent.type(screen.getByLabelText('Rating'), '6');
    await pressButtons('Send');

    expect(
      screen.getByText('Please enter a whole number from 1 to 5.'),
    ).toBeOnTheScreen();
  });

  it('shows an added medication as a card', async () => {
    await renderOnboarding();
    await pressButtons('Yes', 'No', 'Yes', 'Add a medication');

    await userEvent.type(await screen.findByLabelText('Name'), 'Ramipril');
    await userEvent.type(screen.getByLabelText('Dose'), '5 mg');
    await pressButtons('Save medication', 'Hide names', 'That’s all');

    expect(screen.getByRole('button', { name: /Ramipril/ })).toBeOnTheScreen();
  });

  it('resumes after a restart with the script version that it began with', async () => {
    const app = await renderOnboarding();
    await pressButtons('Yes', 'No', 'No');
    await serveOnboardingScript(app, { id: 'newGreeting' });

    await app.restart();

    expect(screen.getByText('Getting started · 4 of 7')).toBeOnTheScreen();
  });

  it('finishes once after a failed profile write and a restart on the next day', async () => {
    const app = await renderOnboarding();
    await pressButtons(...ONBOARDING_REPLIES);
    const restoreWrites = failWrites(app, 'profiles');
    await pressButtons('Let’s start');
    expect(getRecords(app, 'profiles')).toEqual([]);
    restoreWrites();
    app.services.clock.setNow('2027-01-13T07:30:00+01:00');
    await app.restart();

    await pressButtons('Let’s start');

    expect(getRecords(app, 'profiles')).toHaveLength(1);
    expect(getRecords(app, 'protocolWeeks')).toMatchObject([
      { startDate: '2027-01-13' },
    ]);
    expect(getRecords(app, 'chatMessages')).toHaveLength(21);
  });

  it('explains a script that this app version cannot run', async () => {
    const app = await renderOnboarding();

    await serveOnboardingScript(app, {
      id: 'start',
      input: {
        type: 'replies',
        replies: [
          { label: buildCoachText('Print'), action: 'print' as CoachAction },
        ],
      },
    });

    expect(
      screen.getByText('Your coach isn’t available right now'),
    ).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    await renderOnboarding();

    await pressButtons('Sign out');
    await pressButtons('Yes, sign out');

    expect(
      await screen.findByRole('button', { name: 'Register' }),
    ).toBeOnTheScreen();
  });
});
