import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createTestStore } from '../../../test/createTestStore';
import {
  buildDoseTime,
  buildMedication,
} from '../../../test/factories/medication';
import type { MedicationSchedule } from '../../domain/records';
import { i18n } from '../../localization/i18n';
import { MedicationRow } from './MedicationRow';

it.each<[string, Partial<MedicationSchedule>]>([
  ['5 mg · every day at 08:00', {}],
  [
    'Mo, Th at 08:00 and 20:00',
    {
      doseText: '',
      weekdays: [1, 4],
      times: [buildDoseTime('08:00'), buildDoseTime('20:00')],
    },
  ],
  ['5 mg · stopped', { active: false }],
])('summarizes the schedule as "%s"', async (expected, schedule) => {
  const { store } = await createTestStore();
  await render(
    <I18nextProvider i18n={i18n}>
      <Provider store={store}>
        <MedicationRow
          medication={buildMedication(schedule)}
          onPress={jest.fn()}
        />
      </Provider>
    </I18nextProvider>,
  );
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
