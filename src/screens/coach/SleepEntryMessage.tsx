import { useAppSelector } from '../../redux/hooks';
import { selectSleepEntry } from '../../redux/sleep/sleepSelectors';
import { EfficiencyCard } from '../sleep/EfficiencyCard';

/** `reference` is the date of rising, so the figures follow later edits. */
export function SleepEntryMessage({ reference }: { reference: string }) {
  const entry = useAppSelector(state => selectSleepEntry(state, reference));
  return entry ? <EfficiencyCard period={entry} /> : null;
}
