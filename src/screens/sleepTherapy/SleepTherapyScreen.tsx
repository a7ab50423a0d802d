import { useAppSelector } from '../../redux/hooks';
import { selectTherapyProgress } from '../../redux/sleepTherapy/sleepTherapySelectors';
import { ActiveTherapy } from './ActiveTherapy';
import { EndedTherapy } from './EndedTherapy';
import { TherapyInvitation } from './TherapyInvitation';

export function SleepTherapyScreen() {
  const progress = useAppSelector(selectTherapyProgress);
  if (!progress) {
    return <TherapyInvitation />;
  }
  return progress.status === 'active' ? (
    <ActiveTherapy progress={progress} />
  ) : (
    <EndedTherapy progress={progress} />
  );
}
