import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MedicationErrorCode } from '../../domain/medicationInput';

/** Returns a function that translates an error of the medication schemas. */
export function useErrorText() {
  const { t } = useTranslation('medication');
  return (error: FieldError | undefined) =>
    error && t(`errors.${error.message as MedicationErrorCode}`);
}
