import { useNavigation } from '@react-navigation/native';
import type { DoseGroup } from '../../domain/doses';

/** Returns a function that opens the details of `doses`, which share a date. */
export function useDoseNavigation() {
  const navigation = useNavigation();
  return (doses: DoseGroup['doses']) =>
    navigation.navigate('DoseDetails', {
      date: doses[0].date,
      doseIds: doses.map(({ id }) => id),
    });
}
