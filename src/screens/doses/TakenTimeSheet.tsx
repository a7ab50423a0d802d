import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { PickerField } from '../../components/PickerField';
import type { Dose } from '../../domain/doses';
import {
  addDays,
  resolveLocalTime,
  toLocalDateTime,
} from '../../domain/localTime';
import {
  selectNowMs,
  selectTimeZone,
  selectToday,
} from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { useDoseCorrection } from './useDoseCorrection';

interface TakenTimeSheetProps {
  dose: Dose;
  onClose(): void;
}

export function TakenTimeSheet({ dose, onClose }: TakenTimeSheetProps) {
  const { t } = useTranslation(['doses', 'common']);
  const nowMs = useAppSelector(selectNowMs);
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const { save, isSaving } = useDoseCorrection(dose);
  const [{ date, time }, setLocalTakenAt] = useState(() =>
    toLocalDateTime(
      new Date(Math.min(Date.parse(dose.takenAt ?? dose.scheduledAt), nowMs)),
      timeZone,
    ),
  );
  const takenAt = resolveLocalTime(date, time, timeZone);
  const isInFuture = takenAt.getTime() > nowMs;

  async function handleSave() {
    if (await save('taken', takenAt.toISOString())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      visible
      title={t('takenTime.title', { name: dose.name })}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('common:save')}
          loading={isSaving}
          disabled={isInFuture}
          onPress={handleSave}
        />
      }
    >
      <PickerField
        mode="time"
        label={t('takenTime.time')}
        value={time}
        error={isInFuture ? t('takenTime.future') : undefined}
        onChange={nextTime => setLocalTakenAt({ date, time: nextTime })}
      />
      <PickerField
        mode="date"
        label={t('takenTime.date')}
        value={date}
        minimumDate={addDays(dose.date, -1)}
        maximumDate={today}
        onChange={nextDate => setLocalTakenAt({ date: nextDate, time })}
      />
    </BottomSheet>
  );
}
