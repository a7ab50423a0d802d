import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { suggestDoseTime } from '../../domain/doseTimes';
import type { LocalDate } from '../../domain/localTime';
import {
  getCurrentSchedule,
  getMedicationStatus,
  toMedicationInput,
} from '../../domain/medication';
import {
  ISO_WEEKDAYS,
  medicationInputSchema,
  type MedicationInput,
} from '../../domain/medicationInput';
import { createRandomId } from '../../domain/recordIds';
import type { Medication } from '../../domain/records';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectStockQuantity } from '../../redux/medication/stockSelectors';
import { DateRangeFields } from './DateRangeFields';
import { DeleteMedicationButton } from './DeleteMedicationButton';
import { DoseTimesField } from './DoseTimesField';
import { NextReminderNotice } from './NextReminderNotice';
import { ResumeNotice } from './ResumeNotice';
import { ShortIntervalNotice } from './ShortIntervalNotice';
import { StockField } from './StockField';
import { StopMedicationButton } from './StopMedicationButton';
import { useErrorScroll } from './useErrorScroll';
import { useErrorText } from './useErrorText';
import { useMedicationSubmit } from './useMedicationSubmit';
import { WeekdaysField } from './WeekdaysField';

function createDefaultInput(today: LocalDate): MedicationInput {
  return {
    name: '',
    doseText: '',
    times: [
      { id: createRandomId(), time: suggestDoseTime([]), quantity: null },
    ],
    weekdays: ISO_WEEKDAYS,
    startDate: today,
    endDate: null,
    stockQuantity: null,
  };
}

interface MedicationFormProps {
  medication: Medication | undefined;
  onDeletingChange(isDeleting: boolean): void;
}

/** Edits `medication`, or adds one when it is undefined. */
export function MedicationForm({
  medication,
  onDeletingChange,
}: MedicationFormProps) {
  const { t } = useTranslation('medication');
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const today = useAppSelector(selectToday);
  const { scrollRef, trackOffset, scrollToError } = useErrorScroll();
  const stockQuantity = useAppSelector(state =>
    medication ? selectStockQuantity(state, medication.id) : null,
  );
  const status = medication && getMedicationStatus(medication, today);
  const [defaultValues] = useState(() =>
    medication
      ? { ...toMedicationInput(medication), stockQuantity }
      : createDefaultInput(today),
  );
  const { control, formState, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(medicationInputSchema),
    defaultValues,
  });
  const name = useController({ control, name: 'name' });
  const doseText = useController({ control, name: 'doseText' });
  const { dirtyFields, isDirty } = formState;
  const { discardSheet, allowRemoval } = useDiscardGuard(isDirty);
  const { submitInput, isSaving, questionSheet } = useMedicationSubmit(
    medication,
    defaultValues.stockQuantity,
    closeForm,
  );

  function closeForm() {
    allowRemoval();
    navigation.goBack();
  }

  function closeUnchangedForm() {
    if (!isDirty) {
      closeForm();
    }
  }

  function resetEndDate(resumed: Medication) {
    const { endDate } = getCurrentSchedule(resumed);
    if (!dirtyFields.endDate) {
      resetField('endDate', { defaultValue: endDate });
    }
  }

  function submitForm() {
    Keyboard.dismiss();
    return handleSubmit(submitInput, scrollToError)();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t(medication ? 'form.editTitle' : 'form.addTitle')}
          trailing={
            medication && (
              <DeleteMedicationButton
                medication={medication}
                canStop={status === 'current'}
                onDeletingChange={onDeletingChange}
                onDeleted={closeForm}
                onStopped={closeUnchangedForm}
              />
            )
          }
        />
      }
      footer={
        <ActionButton
          label={t('form.save')}
          loading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {medication && status !== 'current' && (
        <ResumeNotice medication={medication} onResumed={resetEndDate} />
      )}
      <TextField
        ref={name.field.ref}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        value={name.field.value}
        error={getErrorText(name.fieldState.error)}
        onChangeText={name.field.onChange}
        onSubmitEditing={() => setFocus('doseText')}
      />
      <TextField
        ref={doseText.field.ref}
        label={t('form.dose')}
        placeholder={t('form.dosePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={doseText.field.value}
        error={getErrorText(doseText.fieldState.error)}
        onChangeText={doseText.field.onChange}
      />
      <View onLayout={trackOffset('times')}>
        <DoseTimesField control={control} />
      </View>
      {medication && (
        <ShortIntervalNotice control={control} medication={medication} />
      )}
      <View onLayout={trackOffset('weekdays')}>
        <WeekdaysField control={control} />
      </View>
      <View onLayout={trackOffset('endDate')}>
        <DateRangeFields control={control} />
      </View>
      <StockField control={control} />
      {status !== 'stopped' && (
        <NextReminderNotice control={control} medication={medication} />
      )}
      {medication && (
        <Typography variant="caption" color="textMuted">
          {t('form.editNote')}
        </Typography>
      )}
      {medication && status === 'current' && (
        <StopMedicationButton
          medication={medication}
          onStopped={closeUnchangedForm}
        />
      )}
      {questionSheet}
      {discardSheet}
    </Screen>
  );
}
