import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isValidInputValue } from '../../coach/inputValidation';
import type { ScriptValue } from '../../coach/script';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { Schemas } from '../../domain/records';
import { useAppSelector } from '../../redux/hooks';
import { selectLanguage } from '../../redux/preferences/preferencesSlice';
import { ChipRow } from './ChipRow';

interface KeyboardAnswerInputProps {
  input: Schemas['CoachTextInput'] | Schemas['CoachNumberInput'];
  onSubmit(value: ScriptValue): void;
}

export function KeyboardAnswerInput({
  input,
  onSubmit,
}: KeyboardAnswerInputProps) {
  const { t } = useTranslation('coach');
  const language = useAppSelector(selectLanguage);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const isNumeric = input.type === 'number';
  const trimmedText = text.trim();

  function submitText() {
    const value = isNumeric && trimmedText ? Number(trimmedText) : trimmedText;
    if (isValidInputValue(input, value)) {
      onSubmit(value);
    } else if (isNumeric) {
      const { minimum, maximum } = input;
      setError(t('errors.numberRange', { minimum, maximum }));
    } else {
      setError(t('errors.textRequired'));
    }
  }

  return (
    <>
      {isNumeric && input.suggestions && (
        <ChipRow>
          {input.suggestions.map(value => (
            <Chip
              key={value}
              label={String(value)}
              onPress={() => onSubmit(value)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={input.label[language]}
        value={text}
        error={error}
        inputMode={isNumeric ? 'numeric' : 'text'}
        maxLength={isNumeric ? undefined : input.maxLength}
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={nextText => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={submitText}
        trailing={
          <IconButton
            variant="plain"
            icon="send"
            label={t('send')}
            onPress={submitText}
          />
        }
      />
      {!isNumeric && input.skipLabel && !trimmedText && (
        <ChipRow>
          <Chip
            label={input.skipLabel[language]}
            onPress={() => onSubmit(null)}
          />
        </ChipRow>
      )}
    </>
  );
}
