import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { OptionSheet } from '../../components/OptionSheet';
import { LEVEL_APPEARANCES } from './glucoseAppearance';

const METER_CODES = { veryLow: 'LO', veryHigh: 'HI' } as const;
const LEVELS = ['veryLow', 'veryHigh'] as const;

export function MeterLimitButton() {
  const { t } = useTranslation('glucose');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ActionButton
        compact
        variant="text"
        label={t('meterLimit.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('meterLimit.title')}
        options={LEVELS.map(level => ({
          value: level,
          label: METER_CODES[level],
          description: t(`meterLimit.${level}`),
          ...LEVEL_APPEARANCES[level],
        }))}
        onSelect={level =>
          navigation.navigate('GlucoseAdvice', {
            level,
            source: 'meterLimit',
            valueText: METER_CODES[level],
          })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
