import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { TextField } from '../../components/TextField';
import { GOAL_UNITS, type KnownGoal } from '../../domain/goalCatalog';
import type { LocalDate } from '../../domain/localTime';
import type { ProgressSource } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordsInRange } from '../../redux/records/recordSelectors';
import { useGoalLogging } from './useGoalLogging';
import { useGoalText } from './useGoalText';

interface ProgressEntrySheetProps {
  goal: KnownGoal;
  date: LocalDate;
  onClose(): void;
}

/** Digits, optionally in groups of three as the app displays them: "4500", "4,500" or "4.500". */
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([.,]\d{3})+)$/;

function createEntrySchema(maximum: number) {
  return z.object({
    value: z
      .string()
      .trim()
      .regex(WHOLE_NUMBER_PATTERN)
      .transform(text => Number(text.replace(/[.,]/g, '')))
      .refine(value => value <= maximum),
  });
}

/** Mount it to open it: the form reads its initial value once. */
export function ProgressEntrySheet({
  goal,
  date,
  onClose,
}: ProgressEntrySheetProps) {
  const { t } = useTranslation(['plan', 'common']);
  const { formatNumber, formatRelativeDate } = useFormatter();
  const { formatAmount } = useGoalText();
  const { setProgress, isSaving } = useGoalLogging(goal);
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(state =>
    selectRecordsInRange(state, 'goalProgress', date, date),
  );
  const findValue = (source: ProgressSource) =>
    entries.find(entry => entry.goalId === goal.id && entry.source === source)
      ?.value;
  const countedValue = findValue('healthStore');
  const { dailyMaximum } = GOAL_UNITS[goal.unit];
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createEntrySchema(dailyMaximum)),
    defaultValues: { value: String(findValue('manual') || '') },
  });
  const submitEntry = handleSubmit(async ({ value }) => {
    if (await setProgress(date, value)) {
      onClose();
    }
  });

  return (
    <BottomSheet
      visible
      title={formatRelativeDate(date, today)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('common:save')}
          loading={isSaving}
          onPress={submitEntry}
        />
      }
    >
      <Controller
        control={control}
        name="value"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            selectTextOnFocus
            inputMode="numeric"
            label={t(`entry.units.${goal.unit}`)}
            hint={
              countedValue
                ? t('entry.countedHint', {
                    amount: formatAmount(goal.unit, countedValue),
                  })
                : t('entry.hint')
            }
            error={
              fieldState.error &&
              t('entry.error', { maximum: formatNumber(dailyMaximum) })
            }
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitEntry()}
          />
        )}
      />
    </BottomSheet>
  );
}
