import { useAppSelector } from '../../redux/hooks';
import { selectProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { WeekAdviceCard } from '../protocolWeek/WeekAdviceCard';
import { WeekResultCard } from '../protocolWeek/WeekResultCard';

/** `reference` is the week's start date, so the figures follow later edits. */
export function WeekResultMessage({ reference }: { reference: string }) {
  const week = useAppSelector(state => selectProtocolWeek(state, reference));
  return week ? (
    <>
      <WeekResultCard week={week} />
      <WeekAdviceCard week={week} />
    </>
  ) : null;
}
