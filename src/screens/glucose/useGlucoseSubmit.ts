import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import {
  convertToMmol,
  GLUCOSE_RANGES,
  isValidGlucoseValue,
  parseGlucoseNumber,
  requiresUnitConfirmation,
} from '../../domain/glucose';
import { getGlucoseAdviceLevel } from '../../domain/glucoseAdvice';
import type { GlucoseUnit } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveRecord } from '../../redux/records/recordThunks';
import type { GlucoseDraft } from './useGlucoseDraft';
import { useGlucoseText } from './useGlucoseText';

/** Validates and saves `draft`, then closes the form or opens the advice. */
export function useGlucoseSubmit(
  entryId: string,
  draft: GlucoseDraft,
  allowRemoval: () => void,
) {
  const { t } = useTranslation(['glucose', 'common']);
  const navigation = useNavigation<ScreenProps<'GlucoseEntry'>['navigation']>();
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMs);
  const { unit, formatInput, formatQuantity, formatValue } = useGlucoseText();
  const [isConfirmingUnit, setIsConfirmingUnit] = useState(false);
  const [rejectedText, setRejectedText] = useState<string>();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { text, context, time } = draft;
  const value = parseGlucoseNumber(text);

  const { save: saveValue, isSaving } = useSaveAction(
    async (valueMmol: number, valueUnit: GlucoseUnit) => {
      setHasSaveFailed(false);
      const level = draft.isMeasurementChanged
        ? getGlucoseAdviceLevel(valueMmol, time.epochMs, nowMs)
        : null;
      const valueText = formatQuantity(valueMmol, valueUnit);
      try {
        await dispatch(
          saveRecord('glucoseEntries', {
            id: entryId,
            valueMmol,
            context,
            takenAt: new Date(time.epochMs).toISOString(),
            utcOffsetMinutes: time.utcOffsetMinutes,
          }),
        );
      } catch (error) {
        // A storage failure must not suppress the advice.
        if (level) {
          navigation.navigate('GlucoseAdvice', {
            level,
            source: 'unsaved',
            valueText,
          });
        }
        throw error;
      }
      allowRemoval();
      if (!navigation.isFocused()) {
        return;
      }
      if (level) {
        navigation.replace('GlucoseAdvice', {
          level,
          source: 'saved',
          valueText,
        });
      } else {
        displayToast({ message: t('entry.saved', { value: valueText }) });
        navigation.goBack();
      }
    },
    // A toast would cover the value.
    () => setHasSaveFailed(true),
  );

  function submitInUnit(valueUnit: GlucoseUnit) {
    if (value === null) {
      setRejectedText(text);
      return;
    }
    const valueMmol = convertToMmol(value, valueUnit);
    if (isValidGlucoseValue(value, valueUnit)) {
      saveValue(valueMmol, valueUnit);
      return;
    }
    setRejectedText(text);
    const level = getGlucoseAdviceLevel(valueMmol, time.epochMs, nowMs);
    if (level) {
      navigation.navigate('GlucoseAdvice', {
        level,
        source: 'outOfRange',
        valueText: `${formatInput(text)} ${t(`unit.${valueUnit}`)}`,
      });
    }
  }

  function submitDraft() {
    if (draft.unchangedValueMmol !== undefined) {
      saveValue(draft.unchangedValueMmol, unit);
    } else if (value !== null && requiresUnitConfirmation(value, unit)) {
      setIsConfirmingUnit(true);
    } else {
      submitInUnit(unit);
    }
  }

  const errorMessage =
    value === null
      ? t('entry.missingValue')
      : t('entry.outOfRange', {
          min: formatValue(GLUCOSE_RANGES.mmol.min),
          max: formatQuantity(GLUCOSE_RANGES.mmol.max),
        });

  const saveError = hasSaveFailed ? t('common:saveFailed') : undefined;

  return {
    error: rejectedText === text ? errorMessage : saveError,
    isSaving,
    isConfirmingUnit,
    submitDraft,
    submitInUnit,
    closeUnitConfirmation: () => setIsConfirmingUnit(false),
  };
}
