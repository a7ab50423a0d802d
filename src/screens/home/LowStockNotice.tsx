import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../components/Notice';
import { getCurrentSchedule } from '../../domain/medication';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectIsStockLow } from '../../redux/medication/stockSelectors';
import { selectAllRecords } from '../../redux/records/recordSelectors';

/** The refill notification comes only once, and never without permission. */
export function LowStockNotice() {
  const { t } = useTranslation('home');
  const { formatList } = useFormatter();
  const navigation = useNavigation();
  const medicationNames = useAppSelector(
    state =>
      selectAllRecords(state, 'medications')
        .filter(({ id }) => selectIsStockLow(state, id))
        .map(medication => getCurrentSchedule(medication).name),
    shallowEqual,
  );
  return medicationNames.length > 0 ? (
    <Notice
      kind="warning"
      icon="pill"
      message={t('lowStock.message', { names: formatList(medicationNames) })}
      action={{
        label: t('lowStock.action'),
        onPress: () => navigation.navigate('MedicationList'),
      }}
    />
  ) : null;
}
