import { useTranslation } from 'react-i18next';
import { CompactDoseRow } from '../../components/doses/CompactDoseRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { MeasurementTimes } from '../../domain/measurementSlot';
import { selectNowMs, selectTimeZone } from '../../redux/clock/clockSlice';
import { selectCurrentDoses } from '../../redux/doses/doseSelectors';
import { selectGoalTasks } from '../../redux/goals/goalSelectors';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { GoalRow } from '../plan/GoalRow';
import { CompletionCard } from './CompletionCard';
import { MeasurementTaskRow } from './MeasurementTaskRow';
import { listTasks, type Task } from './tasks';
import { usePlannedSlots } from './usePlannedSlots';

function renderTask(task: Task, times: MeasurementTimes) {
  if ('doses' in task) {
    return <CompactDoseRow key={task.key} doses={task.doses} />;
  }
  if ('goalSummary' in task) {
    return (
      <GoalRow
        key={task.key}
        summary={task.goalSummary}
        isChecked={task.urgency === 'done'}
      />
    );
  }
  return (
    <MeasurementTaskRow
      key={task.key}
      protocolSlot={task.protocolSlot}
      times={times}
    />
  );
}

export function TodayTasks() {
  const { t } = useTranslation('home');
  const nowMs = useAppSelector(selectNowMs);
  const timeZone = useAppSelector(selectTimeZone);
  const profile = useAppSelector(selectProfile);
  const doses = useAppSelector(selectCurrentDoses);
  const slots = usePlannedSlots();
  const goals = useAppSelector(selectGoalTasks);
  const taskCount = slots.length + doses.length + goals.length;

  if (!profile || taskCount === 0) {
    return null;
  }
  const tasks = listTasks(slots, doses, goals, {
    nowMs,
    timeZone,
    times: profile,
  });
  const doneCount = tasks.filter(({ urgency }) => urgency === 'done').length;
  const hasOpenTask = tasks.some(
    ({ urgency }) => urgency === 'due' || urgency === 'upcoming',
  );
  // DueDoses renders the omitted tasks.
  const listedTasks = tasks.filter(
    task => !('doses' in task && task.urgency === 'due'),
  );
  if (listedTasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('tasks.title')}
        detail={t('tasks.progress', { doneCount, taskCount })}
      />
      {!hasOpenTask && <CompletionCard hasMissedTask={doneCount < taskCount} />}
      <RowGroup>{listedTasks.map(task => renderTask(task, profile))}</RowGroup>
    </>
  );
}
