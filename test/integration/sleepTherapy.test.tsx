import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, pressControl } from '../actions/controls';
import { buildNights, buildSleepTherapy } from '../factories/sleepTherapy';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { renderApp } from '../renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

async function openSleepDiary(records: RenderOptions['records']) {
  await renderApp({ records });
  await pressControl('tab', /Diaries/);
  await pressControl('tab', 'Sleep');
  return {
    async answerAllWithNo() {
      for (const radio of screen.getAllByRole('radio', { name: /^No,/ })) {
        await userEvent.press(radio);
      }
    },
  };
}

const SECOND_WEEK_RECORDS = {
  sleepTherapies: [buildSleepTherapy()],
  sleepEntries: buildNights('2027-01-05', 7, 92),
};

async function openSafetyCheck() {
  const actions = await openSleepDiary({
    sleepEntries: buildNights('2027-01-06', 7, 78),
  });
  actions;
  await pressButton(/Sleep therapy/);
  await pressButton('Read the introduction');
  while (screen.queryByRole('button', { name: 'Next' })) {
    await pressButton('Next');
  }
  await pressButton('To the safety check');
  return actions;
}

test('the last setup step keeps its choices after going back', async () => {
  const { answerAllWithNo } = await openSafetyCheck();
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
  const { answerAllWithNo } = await openSafetyCheck();
  await answerAllWithNo();
  await pressControl('radio', /^Yes,.*shifts/);
  await pressButton('Continue');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await pressControl('checkbox', /doctor agrees/);
  await pressButton('Continue');
  await pressButton('Start tonight');
  expect(screen.getByText(/Go to bed at 00:00.*06:30/)).toBeOnTheScreen();
});

test('the weekly summary gives its reason and is answered once', async () => {
  const { answerAllWithNo } = await openSleepDiary(SECOND_WEEK_RECORDS);
  await pressButton(/weekly summary is ready/);
  expect(screen.getByText(/grows by 15 minutes/)).toBeOnTheScreen();
  await answerAllWithNo();
  await pressButton('Save answers');
  expect(screen.getByText('Week 2 of 8')).toBeOnTheScreen();
  expect(screen.queryByText('See weekly summary')).toBeNull();
});

test('a fall stops the therapy', async () => {
  const { answerAllWithNo } = await openSleepDiary(SECOND_WEEK_RECORDS);
  await pressButton(/weekly summary is ready/);
  await answerAllWithNo();
  await pressControl('radio', /^Yes,.*fall/);
  await pressButton('Save answers');
  expect(screen.getByText('Your therapy has stopped')).toBeOnTheScreen();
  expect(screen.getByText('Please talk to your doctor soon')).toBeOnTheScreen();
});

test('Home leads to an unanswered weekly summary', async () => {
  await renderApp({ records: SECOND_WEEK_RECORDS });
  await pressButton(/weekly summary is ready/);
  expect(screen.getByText(/grows by 15 minutes/)).toBeOnTheScreen();
});
