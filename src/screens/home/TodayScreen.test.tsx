import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions/controls';
import { buildSession } from '../../../test/factories/measurementSession';
import { buildMedication } from '../../../test/factories/medication';
import { buildProfile } from '../../../test/factories/profile';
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

it('dates a last reading from after midnight on its calendar day', async () => {
  await renderWeek('2027-01-09', [
    buildSession({
      date: '2027-01-11',
      slot: 'evening',
      startedAt: '2027-01-11T23:30:00.000Z',
    }),
  ]);
  expect(screen.getByText('Today · 00:30')).toBeOnTheScreen();
});

it('names an evening time after midnight as tomorrow', async () => {
  await renderApp({
    now: '2027-01-12T15:00:00+01:00',
    records: {
      profiles: [buildProfile({ eveningTime: '00:30' })],
      protocolWeeks: [buildProtocolWeek('2027-01-09')],
    },
  });
  expect(
    screen.getByRole('heading', { name: 'Next: tomorrow at 00:30' }),
  ).toBeOnTheScreen();
});

it('marks the average of an incomplete week as provisional', async () => {
  await renderWeek('2027-01-02', [buildSession({ date: '2027-01-04' })]);
  expect(
    screen.getByText('Provisional: 1 of the 12 measurements needed'),
  ).toBeOnTheScreen();
});

it('starts a measurement week on request', async () => {
  await renderApp();
  await pressButton(/Start a measurement week/);
  expect(
    await screen.findByText('Measurement week · day 1 of 7'),
  ).toBeOnTheScreen();
});

it('confirms the start date of a requested week', async () => {
  await renderApp({ now: '2027-01-12T15:00:00+01:00' });
  await pressButton(/Start a measurement week/);
  expect(
    await screen.findByText('Your measurement week starts on 13 January.'),
  ).toBeOnTheScreen();
});

it('shows an error when the week cannot be saved', async () => {
  const { services } = await renderApp();
  services.storage.shouldFailWrites = true;
  await pressButton(/Start a measurement week/);
  expect(
    await screen.findByText('That could not be saved. Please try again.'),
  ).toBeOnTheScreen();
});

it('offers a routine measurement between weeks', async () => {
  await renderApp({ now: '2027-01-14T07:30:00+01:00' });
  expect(
    screen.getByRole('button', { name: 'Start morning measurement' }),
  ).toBeOnTheScreen();
});

it('names the next routine day between weeks', async () => {
  await renderApp();
  expect(
    screen.getByRole('heading', { name: 'Next: Thursday at 07:30' }),
  ).toBeOnTheScreen();
});

it('shows the all-done state after the last task', async () => {
  await renderApp({
    now: '2027-01-12T08:05:00+01:00',
    records: { medications: [buildMedication()] },
  });
  expect(screen.queryByText('All done for today')).not.toBeOnTheScreen();
  await pressButton(/^Mark.*taken/);
  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
});

it('does not call a day with a missed dose all done', async () => {
  await renderApp({
    now: '2027-01-12T15:00:00+01:00',
    records: { medications: [buildMedication()] },
  });
  expect(screen.getByText('Nothing more planned today')).toBeOnTheScreen();
});

it('moves to the new day when left open past midnight', async () => {
  const { advanceTime } = await renderApp({
    now: '2027-01-12T23:59:00+01:00',
    records: {
      medications: [buildMedication()],
      protocolWeeks: [buildProtocolWeek('2027-01-09')],
      measurementSessions: [
        buildSession({ date: '2027-01-12', slot: 'evening', time: '19:30' }),
      ],
    },
  });
  expect(screen.getByText('Next: tomorrow at 07:30')).toBeOnTheScreen();
  expect(screen.getByText('Missed')).toBeOnTheScreen();

  await act(() => advanceTime(2 * 60_000));

  expect(screen.getByText(/^Wednesday.*13/)).toBeOnTheScreen();
  expect(screen.getByText('Measurement week · day 5 of 7')).toBeOnTheScreen();
  expect(screen.getByText('Next: today at 07:30')).toBeOnTheScreen();
  expect(screen.getByText('Yesterday · 19:30')).toBeOnTheScreen();
  expect(screen.queryByText('Missed')).not.toBeOnTheScreen();
});

it('announces an unread week result on the chat entry', async () => {
  await renderWeek('2027-01-02', [buildSession({ date: '2027-01-04' })]);
  const chatEntry = screen.getByRole('button', { name: /Your coach/ });
  expect(chatEntry).toHaveTextContent(/Your week’s result is ready/);
  expect(chatEntry).toHaveTextContent(/[1-9] new/);
});

describe('the low stock notice', () => {
  function renderStock(quantity: number) {
    const stock = { quantity, countedAt: '2027-01-12T06:00:00.000Z' };
    return renderApp({
      records: { medications: [buildMedication({}, { stock })] },
    });
  }

  it('is absent while the stock lasts more than a week', async () => {
    await renderStock(8);
    expect(screen.queryByText(/is running low/)).toBeNull();
  });

  it('names the medication and leads to its new pack', async () => {
    await renderStock(7);
    expect(
      screen.getByText(/supply of Ramipril is running low/),
    ).toBeOnTheScreen();
    await pressButton('Show supply');
    expect(screen.getByRole('button', { name: /^New pack/ })).toBeOnTheScreen();
  });
});
