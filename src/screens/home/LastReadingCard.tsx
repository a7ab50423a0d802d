import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { CategoryBadge } from '../../components/bloodPressure/CategoryBadge';
import { Card } from '../../components/Card';
import { getSessionTime } from '../../components/sessionDisplay';
import { Typography } from '../../components/Typography';
import { formatBloodPressure } from '../../domain/bloodPressure';
import { getCalendarDate } from '../../domain/bloodPressureStatistics';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestRecords } from '../../redux/records/recordSelectors';
import { spacing } from '../../theme/metrics';

export function LastReadingCard({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['home', 'bloodPressure']);
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const session = useAppSelector(
    state => selectLatestRecords(state, 'measurementSessions', 1)[0],
  );
  const title = (
    <Typography variant="caption" color="textMuted">
      {t('lastReading.title')}
    </Typography>
  );

  if (!session) {
    return (
      <Card style={style}>
        {title}
        <EmptyDiaryIllustration height={96} />
        <Typography variant="captionMedium" align="center">
          {t('lastReading.empty')}
        </Typography>
      </Card>
    );
  }
  const pressure = { sys: session.avgSys, dia: session.avgDia };
  return (
    <Card
      style={style}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Diaries',
          params: { diary: 'bloodPressure' },
        })
      }
    >
      {title}
      <View style={styles.valueRow}>
        <Typography
          variant="title"
          aria-label={t('bloodPressure:spokenValue', pressure)}
        >
          {formatBloodPressure(pressure)}
        </Typography>
        <CategoryBadge {...pressure} />
      </View>
      <Typography variant="caption" color="textMuted">
        {`${formatRelativeDate(getCalendarDate(session), today)} · ${getSessionTime(session)}`}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
