import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Typography } from '../../components/Typography';
import { getOtherUnit, parseGlucoseInput } from '../../domain/glucose';
import type { GlucoseUnit } from '../../domain/records';
import { useGlucoseText } from './useGlucoseText';

interface UnitConfirmationSheetProps {
  visible: boolean;
  text: string;
  onConfirm(unit: GlucoseUnit): void;
  onClose(): void;
}

export function UnitConfirmationSheet({
  visible,
  text,
  onConfirm,
  onClose,
}: UnitConfirmationSheetProps) {
  const { t } = useTranslation('glucose');
  const { unit, formatInput } = useGlucoseText();
  const otherUnit = getOtherUnit(unit);
  const isAmbiguous = parseGlucoseInput(text, unit) !== null;
  const value = formatInput(text);

  return (
    <BottomSheet
      visible={visible}
      title={t('unitCheck.title')}
      footer={(isAmbiguous ? [unit, otherUnit] : [otherUnit, unit]).map(
        option => (
          <ActionButton
            key={option}
            variant="secondary"
            label={`${value} ${t(`unit.${option}`)}`}
            onPress={() => {
              onClose();
              onConfirm(option);
            }}
          />
        ),
      )}
      onClose={onClose}
    >
      <Typography>
        {t(isAmbiguous ? 'unitCheck.ambiguous' : 'unitCheck.otherUnitOnly', {
          value,
          unit: t(`unit.${unit}`),
          otherUnit: t(`unit.${otherUnit}`),
        })}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {t('unitCheck.profileHint')}
      </Typography>
      <ActionButton
        variant="text"
        label={t('correctValue')}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
