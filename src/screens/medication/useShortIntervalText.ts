import { useTranslation } from 'react-i18next';
import type { ShortDoseInterval } from '../../domain/doseInterval';
import { useFormatter } from '../../hooks/useFormatter';

export function useShortIntervalText() {
  const { t } = useTranslation('medication');
  const { formatDuration } = useFormatter();
  return ({ minutes, earlierTime, laterTime }: ShortDoseInterval) => ({
    title: t('shortInterval.title', { duration: formatDuration(minutes) }),
    message: t('shortInterval.message', { earlierTime, laterTime }),
  });
}
