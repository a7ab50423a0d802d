import { act, screen } from '@testing-library/react-native';
import type { AdherenceReview } from '../../src/domain/records';
import { selectProfile } from '../../src/redux/records/recordSelectors';
import {
  remindersToggled,
  selectReminderState,
} from '../../src/redux/reminders/remindersSlice';
import { pressButton, pressControl } from '../actions/controls';
import { changeReminderAccess } from '../actions/reminderAccess';
import { buildAdherenceReview } from '../factories/adherenceReview';
import { buildMedication } from '../factories/medication';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { renderApp, type RenderedApp } from '../renderApp';

const WITH_MEDICATION = { records: { medications: [buildMedication()] } };

async function renderSettings(adherenceReviews: AdherenceReview[] = []) {
  const app = await renderApp({
    records: { ...WITH_MEDICATION.records, adherenceReviews },
    now: '2027-01-12T07:45:00+01:00',
  });
  await pressControl('tab', 'Profile');
  await pressButton(/Reminders.*07:30, 19:30/);
  return app;
}

function getProfile(app: RenderedApp) {
  return selectProfile(app.store.getState());
}

describe('Reminders screen', () => {
  it('ends the active routine after a confirmation', async () => {
    await renderSettings([
      buildAdherenceReview({ strategy: 'routine', routine: 'Feeding the cat' }),
    ]);
    expect(screen.getByText('Feeding the cat')).toBeOnTheScreen();

    await pressButton('End: Your routine');
    await pressButton('End');

    expect(screen.queryByText('Feeding the cat')).not.toBeOnTheScreen();
  });

  it('saves an evening time after midnight', async () => {
    const app = await renderSettings();

    await pressButton(/Evening/);
    await answerDateTimePicker('00:30');

    expect(getProfile(app)?.eveningTime).toBe('00:30');
  });

  it('refuses a morning time outside the range', async () => {
    const app = await renderSettings();

    await pressButton(/Morning/);
    await answerDateTimePicker('12:00');

    expect(screen.getByText(/between 04:00 and 11:59/)).toBeOnTheScreen();
    expect(getProfile(app)?.morningTime).toBe('07:30');
  });

  it('saves the frequency', async () => {
    const app = await renderSettings();

    await pressButton(/Between measurement weeks/);
    await pressControl('radio', /Every day/);

    expect(getProfile(app)?.measurementFrequency).toBe('daily');
  });

  it.each([
    [/Remind me again/, 'none'],
    [/Stronger alarm/, 'repeated'],
  ])('maps %s to doseFollowUp %s', async (name, expected) => {
    const app = await renderSettings();

    await pressControl('switch', name);

    expect(getProfile(app)?.doseFollowUp).toBe(expected);
  });

  it('shows names once hiding is turned off', async () => {
    const app = await renderSettings();

    await pressControl('switch', /Hide names/);

    expect(selectReminderState(app.store.getState()).showsMedicationNames).toBe(
      true,
    );
  });

  it('shows the next reminder until reminders are turned off', async () => {
    const app = await renderSettings();
    await app.advanceTime(1000);
    expect(screen.getByText('Next: today at 08:00')).toBeOnTheScreen();

    await pressControl('switch', /Reminders on this phone/);

    expect(screen.queryByText(/^Next:/)).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Send a test reminder' }),
    ).toBeDisabled();
  });

  it('delivers a test reminder', async () => {
    const app = await renderSettings();

    await pressButton('Send a test reminder');
    await app.advanceTime(10_000);

    expect(app.services.reminderScheduler.getDisplayed()).toHaveLength(1);
  });

  it('opens the setting of each obstacle', async () => {
    const app = await renderSettings();
    await changeReminderAccess(app, 'granted', [
      'channelBlocked',
      'exactAlarmDenied',
      'batteryRestricted',
    ]);

    await pressButton('Open notification settings');
    await pressButton('Open phone settings');
    await pressButton('Open battery settings');

    expect(app.services.reminderScheduler.openedSettings).toEqual([
      'channelBlocked',
      'exactAlarmDenied',
      'batteryRestricted',
    ]);
  });
});

describe('reminder notice on Home', () => {
  it('opens the settings if notifications are denied', async () => {
    const app = await renderApp();
    await changeReminderAccess(app, 'denied');

    await pressButton('Turn on notifications');

    expect(app.services.reminderScheduler.openedSettings).toEqual([
      'permission',
    ]);
  });

  it('requests an undetermined permission and disappears', async () => {
    const app = await renderApp();
    await changeReminderAccess(app, 'undetermined');

    await pressButton('Allow reminders');

    expect(await app.services.reminderScheduler.getPermission()).toBe(
      'granted',
    );
    expect(screen.queryByText('Get reminders on this phone')).toBeNull();
  });

  it('disappears when reminders are turned off on this phone', async () => {
    const app = await renderApp();
    await changeReminderAccess(app, 'denied');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await act(() => app.store.dispatch(remindersToggled(false)));

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it.each([
    ['with', WITH_MEDICATION, 1],
    ['without', {}, 0],
  ])(
    'handles denied exact alarms %s medications',
    async (_, options, expectedCount) => {
      const app = await renderApp(options);

      await changeReminderAccess(app, 'granted', ['exactAlarmDenied']);

      expect(screen.queryAllByText('Reminders may arrive late')).toHaveLength(
        expectedCount,
      );
    },
  );
});
