import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/factories/buildProfile';
import { buildSession } from '../../../test/factories/buildSession';
import { renderApp } from '../../../test/renderApp';
import type { TestRecords } from '../../../test/TestDevice';

const DIABETES_RECORDS = {
  profiles: [buildProfile({ hasType2Diabetes: true })],
};

async function openDiaries(records?: TestRecords) {
  const app = await renderApp({ records });
  await app.user.press(screen.getByRole('tab', { name: 'Diaries' }));
  return app;
}

it.each(['Blood pressure', 'Blood sugar', 'Sleep', 'Medication'])(
  'shows the empty state of the %s diary',
  async name => {
    const { user } = await openDiaries(DIABETES_RECORDS);
    await user.press(screen.getByRole('tab', { name }));
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
  },
);

it('hides the blood sugar diary without diabetes', async () => {
  await openDiaries();
  expect(screen.queryByRole('tab', { name: 'Blood sugar' })).toBeNull();
});

it('lists a session under its day', async () => {
  await openDiaries({
    measurementSessions: [
      buildSession({ avgSys: 138, avgDia: 87, avgPulse: 72 }),
    ],
  });
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(
    screen.getByLabelText('138 over 87, Elevated, Morning, 07:30 · pulse 72'),
  ).toBeOnTheScreen();
});

it("shows a reading's note", async () => {
  await openDiaries({
    measurementSessions: [
      buildSession({ readings: [{ note: 'Slept badly' }, {}] }),
    ],
  });
  expect(screen.getByText(/Slept badly/)).toBeOnTheScreen();
});
