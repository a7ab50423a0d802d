import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BloodPressureSummary } from '../../components/bloodPressure/BloodPressureSummary';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { REQUIRED_SESSION_COUNT } from '../../domain/protocolWeek';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import {
  selectLatestProtocolWeek,
  selectNextWeekOffer,
} from '../../redux/protocolWeek/protocolWeekSelectors';
import { spacing } from '../../theme/metrics';
import { useStartWeek } from '../protocolWeek/useStartWeek';

/** Shown between weeks: the last week's average, and a way to start the next early. */
export function ProtocolWeekCard() {
  const { t } = useTranslation('protocolWeek');
  const navigation = useNavigation();
  const { formatDate, formatDateRange } = useFormatter();
  const week = useAppSelector(selectLatestProtocolWeek);
  const offer = useAppSelector(selectNextWeekOffer);
  const { startWeek, isSaving } = useStartWeek();

  if (week?.status === 'active') {
    return null;
  }
  return (
    <RowGroup>
      {week?.average && (
        <Touchable
          style={styles.result}
          onPress={() =>
            navigation.navigate('ProtocolWeekDetails', {
              startDate: week.range.from,
            })
          }
        >
          <BloodPressureSummary
            title={`${t('details.title')} · ${formatDateRange(week.range)}`}
            average={week.average}
            detail={
              week.status === 'completed'
                ? t('result.withoutFirstDay')
                : t('result.provisional', {
                    sessionCount: week.validSessionCount,
                    requiredCount: REQUIRED_SESSION_COUNT,
                  })
            }
          />
        </Touchable>
      )}
      {!offer?.isDue && (
        <ListRow
          icon="calendar-week-outline"
          tone="accent"
          title={t('start')}
          subtitle={
            offer
              ? t('offer.date', { date: formatDate(offer.date, 'dayMonth') })
              : t('startHint')
          }
          disabled={isSaving}
          onPress={startWeek}
        />
      )}
      {week && (
        <ListRow
          icon="history"
          tone="neutral"
          title={t('list.open')}
          onPress={() => navigation.navigate('ProtocolWeekList')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: spacing.lg },
});
