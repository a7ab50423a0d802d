import { screen } from '@testing-library/react-native';
import { buildSession } from '../../../test/factories/buildSession';
import { buildProtocolWeek } from '../../../test/factories/protocolWeek';
import { renderApp } from '../../../test/renderApp';
import type { MeasurementSession } from '../../domain/records';

function renderWeek(
  startDate: string,
  measurementSessions: MeasurementSession[] = [],
) {
  return renderApp({
    records: {
      protocolWeeks: [buildProtocolWeek(startDate)],
      measurementSessions,
    },
  });
}

it('offers the measurement that is due', async () => {
  await renderWeek('2027-01-09');
  expect(screen.getByText('Measurement week · day 4 of 7')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Start morning measurement' }),
  ).toBeOnTheScreen();
});

it('names the next measurement once the due one is done', async () => {
  await renderWeek('2027-01-09', [buildSession({ date: '2027-01-12' })]);
  expect(
    screen.getByRole('heading', { name: 'Next: today at 19:30' }),
  ).toBeOnTheScreen();
});

it('offers a practice measurement before the week starts', async () => {
  await renderWeek('2027-01-13');
  expect(
    screen.getByRole('button', { name: 'Take a practice measurement' }),
  ).toBeOnTheScreen();
});

it('shows a low last reading as low', async () => {
  await renderWeek('2027-01-09', [buildSession({ avgSys: 88, avgDia: 58 })]);
  expect(screen.getByText('88/58')).toBeOnTheScreen();
  expect(screen.getByText('Low')).toBeOnTheScreen();
});

it('marks the average of an incomplete week as provisional', async () => {
  await renderWeek('2027-01-02', [buildSession({ date: '2027-01-04' })]);
  expect(
    screen.getByText('Provisional: 1 of the 12 measurements needed'),
  ).toBeOnTheScreen();
});

it('starts a measurement week on request', async () => {
  const { user } = await renderApp();
  await user.press(
    screen.getByRole('button', { name: /Start a measurement week/ }),
  );
  expect(
    await screen.findByText('Measurement week · day 1 of 7'),
  ).toBeOnTheScreen();
});

it('shows an error when the week cannot be saved', async () => {
  const { user, services } = await renderApp();
  services.storage.shouldFailWrites = true;
  await user.press(
    screen.getByRole('button', { name: /Start a measurement week/ }),
  );
  expect(
    await screen.findByText('That could not be saved. Please try again.'),
  ).toBeOnTheScreen();
});
