import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { ToggleRow } from '../../components/ToggleRow';
import type { Profile } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  nameVisibilityChosen,
  selectReminderState,
} from '../../redux/reminders/remindersSlice';
import { useProfileUpdate } from '../profile/useProfileUpdate';

export function DoseSettings({ profile }: { profile: Profile }) {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { saveChanges } = useProfileUpdate();
  const { showsMedicationNames } = useAppSelector(selectReminderState);

  return (
    <>
      <SectionHeading title={t('doses.title')} />
      <RowGroup>
        <ToggleRow
          icon="bell-ring-outline"
          tone="indigo"
          title={t('doses.followUp')}
          subtitle={t('doses.followUpDetail')}
          checked={profile.doseFollowUp !== 'none'}
          onChange={isChecked =>
            saveChanges({ doseFollowUp: isChecked ? 'once' : 'none' })
          }
        />
        <ToggleRow
          icon="alarm"
          tone="rose"
          title={t('doses.strongerAlarm')}
          subtitle={t('doses.strongerAlarmDetail')}
          checked={profile.doseFollowUp === 'repeated'}
          onChange={isChecked =>
            saveChanges({ doseFollowUp: isChecked ? 'repeated' : 'once' })
          }
        />
        <ToggleRow
          icon="eye-off-outline"
          tone="blue"
          title={t('doses.hideNames')}
          subtitle={t('doses.hideNamesDetail')}
          checked={!showsMedicationNames}
          onChange={isChecked => dispatch(nameVisibilityChosen(!isChecked))}
        />
      </RowGroup>
    </>
  );
}
