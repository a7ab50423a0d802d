import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { selectReminderState } from '../../redux/reminders/remindersSlice';
import { GlucoseUnitRow } from './GlucoseUnitRow';
import { StepDataRow } from './StepDataRow';
import { useProfileUpdate } from './useProfileUpdate';

export function HealthRows() {
  const { t } = useTranslation(['profile', 'reminders']);
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const { isEnabled } = useAppSelector(selectReminderState);
  const { saveChanges } = useProfileUpdate();
  if (!profile) {
    return null;
  }

  return (
    <RowGroup>
      <ToggleRow
        icon="heart-pulse"
        title={t('health.hypertension')}
        checked={profile.hasHypertension}
        onChange={hasHypertension => saveChanges({ hasHypertension })}
      />
      <ToggleRow
        icon="water-outline"
        title={t('health.diabetes')}
        checked={profile.hasType2Diabetes}
        onChange={hasType2Diabetes => saveChanges({ hasType2Diabetes })}
      />
      {profile.hasType2Diabetes && (
        <GlucoseUnitRow unit={profile.glucoseUnit} />
      )}
      <ListRow
        icon="bell-outline"
        title={t('reminders:title')}
        value={
          isEnabled
            ? `${profile.morningTime}, ${profile.eveningTime}`
            : t('reminders:phone.off')
        }
        onPress={() => navigation.navigate('Reminders')}
      />
      <StepDataRow />
      <ListRow
        icon="gauge"
        title={t('monitor.title')}
        value={profile.monitorModel ?? t('monitor.notSet')}
        onPress={() => navigation.navigate('Monitor')}
      />
    </RowGroup>
  );
}
