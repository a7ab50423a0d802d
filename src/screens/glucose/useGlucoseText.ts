import { useTranslation } from 'react-i18next';
import {
  convertToDisplayValue,
  GLUCOSE_FRACTION_DIGITS,
} from '../../domain/glucose';
import { useFormatter } from '../../hooks/useFormatter';
import { selectGlucoseUnit } from '../../redux/glucose/glucoseSelectors';
import { useAppSelector } from '../../redux/hooks';

/** Formats values in the profile's unit, unless `targetUnit` is given. */
export function useGlucoseText() {
  const { t } = useTranslation('glucose');
  const { formatNumber } = useFormatter();
  const unit = useAppSelector(selectGlucoseUnit);

  function formatValue(valueMmol: number, targetUnit = unit): string {
    return formatNumber(
      convertToDisplayValue(valueMmol, targetUnit),
      GLUCOSE_FRACTION_DIGITS[targetUnit],
    );
  }

  function formatQuantity(valueMmol: number, targetUnit = unit): string {
    return `${formatValue(valueMmol, targetUnit)} ${t(`unit.${targetUnit}`)}`;
  }

  /** Replaces the point in keypad `text` with the language's decimal separator. */
  function formatInput(text: string): string {
    return text.replace('.', t('decimalSeparator'));
  }

  return { unit, formatValue, formatQuantity, formatInput };
}
