import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { displayToast } from '../../components/toast';
import { REQUIRED_SESSION_COUNT } from '../../domain/protocolWeek';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { startProtocolWeek } from '../../redux/protocolWeek/protocolWeekThunks';
import { spacing } from '../../theme/metrics';
import { BloodPressureSummary } from './BloodPressureSummary';

/** Shown between weeks: the last week's average, and the offer to start the next. */
export function ProtocolWeekCard() {
  const { t } = useTranslation('home');
  const dispatch = useAppDispatch();
  const { formatDateRange } = useFormatter();
  const week = useAppSelector(selectLatestProtocolWeek);
  const { save: startWeek, isSaving } = useSaveAction(async () => {
    await dispatch(startProtocolWeek());
    displayToast({ message: t('week.started') });
  });

  if (week?.status === 'active') {
    return null;
  }
  return (
    <RowGroup>
      {week?.average && (
        <View accessible style={styles.result}>
          <BloodPressureSummary
            title={t('week.title', { range: formatDateRange(week.range) })}
            average={week.average}
            detail={t(`week.${week.status}`, {
              sessionCount: week.validSessionCount,
              requiredCount: REQUIRED_SESSION_COUNT,
            })}
          />
        </View>
      )}
      <ListRow
        icon="calendar-week-outline"
        tone="accent"
        title={t('week.start')}
        subtitle={t('week.startHint')}
        disabled={isSaving}
        onPress={startWeek}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: spacing.lg },
});
