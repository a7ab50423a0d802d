import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { MedicationRow } from '../medication/MedicationRow';
import { diaryStyles } from './diaryStyles';

export function MedicationDiary() {
  const { t } = useTranslation('diaries');
  const navigation = useNavigation();
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  const hasMedications = medications.length > 0;
  const addAction = {
    label: t('medication.add'),
    onPress: () => navigation.navigate('MedicationForm'),
  };

  return (
    <ScrollView contentContainerStyle={diaryStyles.content}>
      {hasMedications && (
        <>
          <SectionHeading title={t('medication.list')} />
          <RowGroup>
            {medications.map(medication => (
              <MedicationRow
                key={medication.id}
                medication={medication}
                onPress={() =>
                  navigation.navigate('MedicationForm', {
                    medicationId: medication.id,
                  })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <EmptyState
        illustration={<EmptyDiaryIllustration emblem="pill" />}
        title={t('medication.empty')}
        message={t('medication.emptyHint')}
        action={hasMedications ? undefined : addAction}
      />
    </ScrollView>
  );
}
