import { useTranslation } from 'react-i18next';
import { READING_RANGES } from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import type { ReadingError } from '../../domain/readingValidation';
import { Notice } from '../Notice';
import { useDialer } from './useDialer';

interface ReadingErrorNoticeProps {
  error: ReadingError;
  onSwap(): void;
}

export function ReadingErrorNotice({ error, onSwap }: ReadingErrorNoticeProps) {
  const { t } = useTranslation('bloodPressure');
  const dialNumber = useDialer();

  switch (error.type) {
    case 'systolicNotHigher':
      return (
        <Notice
          kind="error"
          message={t('error.systolicNotHigher')}
          action={
            error.canSwap
              ? { label: t('entry.swap'), onPress: onSwap }
              : undefined
          }
        />
      );
    case 'outOfRange':
      return (
        <Notice
          kind="error"
          message={t('error.outOfRange', {
            field: t(`field.${error.field}`),
            ...READING_RANGES[error.field],
          })}
          action={{
            label: t('emergency.callEmergency', { number: EMERGENCY_NUMBER }),
            onPress: () => dialNumber(EMERGENCY_NUMBER),
          }}
        />
      );
    case 'missing':
      return (
        <Notice
          kind="error"
          message={t('error.missing', { field: t(`field.${error.field}`) })}
        />
      );
  }
}
