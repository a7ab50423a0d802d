import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createTestStore } from '../../../test/createTestStore';
import {
  buildDoseTime,
  buildMedication,
} from '../../../test/factories/medication';
import { answerDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { ToastHost } from '../../components/toast';
import { listScheduledDoses } from '../../domain/doseSchedule';
import type { Medication } from '../../domain/records';
import { i18n } from '../../localization/i18n';
import { Stack } from '../../navigation/Stack';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { ServicesContext } from '../../services/ServicesContext';
import { medicationScreens } from './routes';

const AFTERNOON = '2027-01-12T14:00:00+01:00';

const PreviousScreen = () => null;

interface FormOptions {
  now?: string;
  medications?: Medication[];
  medicationId?: string;
}

async function renderForm({
  now,
  medications = [],
  medicationId,
}: FormOptions = {}) {
  const { store, services } = await createTestStore({
    now,
    records: { medications },
  });
  const navigation = createNavigationContainerRef();
  await render(
    <ServicesContext.Provider value={services}>
      <I18nextProvider i18n={i18n}>
        <Provider store={store}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={PreviousScreen} />
              {medicationScreens}
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
        <ToastHost />
      </I18nextProvider>
    </ServicesContext.Provider>,
  );
  await act(() =>
    navigation.navigate(
      'MedicationForm',
      medicationId ? { medicationId } : undefined,
    ),
  );
  const getMedications = () =>
    selectAllRecords(store.getState(), 'medications');
  return {
    services,
    getMedications,
    getRouteName: () => navigation.getCurrentRoute()?.name,
    listTodayTimes: () =>
      listScheduledDoses(
        getMedications(),
        { from: '2027-01-12', to: '2027-01-12' },
        'Europe/Berlin',
      ).map(({ time }) => time),
  };
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

async function addTime(time: string) {
  await pressButton('Add time');
  await answerDateTimePicker(time);
}

describe('adding a medication', () => {
  it('stores the entered schedule and stock', async () => {
    const { getMedications } = await renderForm();
    await fillField('Name', ' Ramipril ');
    await fillField('Dose', '5 mg');
    await addTime('20:00');
    await pressButton('Change 20:00');
    await pressButton(/^Increase/);
    await pressButton('Done');
    await userEvent.press(screen.getByRole('radio', { name: 'Certain days' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Friday' }));
    await pressButton(/^End/);
    await answerDateTimePicker('2027-03-01');
    await pressButton(/Remind me to refill/);
    await fillField('Tablets left', '12,5');
    await pressButton('Set reminder');
    await pressButton('Save medication');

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
    const { getRouteName } = await renderForm();
    await fillField('Name', 'Ramipril');
    await pressButton('Save medication');
    expect(getRouteName()).toBe('Tabs');
  });

  it('says when the first reminder comes', async () => {
    await renderForm({ now: AFTERNOON });
    await addTime('20:00');
    expect(
      screen.getByText('Your first reminder is today at 20:00.'),
    ).toBeOnTheScreen();
  });

  it('says how long the stock lasts', async () => {
    await renderForm();
    await addTime('20:00');
    await pressButton(/Remind me to refill/);
    await fillField('Tablets left', '46');
    await pressButton('Set reminder');
    expect(
      screen.getByText('46 tablets left, about 23 days'),
    ).toBeOnTheScreen();
  });

  it('shows an error for each missing field', async () => {
    await renderForm();
    await pressButton('Remove 08:00');
    await pressButton('Save medication');
    expect(
      screen.getByText('Enter the name of the medication.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Add at least one time.')).toBeOnTheScreen();
  });

  it('rejects a time that is listed twice', async () => {
    await renderForm();
    await addTime('08:00');
    await pressButton('Save medication');
    expect(screen.getByText(/^One time is listed twice/)).toBeOnTheScreen();
  });

  it('keeps only the passed doses that were not taken', async () => {
    const { listTodayTimes } = await renderForm({ now: AFTERNOON });
    await fillField('Name', 'Ramipril');
    await addTime('12:00');
    await pressButton('Save medication');
    await pressButton('Not yet');
    await pressButton('Yes, already taken');
    expect(listTodayTimes()).toEqual(['08:00']);
  });

  it('saves nothing when a duplicate name is declined', async () => {
    const { getMedications } = await renderForm({
      medications: [buildMedication()],
    });
    await fillField('Name', 'ramipril');
    await pressButton('Save medication');
    await pressButton('Back to the form');
    expect(getMedications()).toHaveLength(1);
  });

  it('saves a duplicate name after confirmation', async () => {
    const { getMedications } = await renderForm({
      medications: [buildMedication()],
    });
    await fillField('Name', 'Ramipril');
    await pressButton('Save medication');
    await pressButton('Save anyway');
    expect(getMedications()).toHaveLength(2);
  });

  it('keeps the input when the write fails', async () => {
    const { services } = await renderForm();
    await fillField('Name', 'Ramipril');
    services.storage.shouldFailWrites = true;
    await pressButton('Save medication');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramipril');
  });

  it('asks before discarding input', async () => {
    await renderForm();
    await fillField('Name', 'Ramipril');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('goes back without a question when nothing was entered', async () => {
    const { getRouteName } = await renderForm();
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
    const { getMedications } = await renderForm(options);
    await pressButton('Remove 16:00');
    await addTime('17:50');
    await pressButton('Save medication');
    expect(getMedications()[0]?.schedules).toMatchObject([
      { times: [{ id: timeId, time: '16:00' }] },
      { effectiveTime: '14:00', times: [{ id: timeId, time: '17:50' }] },
    ]);
  });

  it('shows that a move to a passed time keeps the reminder of today', async () => {
    await renderForm(options);
    await pressButton('Change 16:00');
    await pressButton('Time, 16:00');
    await answerDateTimePicker('09:00');
    await pressButton('Done');
    expect(
      screen.getByText('Your next reminder is today at 16:00.'),
    ).toBeOnTheScreen();
  });

  it('deletes after confirmation', async () => {
    const { getMedications } = await renderForm(options);
    await pressButton('Delete medication');
    await pressButton('Delete');
    expect(getMedications()).toEqual([]);
  });

  it('explains that the medication does not exist', async () => {
    await renderForm({ medicationId: medication.id });
    expect(
      screen.getByText('This medication is no longer on your list'),
    ).toBeOnTheScreen();
  });
});
