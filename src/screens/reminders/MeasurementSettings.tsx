import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { findDoseTimeBeforeMeasurement } from '../../domain/measurementTimes';
import type { Profile } from '../../domain/records';
import { useProfileUpdate } from '../profile/useProfileUpdate';
import { MeasurementTimeRow } from './MeasurementTimeRow';
import { useOngoingSchedules } from './useOngoingSchedules';

const FREQUENCIES = ['daily', 'twiceWeekly', 'none'] as const;

export function MeasurementSettings({ profile }: { profile: Profile }) {
  const { t } = useTranslation('reminders');
  const { saveChanges } = useProfileUpdate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const doseTime = findDoseTimeBeforeMeasurement(
    useOngoingSchedules(),
    profile.morningTime,
  );

  return (
    <>
      <SectionHeading title={t('measurements.title')} />
      <RowGroup>
        <MeasurementTimeRow
          field="morningTime"
          time={profile.morningTime}
          subtitle={
            doseTime
              ? t('measurements.beforeDose', { time: doseTime })
              : undefined
          }
        />
        <MeasurementTimeRow field="eveningTime" time={profile.eveningTime} />
        <ListRow
          icon="calendar-sync-outline"
          tone="accent"
          title={t('frequency.title')}
          subtitle={t(`frequency.${profile.measurementFrequency}`)}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <OptionSheet
        visible={isSheetVisible}
        title={t('frequency.title')}
        options={FREQUENCIES.map(value => ({
          value,
          label: t(`frequency.${value}`),
        }))}
        value={profile.measurementFrequency}
        onSelect={measurementFrequency => saveChanges({ measurementFrequency })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
