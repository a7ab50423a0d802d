import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { getMedicationStatus } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { MedicationRow } from './MedicationRow';
import { StockSummary } from './StockSummary';

export function MedicationListScreen({
  navigation,
}: ScreenProps<'MedicationList'>) {
  const { t } = useTranslation('medication');
  const today = useAppSelector(selectToday);
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  const isCurrent = (medication: Medication) =>
    getMedicationStatus(medication, today) === 'current';
  const currentMedications = medications.filter(isCurrent);
  const pastMedications = medications.filter(item => !isCurrent(item));

  const renderRow = (medication: Medication) => (
    <MedicationRow
      key={medication.id}
      medication={medication}
      onPress={() =>
        navigation.navigate('MedicationForm', { medicationId: medication.id })
      }
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('list.title')} />}
      footer={
        <ActionButton
          icon="plus"
          label={t('list.add')}
          onPress={() => navigation.navigate('MedicationForm')}
        />
      }
    >
      {medications.length === 0 && (
        <EmptyState
          illustration={<EmptyDiaryIllustration emblem="pill" />}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )}
      {currentMedications.length > 0 && (
        <SectionHeading title={t('list.current')} />
      )}
      {currentMedications.map(medication => (
        <RowGroup key={medication.id}>
          {renderRow(medication)}
          {medication.stock && <StockSummary medication={medication} />}
        </RowGroup>
      ))}
      {pastMedications.length > 0 && (
        <>
          <SectionHeading title={t('list.past')} />
          <RowGroup>{pastMedications.map(renderRow)}</RowGroup>
        </>
      )}
    </Screen>
  );
}
