import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { MedicationRow } from '../medication/MedicationRow';

export function MedicationCards() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const medications = useAppSelector(state =>
    selectAllRecords(state, 'medications'),
  );
  return medications.map(medication => (
    <View key={medication.id} style={!isNarrow && styles.indented}>
      <RowGroup>
        <MedicationRow
          medication={medication}
          onPress={() =>
            navigation.navigate('MedicationForm', {
              medicationId: medication.id,
            })
          }
        />
      </RowGroup>
    </View>
  ));
}

const styles = StyleSheet.create({ indented: { paddingRight: '14%' } });
