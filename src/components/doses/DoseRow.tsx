import type { Dose } from '../../domain/doses';
import { ListRow } from '../ListRow';
import { DoseMenu } from './DoseMenu';
import { DoseStatusMark } from './DoseStatusMark';
import { useDoseText } from './useDoseText';
import { useMedicationTone } from './useMedicationTone';

interface DoseRowProps {
  dose: Dose;
  /** For lists without a heading for each time. */
  showsTime?: boolean;
  onPress?(): void;
}

export function DoseRow({ dose, showsTime = false, onPress }: DoseRowProps) {
  const { formatAmount, formatStatus } = useDoseText();
  const tone = useMedicationTone(dose.medicationId);
  const { name, status, time } = dose;
  const amount = formatAmount(dose);
  const statusText = formatStatus(dose);
  const hasBadge = status === 'missed' || status === 'skipped';
  const details = [showsTime && time, amount].filter(Boolean).join(' · ');

  return (
    <ListRow
      icon="pill"
      tone={tone}
      title={name}
      subtitle={[details, status === 'taken' && statusText]
        .filter(Boolean)
        .join('\n')}
      aria-label={[name, details, statusText].filter(Boolean).join(', ')}
      onPress={onPress}
      control={status === 'pending' && <DoseMenu dose={dose} />}
      isCompleted={status === 'taken'}
      isTrailingWrappable={hasBadge}
      trailing={hasBadge && <DoseStatusMark status={status} />}
    />
  );
}
