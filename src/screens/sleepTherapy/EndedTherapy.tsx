import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useDialer } from '../../components/bloodPressure/useDialer';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatRow } from '../../components/StatRow';
import { Typography } from '../../components/Typography';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import type { SleepEntry } from '../../domain/records';
import {
  calculateAverageEfficiency,
  calculateAverageSleepMinutes,
} from '../../domain/sleep';
import {
  BASELINE_ENTRY_COUNT,
  THERAPY_WEEK_COUNT,
  type TherapyProgress,
} from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import {
  selectEntriesBeforeTherapy,
  selectTherapyEntries,
} from '../../redux/sleepTherapy/sleepTherapySelectors';
import { TherapyHeading } from './TherapyHeading';
import { WindowHistory } from './WindowHistory';

interface AveragesCardProps {
  title: string;
  entries: readonly SleepEntry[];
}

function AveragesCard({ title, entries }: AveragesCardProps) {
  const { t } = useTranslation('sleepTherapy');
  const { formatDuration } = useFormatter();
  const latestEntries = entries.slice(-BASELINE_ENTRY_COUNT);
  const efficiency = calculateAverageEfficiency(latestEntries);
  const sleepMinutes = calculateAverageSleepMinutes(latestEntries);
  if (efficiency === null || sleepMinutes === null) {
    return null;
  }
  return (
    <Card>
      <Typography variant="label">{title}</Typography>
      <StatRow
        stats={[
          {
            label: t('review.efficiency'),
            value: t('percent', { value: efficiency }),
          },
          { label: t('end.sleep'), value: formatDuration(sleepMinutes) },
        ]}
      />
    </Card>
  );
}

export function EndedTherapy({ progress }: { progress: TherapyProgress }) {
  const { therapy, status, weeks, unreviewedWeeks } = progress;
  const { t } = useTranslation(['sleepTherapy', 'bloodPressure', 'common']);
  const navigation = useNavigation();
  const dialNumber = useDialer();
  const earlierEntries = useAppSelector(state =>
    selectEntriesBeforeTherapy(state, therapy),
  );
  const entries = useAppSelector(state => selectTherapyEntries(state, therapy));
  const isFinished = status === 'finished';
  const isReviewDue = unreviewedWeeks.length > 0;

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        isReviewDue ? (
          <ActionButton
            label={t('review.open')}
            onPress={() => navigation.navigate('SleepTherapyReview')}
          />
        ) : (
          <ActionButton
            label={t('common:done')}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <TherapyHeading
        graphic={
          <IconTile
            isRound
            size={72}
            icon={isFinished ? 'check' : 'weather-night'}
            tone={isFinished ? 'normal' : 'violet'}
          />
        }
        title={
          isFinished
            ? t('end.finishedTitle', { total: THERAPY_WEEK_COUNT })
            : t('end.stoppedTitle')
        }
        message={t(isFinished ? 'end.finishedMessage' : 'end.stoppedMessage')}
      />
      {therapy.stopReason === 'safety' && (
        <Notice
          kind="warning"
          title={t('end.safetyTitle')}
          message={t('end.safetyMessage', {
            emergencyNumber: EMERGENCY_NUMBER,
          })}
          action={{
            label: t('bloodPressure:emergency.callEmergency', {
              number: EMERGENCY_NUMBER,
            }),
            onPress: () => dialNumber(EMERGENCY_NUMBER),
          }}
        />
      )}
      <AveragesCard title={t('end.before')} entries={earlierEntries} />
      <AveragesCard title={t('end.after')} entries={entries} />
      <WindowHistory weeks={weeks} />
      {!isReviewDue && (
        <ActionButton
          variant="secondary"
          label={t('end.restart')}
          onPress={() => navigation.navigate('SleepTherapySetup')}
        />
      )}
    </Screen>
  );
}
