import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Medication } from '../../domain/records';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordById } from '../../redux/records/recordSelectors';
import { MedicationForm } from './MedicationForm';

export function MedicationFormScreen({
  navigation,
  route,
}: ScreenProps<'MedicationForm'>) {
  const { t } = useTranslation('medication');
  const medicationId = route.params?.medicationId;
  const storedMedication = useAppSelector(state =>
    medicationId
      ? selectRecordById(state, 'medications', medicationId)
      : undefined,
  );
  // Keeps the form on screen while it closes after a deletion on this phone.
  const [deletedMedication, setDeletedMedication] = useState<Medication>();
  const medication = storedMedication ?? deletedMedication;

  if (medicationId && !medication) {
    return (
      <Screen header={<ScreenHeader title={t('form.editTitle')} />}>
        <EmptyState
          illustration={<EmptyDiaryIllustration emblem="pill" />}
          title={t('missing.title')}
          message={t('missing.message')}
          action={{
            label: t('list.add'),
            onPress: () => navigation.replace('MedicationForm'),
          }}
        />
      </Screen>
    );
  }
  return (
    <MedicationForm
      medication={medication}
      onDeletingChange={isDeleting =>
        setDeletedMedication(isDeleting ? medication : undefined)
      }
    />
  );
}
