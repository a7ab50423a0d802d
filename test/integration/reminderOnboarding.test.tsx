import { screen } from '@testing-library/react-native';
import { selectProfile } from '../../src/redux/records/recordSelectors';
import type { ReminderObstacle } from '../../src/services/reminderScheduler';
import { pressButtons } from '../actions/controls';
import { changeReminderAccess } from '../actions/reminderAccess';
import { buildMedication } from '../factories/medication';
import { renderApp } from '../renderApp';

async function renderPermissionStep(obstacles: ReminderObstacle[] = []) {
  const app = await renderApp({ isOnboarded: false });
  await changeReminderAccess(app, 'undetermined', obstacles);
  await pressButtons('Yes', 'No', 'No', '07:00', '19:30');
  return app;
}

async function renderMorningStep() {
  const app = await renderApp({
    isOnboarded: false,
    records: { medications: [buildMedication()] },
  });
  await pressButtons('Yes', 'No', 'Yes', 'That’s all');
  return app;
}

describe('permissions in onboarding', () => {
  it('requests the permission only after the explanation is accepted', async () => {
    const app = await renderPermissionStep();
    const { reminderScheduler } = app.services;
    expect(await reminderScheduler.getPermission()).toBe('undetermined');

    await pressButtons('Allow reminders');

    expect(await reminderScheduler.getPermission()).toBe('granted');
    expect(screen.getByText(/reminders are on/)).toBeOnTheScreen();
  });

  it.each(['Allow reminders', 'Not now'])(
    'promises no reminders if "%s" ends without the permission',
    async reply => {
      const app = await renderPermissionStep(['exactAlarmDenied']);
      app.services.reminderScheduler.setPermissionAnswer('denied');

      await pressButtons(reply);

      expect(screen.getByText(/I can’t remind you/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Monitor model')).toBeOnTheScreen();
    },
  );

  it('warns of late reminders until exact alarms are allowed', async () => {
    const app = await renderPermissionStep(['exactAlarmDenied']);
    await pressButtons('Allow reminders', 'Open phone settings');
    expect(app.services.reminderScheduler.openedSettings).toEqual([
      'exactAlarmDenied',
    ]);
    expect(screen.getByText(/may arrive late/)).toBeOnTheScreen();

    await changeReminderAccess(app, 'granted');

    expect(screen.queryByText(/may arrive late/)).toBeNull();
    expect(screen.getByText(/reminders are on/)).toBeOnTheScreen();
  });
});

describe('onboarding with a dose at 08:00', () => {
  it('announces dose reminders', async () => {
    await renderMorningStep();

    expect(screen.getByText(/remind you of each dose/)).toBeOnTheScreen();
  });

  it.each([
    [['Change the time', '07:00'], '07:00'],
    [['Keep this time'], '08:00'],
  ])(
    'after a measurement at 08:00 and %j saves %s',
    async (replies, expectedTime) => {
      const app = await renderMorningStep();
      await pressButtons('08:00');
      expect(screen.getByText(/medication at 08:00/)).toBeOnTheScreen();

      await pressButtons(
        ...replies,
        '19:30',
        'Allow reminders',
        'Skip this question',
        'Let’s start',
      );

      expect(selectProfile(app.store.getState())?.morningTime).toBe(
        expectedTime,
      );
    },
  );
});
