import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/FieldError';
import {
  MAX_HOURS_IN_BED,
  type SleepErrorCode,
} from '../../domain/sleepAnswers';

export function SleepFieldError({ code }: { code: SleepErrorCode }) {
  const { t } = useTranslation('sleep');
  return (
    <FieldError message={t(`errors.${code}`, { maxHours: MAX_HOURS_IN_BED })} />
  );
}
