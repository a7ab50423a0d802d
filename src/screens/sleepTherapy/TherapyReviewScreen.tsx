import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { StatRow } from '../../components/StatRow';
import { Typography } from '../../components/Typography';
import {
  THERAPY_WEEK_COUNT,
  type TherapyWeek,
} from '../../domain/sleepTherapy';
import {
  hasPositiveAnswer,
  WEEKLY_QUESTIONS,
  type SafetyAnswers,
} from '../../domain/sleepTherapySafety';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSleepEntry } from '../../redux/sleep/sleepSelectors';
import { selectTherapyProgress } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { reviewTherapyWeeks } from '../../redux/sleepTherapy/sleepTherapyThunks';
import { SafetyQuestions, SubmitAnswersButton } from './SafetyQuestions';
import { useOutcomeText } from './useOutcomeText';
import { WeekHero } from './WindowHero';

function WeekSummaryCard({ week }: { week: TherapyWeek }) {
  const { t } = useTranslation('sleepTherapy');
  const { formatDateRange } = useFormatter();
  const describeOutcome = useOutcomeText();
  const { weekNumber, riseDates, efficiency, entryCount } = week;
  return (
    <Card>
      <Typography role="heading" variant="label">
        {t('history.week', { week: weekNumber })} · {formatDateRange(riseDates)}
      </Typography>
      <StatRow
        stats={[
          {
            label: t('review.efficiency'),
            value:
              efficiency === null ? '–' : t('percent', { value: efficiency }),
          },
          { label: t('review.nights'), value: String(entryCount) },
        ]}
      />
      {weekNumber < THERAPY_WEEK_COUNT && (
        <Typography>{describeOutcome(week)}</Typography>
      )}
    </Card>
  );
}

/** One set of answers covers all unreviewed weeks. */
export function TherapyReviewScreen({
  navigation,
}: ScreenProps<'SleepTherapyReview'>) {
  const { t } = useTranslation(['sleepTherapy', 'common']);
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectTherapyProgress);
  const today = useAppSelector(selectToday);
  const todayEntry = useAppSelector(state => selectSleepEntry(state, today));
  const [answers, setAnswers] = useState<SafetyAnswers>({});
  const { save, isSaving } = useSaveAction(
    async (therapyId: string, weekNumber: number) => {
      await dispatch(reviewTherapyWeeks(therapyId, weekNumber, answers));
      navigation.popTo('SleepTherapy');
    },
  );
  const lastWeek = progress?.unreviewedWeeks.at(-1);
  const header = (
    <ScreenHeader title={t('review.title')} navigationIcon="close" />
  );

  if (!progress || !lastWeek) {
    return (
      <Screen header={header}>
        {!isSaving && (
          <EmptyState
            illustration={<EmptyDiaryIllustration emblem="moon" />}
            title={t('review.none')}
            action={{ label: t('common:done'), onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitAnswersButton
          questions={WEEKLY_QUESTIONS}
          answers={answers}
          label={t('review.confirm')}
          loading={isSaving}
          onPress={() => save(progress.therapy.id, lastWeek.weekNumber)}
        />
      }
    >
      {lastWeek.riseDates.to === today && !todayEntry && (
        <Notice
          message={t('review.missingNight')}
          action={{
            label: t('addNight'),
            onPress: () => navigation.navigate('SleepEntry', { date: today }),
          }}
        />
      )}
      {progress.unreviewedWeeks.map(week => (
        <WeekSummaryCard key={week.weekNumber} week={week} />
      ))}
      {progress.status === 'active' && <WeekHero week={progress.currentWeek} />}
      <SectionHeading title={t('review.questions')} />
      <SafetyQuestions
        questions={WEEKLY_QUESTIONS}
        answers={answers}
        onChange={setAnswers}
      />
      {hasPositiveAnswer(answers) && (
        <Notice kind="warning" message={t('review.stopWarning')} />
      )}
    </Screen>
  );
}
