import { screen } from '@testing-library/react-native';
import { openMedicationDiary } from '../actions/doses';
import { buildDoseEvents } from '../factories/doseEvent';
import { buildMedication } from '../factories/medication';
import { renderApp } from '../renderApp';

it('Missed dose', async () => {
  const medication = buildMedication();
  const app = await renderApp({
    now: '2027-01-12T10:59:00+01:00',
    records: {
      medications: [medication],
      doseEvents: buildDoseEvents(medication, {
        from: '2027-01-04',
        to: '2027-01-11',
      }),
    },
  });
  await openMedicationDiary();
  expect(screen.getByText('1 of 1 dose taken')).toBeOnTheScreen();

  await app.advanceTime(2 * 60_000);

  expect(
    screen.getByRole('button', { name: 'Ramipril, 5 mg, Missed' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 doses taken')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'This week' }),
  ).toHaveAccessibilityValue({ now: 50 });
});
