import { act, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/actions/controls';
import {
  addTime,
  renderMedicationScreen,
} from '../../../test/actions/medicationScreens';
import {
  buildDoseTime,
  buildMedication,
} from '../../../test/factories/medication';
import { answerDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { selectDoses } from '../../redux/doses/doseSelectors';
import { deleteRecord } from '../../redux/records/recordThunks';
import { selectReminderState } from '../../redux/reminders/remindersSlice';

const AFTERNOON = '2027-01-12T14:00:00+01:00';

describe('adding a medication', () => {
  it('stores the entered schedule and stock', async () => {
    const { getMedications } = await renderMedicationScreen();
    await fillField('Name', ' Ramipril ');
    await fillField('Dose', '5 mg');
    await addTime('20:00');
    await pressButton('Change 20:00');
    await pressButton(/^Increase/);
    await pressButton('Done');
    await pressControl('radio', 'Certain days');
    await pressControl('checkbox', 'Friday');
    await pressButton(/^End/);
    await answerDateTimePicker('2027-03-01');
    await pressButton(/Remind me to refill/);
    await fillField('Tablets left', '12,5');
    await pressButton('Set reminder');
    await pressButton('Save medication');
    await pressButton('Hide names');

    expect(getMedications()).toMatchObject([
      {
        schedules: [
          {
            name: 'Ramipril',
            doseText: '5 mg',
            times: [
              { time: '08:00', quantity: null },
              { time: '20:00', quantity: 0.5 },
            ],
            weekdays: [5],
            startDate: '2027-01-12',
            endDate: '2027-03-01',
            active: true,
          },
        ],
        stock: { quantity: 12.5 },
      },
    ]);
  });

  it('goes back after saving', async () => {
    const { getRouteName } = await renderMedicationScreen();
    await fillField('Name', 'Ramipril');
    await pressButton('Save medication');
    await pressButton('Hide names');
    expect(getRouteName()).toBe('Tabs');
  });

  it('says when the first reminder comes', async () => {
    await renderMedicationScreen({ now: AFTERNOON });
    await addTime('20:00');
    expect(
      screen.getByText('Your first reminder is today at 20:00.'),
    ).toBeOnTheScreen();
  });

  it('says how long the stock lasts', async () => {
    await renderMedicationScreen();
    await addTime('20:00');
    await pressButton(/Remind me to refill/);
    await fillField('Tablets left', '46');
    await pressButton('Set reminder');
    expect(
      screen.getByText('46 tablets left, about 23 days'),
    ).toBeOnTheScreen();
  });

  it('shows an error for each missing field', async () => {
    await renderMedicationScreen();
    await pressButton('Remove 08:00');
    await pressButton('Save medication');
    expect(
      screen.getByText('Enter the name of the medication.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Add at least one time.')).toBeOnTheScreen();
  });

  it('rejects a time that is listed twice', async () => {
    await renderMedicationScreen();
    await addTime('08:00');
    await pressButton('Save medication');
    expect(screen.getByText(/^One time is listed twice/)).toBeOnTheScreen();
  });

  it('stores the answer for each passed dose', async () => {
    const { store } = await renderMedicationScreen({ now: AFTERNOON });
    await fillField('Name', 'Ramipril');
    await addTime('12:00');
    await pressButton('Save medication');
    await pressButton('Not yet');
    await pressButton('Yes, already taken');
    await pressButton('Hide names');
    expect(
      selectDoses(store.getState(), '2027-01-12', '2027-01-12'),
    ).toMatchObject([
      { time: '08:00', status: 'missed' },
      { time: '12:00', status: 'taken' },
    ]);
  });

  it('saves nothing when a duplicate name is declined', async () => {
    const { getMedications } = await renderMedicationScreen({
      medications: [buildMedication()],
    });
    await fillField('Name', 'ramipril');
    await pressButton('Save medication');
    await pressButton('Back to the form');
    expect(getMedications()).toHaveLength(1);
  });

  it('saves a duplicate name after confirmation', async () => {
    const { getMedications } = await renderMedicationScreen({
      medications: [buildMedication()],
    });
    await fillField('Name', 'Ramipril');
    await pressButton('Save medication');
    await pressButton('Save anyway');
    expect(getMedications()).toHaveLength(2);
  });

  it('keeps the input when the write fails', async () => {
    const { services } = await renderMedicationScreen();
    await fillField('Name', 'Ramipril');
    services.storage.shouldFailWrites = true;
    await pressButton('Save medication');
    await pressButton('Hide names');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramipril');
  });

  it('asks before discarding input', async () => {
    await renderMedicationScreen();
    await fillField('Name', 'Ramipril');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before discarding a typed stock', async () => {
    await renderMedicationScreen();
    await pressButton(/Remind me to refill/);
    await fillField('Tablets left', '46');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('goes back without a question when nothing was entered', async () => {
    const { getRouteName } = await renderMedicationScreen();
    await pressButton('Back');
    expect(getRouteName()).toBe('Tabs');
  });
});

describe('editing a medication', () => {
  const timeId = '0b0e7a52-3c1d-4f6e-9a55-7d2f1c8e4b10';
  const medication = buildMedication({
    times: [buildDoseTime('16:00', { id: timeId })],
  });
  const options = {
    now: AFTERNOON,
    medications: [medication],
    medicationId: medication.id,
  };

  it('keeps the time id when a time is removed and another is added', async () => {
    const { getMedications } = await renderMedicationScreen(options);
    await pressButton('Remove 16:00');
    await addTime('17:50');
    await pressButton('Save medication');
    expect(getMedications()[0]?.schedules).toMatchObject([
      { times: [{ id: timeId, time: '16:00' }] },
      { effectiveTime: '14:00', times: [{ id: timeId, time: '17:50' }] },
    ]);
  });

  it('shows that a move to a passed time keeps the reminder of today', async () => {
    await renderMedicationScreen(options);
    await pressButton('Change 16:00');
    await pressButton('Time, 16:00');
    await answerDateTimePicker('09:00');
    await pressButton('Done');
    expect(
      screen.getByText('Your next reminder is today at 16:00.'),
    ).toBeOnTheScreen();
  });

  it('warns when a move brings two doses close together', async () => {
    await renderMedicationScreen(options);
    await pressButton('Remove 16:00');
    await addTime('00:30');
    expect(
      screen.getByText('Two doses only 8 h 30 min apart'),
    ).toBeOnTheScreen();
  });

  it('saves two doses close together only after confirmation', async () => {
    const { getMedications } = await renderMedicationScreen(options);
    await pressButton('Remove 16:00');
    await addTime('00:30');
    await pressButton('Save medication');
    expect(getMedications()[0]?.schedules).toHaveLength(1);
    await pressButton('Save anyway');
    expect(getMedications()[0]?.schedules).toHaveLength(2);
  });

  it('deletes after confirmation', async () => {
    const { getMedications } = await renderMedicationScreen(options);
    await pressButton('Delete medication');
    await pressButton('Delete');
    expect(getMedications()).toEqual([]);
  });

  it('explains a deletion that arrives while the form is open', async () => {
    const { store } = await renderMedicationScreen(options);
    await act(() => store.dispatch(deleteRecord('medications', medication.id)));
    expect(
      screen.getByText('This medication is no longer on your list'),
    ).toBeOnTheScreen();
  });
});

describe('the name visibility question', () => {
  it.each([
    ['Show names', true],
    ['Hide names', false],
    ['Close', null],
  ])(
    'saves the medication after "%s" and stores %s',
    async (label, expected) => {
      const { store, getMedications } = await renderMedicationScreen({
        hasChosenNameVisibility: false,
        medications: [buildMedication()],
      });
      await fillField('Name', 'Amlodipine');
      await pressButton('Save medication');
      await pressButton(label);
      expect(selectReminderState(store.getState()).showsMedicationNames).toBe(
        expected,
      );
      expect(getMedications()).toHaveLength(2);
    },
  );
});

describe('the reminder notice', () => {
  it.each([
    [{ areRemindersEnabled: false }, /^Reminders are turned off/],
    [{ permission: 'denied' }, /so you get no reminders/],
    [{ permission: 'undetermined' }, /once you allow notifications/],
  ] as const)('promises no reminder with %j', async (options, expected) => {
    await renderMedicationScreen(options);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(/first reminder/)).toBeNull();
  });
});
