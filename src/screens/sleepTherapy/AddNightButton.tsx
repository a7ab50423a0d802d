import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectHasSleepEntry } from '../../redux/sleepTherapy/sleepTherapySelectors';

/** Opens last night's entry, or leaves the screen if that entry exists. */
export function AddNightButton() {
  const { t } = useTranslation(['sleepTherapy', 'common']);
  const navigation = useNavigation();
  const date = useAppSelector(selectToday);
  const hasEntry = useAppSelector(state => selectHasSleepEntry(state, date));
  return hasEntry ? (
    <ActionButton
      variant="secondary"
      label={t('common:done')}
      onPress={() => navigation.goBack()}
    />
  ) : (
    <ActionButton
      label={t('addNight')}
      onPress={() => navigation.navigate('SleepEntry', { date })}
    />
  );
}
