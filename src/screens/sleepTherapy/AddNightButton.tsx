import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useAppSelector } from '../../redux/hooks';
import { selectHasLastNightEntry } from '../../redux/sleep/sleepSelectors';

/** Opens last night's entry, or leaves the screen if that entry exists. */
export function AddNightButton() {
  const { t } = useTranslation(['sleepTherapy', 'common']);
  const navigation = useNavigation();
  const hasEntry = useAppSelector(selectHasLastNightEntry);
  return hasEntry ? (
    <ActionButton
      variant="secondary"
      label={t('common:done')}
      onPress={() => navigation.goBack()}
    />
  ) : (
    <ActionButton
      label={t('addNight')}
      onPress={() => navigation.navigate('SleepEntry')}
    />
  );
}
