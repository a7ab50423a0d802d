import { AdherenceWeekCard } from '../../components/doses/AdherenceWeekCard';
import { getCalendarWeek } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekDoses } from '../../redux/medicationReview/medicationReviewSelectors';

/** `reference` is the week's start date, so the figures follow later corrections. */
export function MedicationReviewMessage({ reference }: { reference: string }) {
  const { formatDateRange } = useFormatter();
  const week = getCalendarWeek(reference);
  const doses = useAppSelector(state => selectWeekDoses(state, week.from));
  return (
    <AdherenceWeekCard
      title={formatDateRange(week)}
      week={week}
      doses={doses}
    />
  );
}
