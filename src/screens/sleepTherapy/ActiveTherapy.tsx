import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepProgress } from '../../components/StepProgress';
import { Typography } from '../../components/Typography';
import {
  MIN_WEEK_ENTRY_COUNT,
  THERAPY_WEEK_COUNT,
  type TherapyProgress,
} from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import {
  stopTherapy,
  updateTherapyReminders,
  type TherapyReminders,
} from '../../redux/sleepTherapy/sleepTherapyThunks';
import { AddNightButton } from './AddNightButton';
import { DrivingNotice } from './DrivingNotice';
import { IntroLessonRow } from './IntroLessonRow';
import { ReminderToggles } from './ReminderToggles';
import { WeekHero } from './WindowHero';
import { WindowHistory } from './WindowHistory';

export function ActiveTherapy({ progress }: { progress: TherapyProgress }) {
  const { therapy, weeks, currentWeek, unreviewedWeeks } = progress;
  const { t } = useTranslation('sleepTherapy');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatter();
  const [isStopSheetVisible, setIsStopSheetVisible] = useState(false);
  const { save: saveStop, isSaving } = useSaveAction(() =>
    dispatch(stopTherapy(therapy.id, 'user')),
  );
  const { save: saveReminders } = useSaveAction(
    (changes: Partial<TherapyReminders>) =>
      dispatch(updateTherapyReminders(therapy.id, changes)),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        unreviewedWeeks.length > 0 ? (
          <ActionButton
            label={t('review.open')}
            onPress={() => navigation.navigate('SleepTherapyReview')}
          />
        ) : (
          <AddNightButton />
        )
      }
    >
      <WeekHero week={currentWeek} />
      <Card>
        <Typography variant="label">
          {t('active.week', {
            week: currentWeek.weekNumber,
            total: THERAPY_WEEK_COUNT,
          })}
        </Typography>
        <StepProgress
          step={currentWeek.weekNumber}
          stepCount={THERAPY_WEEK_COUNT}
        />
        <Typography>
          {t('active.guidance', { ...currentWeek.window })}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {t('active.nextSummary', {
            date: formatDate(currentWeek.riseDates.to, 'dayMonth'),
            total: MIN_WEEK_ENTRY_COUNT,
          })}
        </Typography>
      </Card>
      <DrivingNotice />
      <WindowHistory weeks={weeks} />
      <ReminderToggles reminders={therapy} onChange={saveReminders} />
      <IntroLessonRow />
      <ActionButton
        variant="secondary"
        label={t('stop.action')}
        onPress={() => setIsStopSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isStopSheetVisible}
        title={t('stop.title')}
        message={t('stop.message')}
        confirmLabel={t('stop.action')}
        cancelLabel={t('stop.cancel')}
        loading={isSaving}
        onConfirm={() => {
          setIsStopSheetVisible(false);
          saveStop();
        }}
        onCancel={() => setIsStopSheetVisible(false)}
      />
    </Screen>
  );
}
