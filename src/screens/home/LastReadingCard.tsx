import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getSessionTime } from '../../components/sessionDisplay';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestRecords } from '../../redux/records/recordSelectors';
import { BloodPressureSummary } from './BloodPressureSummary';

export function LastReadingCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const session = useAppSelector(
    state => selectLatestRecords(state, 'measurementSessions', 1)[0],
  );

  if (!session) {
    return (
      <RowGroup>
        <ListRow
          icon="heart-pulse"
          tone="rose"
          title={t('lastReading.title')}
          subtitle={t('lastReading.empty')}
        />
      </RowGroup>
    );
  }
  return (
    <Card
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Diaries',
          params: { diary: 'bloodPressure' },
        })
      }
    >
      <BloodPressureSummary
        title={t('lastReading.title')}
        average={session}
        detail={`${formatRelativeDate(session.date, today)} · ${getSessionTime(session)}`}
      />
    </Card>
  );
}
