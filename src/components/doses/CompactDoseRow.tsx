import { StyleSheet, View } from 'react-native';
import { isDoseImminent, type DoseGroup } from '../../domain/doses';
import { formatMedicationLabel } from '../../domain/medication';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { ActionButton, type ActionButtonVariant } from '../ActionButton';
import { ListRow } from '../ListRow';
import { DoseStatusMark } from './DoseStatusMark';
import { useDoseAnswers } from './useDoseAnswers';
import { useDoseNavigation } from './useDoseNavigation';
import { useDoseText } from './useDoseText';
import { useMedicationTone } from './useMedicationTone';

interface CompactDoseRowProps extends Pick<DoseGroup, 'doses'> {
  buttonVariant?: ActionButtonVariant;
}

/** Prevents a line break between a number and its unit, as in "5 mg". */
function attachUnits(label: string): string {
  return label.replace(/(\d) /g, '$1\u00A0');
}

/** One row for `doses`, which share a time and a status. It opens their details. */
export function CompactDoseRow({ doses, buttonVariant }: CompactDoseRowProps) {
  const { formatStatus, getActionLabels } = useDoseText();
  const { saveAnswer } = useDoseAnswers(doses);
  const openDetails = useDoseNavigation();
  const [dose] = doses;
  const { status } = dose;
  const tone = useMedicationTone(dose.medicationId);
  const isImminent = useAppSelector(state =>
    isDoseImminent(dose, selectNowMs(state)),
  );
  const titles = doses.map(formatMedicationLabel);
  const statusText = formatStatus(dose);
  const hasBadge = status === 'missed' || status === 'skipped';

  const isGroup = doses.length > 1;
  const takeButton = isImminent && (
    <ActionButton
      compact
      variant={buttonVariant}
      {...getActionLabels('take', doses)}
      onPress={() => saveAnswer('taken')}
      style={isGroup && styles.groupButton}
    />
  );

  // Several names need the row's whole width, so their button goes below.
  return (
    <View>
      <ListRow
        icon={isGroup ? 'pill-multiple' : 'pill'}
        tone={tone}
        title={titles.map(attachUnits).join('\n')}
        subtitle={hasBadge ? dose.time : statusText}
        aria-label={[
          ...titles,
          ...(hasBadge ? [dose.time] : []),
          statusText,
        ].join(', ')}
        onPress={() => openDetails(doses)}
        isCompleted={status === 'taken'}
        isTrailingWrappable={hasBadge}
        trailing={hasBadge && <DoseStatusMark status={status} />}
        control={!isGroup && takeButton}
      />
      {isGroup && takeButton}
    </View>
  );
}

const styles = StyleSheet.create({
  groupButton: { marginBottom: spacing.md },
});
