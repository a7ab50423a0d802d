import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  pendingTargetChanged,
  selectReminderState,
} from '../redux/reminders/remindersSlice';
import type { ReminderTarget } from '../services/reminderScheduler';
import type { ScreenProps } from './routeParams';

type RootNavigation = ScreenProps<'Tabs'>['navigation'];

function openTarget(navigation: RootNavigation, target: ReminderTarget): void {
  switch (target.kind) {
    case 'measurement':
      // There is one flow, so an open one is resumed.
      return navigation.navigate('Measurement', undefined, { pop: true });
    case 'doses':
      return navigation.push('DoseDetails', {
        date: target.date,
        doseIds: target.doseIds,
      });
    case 'medication':
      // `navigate` would swap the params under an open form's typed values.
      return navigation.push('MedicationForm', {
        medicationId: target.medicationId,
      });
    case 'sleepEntry':
      return navigation.push('SleepEntry', { date: target.date });
    case 'sleepTherapy':
      return navigation.navigate('SleepTherapy');
    case 'home':
      if (navigation.isFocused()) {
        navigation.navigate('Tabs', { screen: 'Coach' });
      }
  }
}

/** Opens a pressed reminder's target, which waits in the slice until the tabs mount. */
export function usePendingTarget(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const target = useAppSelector(
    state => selectReminderState(state).pendingTarget,
  );

  useEffect(() => {
    if (target) {
      dispatch(pendingTargetChanged(null));
      openTarget(navigation, target);
    }
  }, [dispatch, navigation, target]);
}
