import { useTranslation } from 'react-i18next';
import type { DoseStatus } from '../../domain/doses';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { STATUS_APPEARANCES } from './statusAppearances';

/** A taken dose gets only a check, since its row names the time it was taken. */
export function DoseStatusMark({
  status,
}: {
  status: Exclude<DoseStatus, 'pending'>;
}) {
  const { t } = useTranslation('doses');
  return status === 'taken' ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />
  );
}
