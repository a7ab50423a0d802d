import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import type { GlucoseUnit } from '../../domain/records';
import { useProfileUpdate } from './useProfileUpdate';

const GLUCOSE_UNITS: GlucoseUnit[] = ['mmol', 'mgdl'];

export function GlucoseUnitRow({ unit }: { unit: GlucoseUnit }) {
  const { t } = useTranslation('profile');
  const { saveChanges } = useProfileUpdate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="ruler"
        title={t('glucoseUnit.title')}
        value={t(`glucoseUnit.${unit}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('glucoseUnit.title')}
        options={GLUCOSE_UNITS.map(value => ({
          value,
          label: t(`glucoseUnit.${value}`),
          description: t(`glucoseUnit.${value}Example`),
        }))}
        value={unit}
        onSelect={glucoseUnit => saveChanges({ glucoseUnit })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
