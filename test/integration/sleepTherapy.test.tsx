import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { RecordStore } from '../../src/storage/RecordStore';
import { pressButton, pressButtons, pressControl } from '../actions/controls';
import { openSleepDiary } from '../actions/sleep';
import { buildNights, buildSleepTherapy } from '../factories/sleepTherapy';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { renderApp } from '../renderApp';

const SECOND_WEEK_RECORDS = {
  sleepTherapies: [buildSleepTherapy()],
  sleepEntries: buildNights('2027-01-05', 7, 92),
};

async function answerAllWithNo() {
  for (const radio of screen.getAllByRole('radio', { name: /^No,/ })) {
    await userEvent.press(radio);
  }
}

async function openWeeklySummary() {
  await renderApp({ records: SECOND_WEEK_RECORDS });
  await openSleepDiary();
  await pressButton(/sleep summary is ready/);
}

async function openActiveTherapy(now?: string) {
  await renderApp({
    now,
    records: {
      sleepTherapies: [buildSleepTherapy({ startedAt: '2027-01-09' })],
      sleepEntries: buildNights('2027-01-03', 7, 78),
    },
  });
  await openSleepDiary();
  await pressButton(/Your sleep window/);
}

async function openSafetyCheck() {
  await renderApp({
    records: { sleepEntries: buildNights('2027-01-06', 7, 78) },
  });
  await openSleepDiary();
  await pressButton(/Sleep therapy/);
  await pressButton('Read the introduction');
  while (screen.queryByRole('button', { name: 'Next' })) {
    await pressButton('Next');
  }
  await pressButton('To the safety check');
}

test('the last setup step keeps its choices after going back', async () => {
  await openSafetyCheck();
  await answerAllWithNo();
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton(/^Rise time/);
  await answerDateTimePicker('05:45');
  await pressControl('switch', /Morning entry/);
  await pressButton('Back');
  await pressButton('Continue');
  expect(screen.getByLabelText('Rise time, 05:45')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Morning entry/ })).toBeChecked();
});

test('a positive answer delays the start until the doctor agrees', async () => {
  await openSafetyCheck();
  await answerAllWithNo();
  await pressControl('radio', /^Yes,.*shifts/);
  await pressButton('Continue');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await pressControl('checkbox', /doctor agrees/);
  await pressButton('Continue');
  await pressButton('Start tonight');
  expect(screen.getByText(/Go to bed at 00:00.*06:30/)).toBeOnTheScreen();
});

test('the weekly summary gives the reason for the new window', async () => {
  await openWeeklySummary();
  expect(screen.getByText(/grows by 15 minutes/)).toBeOnTheScreen();
});

test('an answered weekly summary is no longer due', async () => {
  await openWeeklySummary();
  await answerAllWithNo();
  await pressButton('Save answers');
  expect(screen.getByText('Week 2 of 8')).toBeOnTheScreen();
  expect(screen.queryByText('See weekly summary')).toBeNull();
});

test('a fall stops the therapy', async () => {
  await openWeeklySummary();
  await answerAllWithNo();
  await pressControl('radio', /^Yes,.*fall/);
  await pressButton('Save answers');
  expect(screen.getByText('Your therapy has stopped')).toBeOnTheScreen();
  expect(screen.getByText('Please talk to your doctor soon')).toBeOnTheScreen();
});

test('a safety stop offers the emergency call', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openWeeklySummary();
  await answerAllWithNo();
  await pressControl('radio', /^Yes,.*mood/);
  await pressButtons('Save answers', 'Call 112');
  expect(openURL).toHaveBeenLastCalledWith('tel:112');
});

test('the history explains consecutive equal outcomes once', async () => {
  await renderApp({
    records: {
      sleepTherapies: [buildSleepTherapy({ startedAt: '2026-12-21' })],
      sleepEntries: [
        ...buildNights('2026-12-22', 7, 92),
        ...buildNights('2026-12-29', 14, 88),
      ],
    },
  });
  await openSleepDiary();
  await pressButton(/Your sleep window/);
  expect(screen.getAllByText(/stays the same/)).toHaveLength(1);
  expect(screen.getByText(/grows by 15 minutes/)).toBeOnTheScreen();
});

test('after midnight, "Add last night" opens the night that has ended', async () => {
  await openActiveTherapy('2027-01-12T00:30:00+01:00');
  await pressButton('Add last night');
  expect(screen.getByRole('heading', { name: 'Last night' })).toBeOnTheScreen();
});

describe('a write that completes after its screen has closed', () => {
  /** Returns a function that resumes the write. */
  function pauseNextWrite() {
    let resumeWrite = () => {};
    const resumed = new Promise<void>(resolve => {
      resumeWrite = resolve;
    });
    const spy = jest
      .spyOn(RecordStore.prototype, 'writeEntries')
      .mockImplementation(async function (this: RecordStore, buildEntries) {
        spy.mockRestore();
        await resumed;
        return this.writeEntries(buildEntries);
      });
    return resumeWrite;
  }

  test('keeps the therapy screen open after a night', async () => {
    await openActiveTherapy();
    await pressButton('Add last night');
    await pressControl('radio', '4 of 5 stars');
    const resumeWrite = pauseNextWrite();
    await pressButtons('Save', 'Close', 'Discard');

    await act(async () => resumeWrite());

    expect(screen.getByText('Week 1 of 8')).toBeOnTheScreen();
  });

  test('keeps the therapy screen open after the start', async () => {
    await openSafetyCheck();
    await answerAllWithNo();
    await pressButtons('Continue', 'Continue');
    const resumeWrite = pauseNextWrite();
    await pressButtons('Start tonight', 'Back', 'Back', 'Close', 'Discard');

    await act(async () => resumeWrite());

    expect(screen.getByText('Week 1 of 8')).toBeOnTheScreen();
  });
});

test('Home leads to an unanswered weekly summary', async () => {
  await renderApp({ records: SECOND_WEEK_RECORDS });
  await pressButton(/sleep summary is ready/);
  expect(screen.getByText(/grows by 15 minutes/)).toBeOnTheScreen();
});

test('an active therapy stays reachable from a diary without nights', async () => {
  await renderApp({
    records: {
      sleepTherapies: [buildSleepTherapy({ startedAt: '2027-01-09' })],
    },
  });
  await openSleepDiary();
  await pressButton(/Your sleep window/);
  expect(
    screen.getByRole('button', { name: 'Stop therapy' }),
  ).toBeOnTheScreen();
});
