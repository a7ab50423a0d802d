import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordById } from '../../redux/records/recordSelectors';
import { MedicationForm } from './MedicationForm';

export function MedicationFormScreen({ route }: ScreenProps<'MedicationForm'>) {
  const { t } = useTranslation('medication');
  const medicationId = route.params?.medicationId;
  const storedMedication = useAppSelector(state =>
    medicationId
      ? selectRecordById(state, 'medications', medicationId)
      : undefined,
  );
  // A snapshot, so that a deletion doesn't replace the form while the screen closes.
  const [medication] = useState(storedMedication);

  if (medicationId && !medication) {
    return (
      <Screen header={<ScreenHeader title={t('form.editTitle')} />}>
        <EmptyState
          illustration={<EmptyDiaryIllustration />}
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </Screen>
    );
  }
  return <MedicationForm medication={medication} />;
}
