import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BreathingIllustration } from '../../assets/illustrations/BreathingIllustration';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Typography } from '../../components/Typography';
import type { KnownGoal } from '../../domain/goalCatalog';
import { createGoalId } from '../../domain/goalIds';
import type { GoalSummary } from '../../domain/goalProgress';
import { MINUTE_MS } from '../../domain/localTime';
import type { Countdown } from '../../domain/measurementStep';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectGoalSummary } from '../../redux/goals/goalSelectors';
import { useAppSelector } from '../../redux/hooks';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import { CountdownPanel } from '../measurement/CountdownPanel';
import { MissingGoal } from './MissingGoal';
import { useGoalLogging } from './useGoalLogging';
import { useGoalText } from './useGoalText';

const BREATHING_GOAL_ID = createGoalId('breathing');
const DURATIONS_MINUTES = [3, 5, 10];
const DEFAULT_DURATION_MINUTES = 5;

type BreathingState =
  | { phase: 'ready' | 'finished' | 'saveFailed' }
  | { phase: 'running'; countdown: Countdown };

interface BreathingCountdownProps {
  countdown: Countdown;
  onFinish(): void;
}

function BreathingCountdown({ countdown, onFinish }: BreathingCountdownProps) {
  const { t } = useTranslation('plan');
  const { remainingSeconds, time, progress } = useCountdown(
    countdown,
    onFinish,
  );
  const durationSeconds = countdown.durationMs / 1000;
  return (
    <CountdownPanel
      time={time}
      progress={progress}
      breathingSeconds={durationSeconds - remainingSeconds}
      body={t('breathing.guidance')}
    />
  );
}

interface BreathingExerciseProps {
  summary: GoalSummary<KnownGoal>;
  onClose(): void;
}

function BreathingExercise({ summary, onClose }: BreathingExerciseProps) {
  const { t } = useTranslation(['plan', 'common']);
  const { clock } = useServices();
  const { formatDuration } = useFormatter();
  const { formatProgress } = useGoalText();
  const { logProgress, isSaving } = useGoalLogging(summary.goal);
  const [minutes, setMinutes] = useState(DEFAULT_DURATION_MINUTES);
  const [state, setState] = useState<BreathingState>({ phase: 'ready' });

  function startExercise() {
    const durationMs = minutes * MINUTE_MS;
    const endsAtMs = clock.getNow().getTime() + durationMs;
    setState({ phase: 'running', countdown: { durationMs, endsAtMs } });
  }

  async function finishExercise() {
    setState({ phase: (await logProgress()) ? 'finished' : 'saveFailed' });
  }

  const actions = {
    ready: { label: t('breathing.start'), onPress: startExercise },
    running: {
      label: t('breathing.stop'),
      onPress: () => setState({ phase: 'ready' }),
    },
    finished: { label: t('common:done'), onPress: onClose },
    saveFailed: { label: t('common:save'), onPress: finishExercise },
  };
  const isReady = state.phase === 'ready';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('kinds.breathing.title')}
          navigationIcon="close"
        />
      }
      footer={
        <ActionButton
          {...actions[state.phase]}
          variant={state.phase === 'running' ? 'secondary' : 'primary'}
          loading={isSaving}
        />
      }
      contentStyle={styles.content}
    >
      {state.phase === 'running' ? (
        <BreathingCountdown
          countdown={state.countdown}
          onFinish={finishExercise}
        />
      ) : (
        <View style={styles.message}>
          <BreathingIllustration />
          <Typography role="heading" variant="title" align="center">
            {t(isReady ? 'breathing.ready' : 'breathing.finished')}
          </Typography>
          <Typography color="textMuted" align="center">
            {t(isReady ? 'breathing.intro' : 'breathing.finishedMessage')}
          </Typography>
          <Typography variant="captionStrong" color="accent" align="center">
            {formatProgress(summary)}
          </Typography>
        </View>
      )}
      {isReady && (
        <SegmentedControl
          label={t('breathing.duration')}
          options={DURATIONS_MINUTES.map(value => ({
            value,
            label: formatDuration(value),
          }))}
          value={minutes}
          onChange={(value: number) => setMinutes(value)}
        />
      )}
    </Screen>
  );
}

export function BreathingScreen({ navigation }: ScreenProps<'Breathing'>) {
  const summary = useAppSelector(state =>
    selectGoalSummary(state, BREATHING_GOAL_ID),
  );
  return summary ? (
    <BreathingExercise summary={summary} onClose={() => navigation.goBack()} />
  ) : (
    <MissingGoal />
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl },
  message: { alignItems: 'center', gap: spacing.md },
});
