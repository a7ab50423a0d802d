import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isValidInputValue } from '../../coach/inputValidation';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import type { LocalTime } from '../../domain/localTime';
import type { Schemas } from '../../domain/records';
import { usePicker } from '../../hooks/usePicker';
import { useAppSelector } from '../../redux/hooks';
import { selectLanguage } from '../../redux/preferences/preferencesSlice';
import { ChipRow } from './ChipRow';

interface TimeAnswerInputProps {
  input: Schemas['CoachTimeInput'];
  onSubmit(time: LocalTime): void;
}

export function TimeAnswerInput({ input, onSubmit }: TimeAnswerInputProps) {
  const { t } = useTranslation('coach');
  const language = useAppSelector(selectLanguage);
  const { picker, openPicker } = usePicker();
  const [isOutOfRange, setIsOutOfRange] = useState(false);
  const { earliest, latest, suggestions } = input;

  function submitTime(time: LocalTime) {
    if (isValidInputValue(input, time)) {
      onSubmit(time);
    } else {
      setIsOutOfRange(true);
    }
  }

  return (
    <>
      {isOutOfRange && (
        <Notice
          kind="error"
          message={t('errors.timeRange', { earliest, latest })}
        />
      )}
      <ChipRow>
        {suggestions.map(time => (
          <Chip key={time} label={time} onPress={() => submitTime(time)} />
        ))}
        <Chip
          icon="clock-outline"
          label={t('anotherTime')}
          onPress={() =>
            openPicker({
              mode: 'time',
              title: input.label[language],
              value: suggestions[0] ?? earliest,
              onConfirm: submitTime,
            })
          }
        />
      </ChipRow>
      {picker}
    </>
  );
}
