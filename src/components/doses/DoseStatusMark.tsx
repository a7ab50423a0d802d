import { useTranslation } from 'react-i18next';
import type { DoseStatus } from '../../domain/doses';
import { Badge } from '../Badge';
import { STATUS_APPEARANCES } from './statusAppearances';

/** A taken dose needs none: its row has a check and names the time it was taken. */
export function DoseStatusMark({
  status,
}: {
  status: Exclude<DoseStatus, 'pending' | 'taken'>;
}) {
  const { t } = useTranslation('doses');
  return (
    <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />
  );
}
